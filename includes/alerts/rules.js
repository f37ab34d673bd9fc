import {
    applyFreshness,
    getDisplayTime,
    getFreshness,
    isCancelled,
} from '../departures/display.js';
import { formatFullStatus, formatStopName, formatTripName } from '../departures/labels.js';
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

/** A cancellation resets a late trip to its scheduled time, and must still be reported first. */
export function isAlertExpired(alert, nowMs) {
    return (
        nowMs >= getDisplayTime(alert) + EXPIRY_AFTER_DEPARTURE_MS &&
        !isNotificationDue(alert, nowMs)
    );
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

export function buildNotification(alert, translate) {
    return {
        title: translate('alerts.notificationTitle', {
            trip: formatTripName(alert, translate),
            status: formatFullStatus(alert, translate),
        }),
        body: translate(isCancelled(alert) ? 'alerts.cancelledBody' : 'alerts.delayedBody', {
            stop: formatStopName(alert.stopId, translate),
            time: formatClockTime(getDisplayTime(alert)),
            scheduled: formatClockTime(alert.scheduledTime),
        }),
        url: buildDepartureUrl(alert),
    };
}
