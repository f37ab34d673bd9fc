import {
    applyFreshness,
    getDisplayTime,
    getFreshness,
    isCancelled,
} from '../departures/display.js';
import {
    formatFullStatus,
    formatStopName,
    formatTripName,
    formatUpdatedTime,
} from '../departures/labels.js';
import { getLastKnownTime, updateSnapshot } from '../departures/tracking.js';
import { buildDepartureUrl } from '../links.js';
import { formatClockTime, MINUTE_MS } from '../time.js';

export const MAX_ALERT_COUNT = 10;
const REPEAT_AFTER_GROWTH_SEC = 3 * 60;
const EXPIRY_AFTER_DEPARTURE_MS = 10 * MINUTE_MS;

/** `isAutomatic` is true for an alert that "Follow live" armed. */
export function buildAlert(snapshot, { id, thresholdMin, isAutomatic }) {
    return {
        ...snapshot,
        id,
        thresholdMin,
        isAutomatic,
        state: 'armed',
        lastNotifiedDelaySec: null,
        hasNotifiedCancellation: false,
    };
}

export function isAlertExpired(alert, nowMs) {
    return nowMs >= getLastKnownTime(alert) + EXPIRY_AFTER_DEPARTURE_MS;
}

/** Updates `alert` from `board`. A reinstated trip can be reported as cancelled again. */
export function updateAlert(alert, board) {
    const snapshot = updateSnapshot(alert, board);
    return {
        ...snapshot,
        hasNotifiedCancellation: alert.hasNotifiedCancellation && isCancelled(snapshot),
    };
}

export function isNotificationDue(alert, nowMs) {
    // A notification reads as current, so a cached row never causes one.
    if (getFreshness(alert.fetchedAt, nowMs) !== 'live') {
        return false;
    }
    if (isCancelled(alert)) {
        return !alert.hasNotifiedCancellation;
    }
    const { delaySec } = applyFreshness(alert, getFreshness(alert.feedTimestamp, nowMs));
    const { thresholdMin, lastNotifiedDelaySec } = alert;
    return (
        delaySec !== null &&
        delaySec >= thresholdMin * 60 &&
        (lastNotifiedDelaySec === null ||
            delaySec >= lastNotifiedDelaySec + REPEAT_AFTER_GROWTH_SEC)
    );
}

export function markNotified(alert) {
    return isCancelled(alert)
        ? { ...alert, state: 'notified', hasNotifiedCancellation: true }
        : { ...alert, state: 'notified', lastNotifiedDelaySec: alert.delaySec };
}

export function buildNotification(alert, nowMs, translate) {
    const isStale = getFreshness(alert.feedTimestamp, nowMs) !== 'live';
    const ageSuffix = isStale
        ? ` (${formatUpdatedTime(alert.feedTimestamp, nowMs, translate)})`
        : '';
    return {
        title: translate('alerts.notificationTitle', {
            trip: formatTripName(alert, translate),
            status: formatFullStatus(alert, translate),
        }),
        body:
            translate(isCancelled(alert) ? 'alerts.cancelledBody' : 'alerts.delayedBody', {
                stop: formatStopName(alert.stopId, translate),
                time: formatClockTime(getDisplayTime(alert)),
                scheduled: formatClockTime(alert.scheduledTime),
            }) + ageSuffix,
        url: buildDepartureUrl(alert),
    };
}
