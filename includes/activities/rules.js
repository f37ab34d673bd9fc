import { getDisplayTime, isCancelled } from '../departures/display.js';
import { isSameDirection } from '../departures/identity.js';
import { listUpcomingDepartures } from '../departures/selection.js';
import { getLastKnownTime, updateSnapshot } from '../departures/tracking.js';
import { MINUTE_MS } from '../time.js';

export const MAX_ACTIVITY_COUNT = 3;
const STALE_AFTER_FEED_MS = 5 * MINUTE_MS;
const END_AFTER_DEPARTURE_MS = 2 * MINUTE_MS;
const END_AFTER_CANCELLATION_MS = 5 * MINUTE_MS;

/** Returns why `departure` cannot be followed ('tripFollowed' or 'activityLimit'), or null. */
export function getFollowRefusal(sessions, departure) {
    if (sessions.some(({ tripId }) => tripId !== null && tripId === departure.tripId)) {
        return 'tripFollowed';
    }
    return sessions.length >= MAX_ACTIVITY_COUNT ? 'activityLimit' : null;
}

/** Returns when iOS must mark the activity stale, and why: 'outdated' or 'departed'. */
export function getStaleness(session) {
    const outdatedAt = session.feedTimestamp + STALE_AFTER_FEED_MS;
    const departedAt = getLastKnownTime(session) + END_AFTER_DEPARTURE_MS;
    return outdatedAt < departedAt
        ? { staleAt: outdatedAt, staleReason: 'outdated' }
        : { staleAt: departedAt, staleReason: 'departed' };
}

function getSessionState(session, nowMs) {
    const endsAt =
        session.cancelledAt === null
            ? getLastKnownTime(session) + END_AFTER_DEPARTURE_MS
            : session.cancelledAt + END_AFTER_CANCELLATION_MS;
    if (nowMs >= endsAt) {
        return 'ended';
    }
    return nowMs >= getStaleness(session).staleAt ? 'stale' : 'active';
}

function findNextDepartureTime(session, board, nowMs) {
    const nextDeparture = listUpcomingDepartures(board, nowMs).find(
        (departure) =>
            departure.stopId === session.stopId &&
            isSameDirection(departure, session) &&
            departure.scheduledTime !== session.scheduledTime &&
            getDisplayTime(departure) >= getDisplayTime(session) &&
            !isCancelled(departure),
    );
    return nextDeparture ? getDisplayTime(nextDeparture) : null;
}

/** Returns `session` as of `nowMs`, given the latest `board` of its stop, which can be undefined. */
export function advanceSession(session, board, nowMs) {
    const snapshot = updateSnapshot(session, board);
    const updatedSession = {
        ...snapshot,
        cancelledAt: isCancelled(snapshot) ? (session.cancelledAt ?? nowMs) : null,
        // It changes only with a new response, so that time alone causes no activity update.
        nextDepartureTime:
            board && (snapshot.fetchedAt !== session.fetchedAt || session.state === 'starting')
                ? findNextDepartureTime(snapshot, board, nowMs)
                : session.nextDepartureTime,
    };
    return { ...updatedSession, state: getSessionState(updatedSession, nowMs) };
}

/** Returns a session without an `id`, which iOS assigns when the activity starts. */
export function buildSession(snapshot, board, nowMs) {
    const session = {
        ...snapshot,
        state: 'starting',
        startedAt: nowMs,
        cancelledAt: null,
        nextDepartureTime: null,
    };
    return advanceSession(session, board, nowMs);
}

/** Identifies the content of an activity: it changes with each response and with the language. */
export function getContentVersion(session, language) {
    return `${session.fetchedAt}|${language}`;
}
