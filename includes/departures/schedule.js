// Pure rules for when a stop's board is requested.
import { removeDuplicates } from '../collections.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';

const OFFSCREEN_INTERVAL_MS = 15 * MINUTE_MS;
const BACKOFF_DELAYS_SEC = [15, 30, 60, 120];

/** FeedError codes that pause the polling of all stops. */
export const FEED_PAUSE_CODES = ['accessDenied', 'quotaExceeded', 'wrongBaseUrl', 'notConfigured'];

/** VBB asks for no automatic retry after HTTP 4xx. */
export function isRetryable(errorCode) {
    return errorCode === 'network' || errorCode === 'malformed';
}

/** Whether `errorCode` pauses the polling of only the stop that returned it. */
export function isStopPauseCode(errorCode) {
    return errorCode !== null && !isRetryable(errorCode) && !FEED_PAUSE_CODES.includes(errorCode);
}

/** Returns the backoff after a network failure. Failures within one delay count once. */
export function advanceBackoff(backoff, nowMs) {
    if (backoff !== null && nowMs < backoff.retryAt) {
        return backoff;
    }
    const step = backoff === null ? 0 : Math.min(backoff.step + 1, BACKOFF_DELAYS_SEC.length - 1);
    return { step, retryAt: nowMs + BACKOFF_DELAYS_SEC[step] * SECOND_MS };
}

function isRequestDue(request, { isPriority, refreshSec, backoff }, nowMs) {
    if (request === undefined) {
        return true;
    }
    const { requestedAt, errorCode, pendingResult } = request;
    if (pendingResult !== null || isStopPauseCode(errorCode)) {
        return false;
    }
    if (isPriority && errorCode === 'network') {
        return backoff === null || nowMs >= backoff.retryAt;
    }
    // The difference is negative after the device clock is set back.
    const elapsedMs = Math.abs(nowMs - requestedAt);
    return elapsedMs >= (isPriority ? refreshSec * SECOND_MS : OFFSCREEN_INTERVAL_MS);
}

/** Returns the stops to request at `nowMs`, those in `priorityStopIds` first. */
export function selectDueStopIds(state, nowMs) {
    const { priorityStopIds, pinnedStopIds, requests, backoff, pauseCode, refreshSec } = state;
    if (pauseCode !== null) {
        return [];
    }
    return removeDuplicates([...priorityStopIds, ...pinnedStopIds]).filter((stopId) => {
        const isPriority = priorityStopIds.includes(stopId);
        return isRequestDue(requests[stopId], { isPriority, refreshSec, backoff }, nowMs);
    });
}
