import { getBadgeStyle } from '../color.js';
import {
    applyFreshness,
    getDisplayTime,
    getFreshness,
    getPunctuality,
    getStatusTone,
    hasPlatformChanged,
    isCancelled,
    isOffSchedule,
} from '../departures/display.js';
import {
    formatFullStatus,
    formatHeadsign,
    formatPlatformWithChange,
    formatStopName,
    formatTripName,
    joinDetails,
} from '../departures/labels.js';
import { joinSpokenParts } from '../departures/speech.js';
import { formatClockTime, SECOND_MS } from '../time.js';
import { getStaleness } from './rules.js';

/** Returns `{ props, staleAt }` for widgets/DepartureActivity.js. All text is translated here. */
export function buildActivityContent(session, nowMs, translate) {
    const freshness = getFreshness(session.feedTimestamp, nowMs);
    const departure = applyFreshness(session, freshness);
    const departureTime = getDisplayTime(departure);
    const { staleAt, staleReason } = getStaleness(session);
    // Data that the app marks as stale is stale in the activity too, ahead of `staleAt`.
    const isOutdated = freshness !== 'live';
    // "Was due" must not appear before the departure, nor for a trip that did not run.
    const displayedReason =
        isCancelled(departure) || (isOutdated && nowMs < staleAt) ? 'outdated' : staleReason;

    const timeText = formatClockTime(departureTime);
    const statusText = formatFullStatus(departure, translate);
    const stopName = formatStopName(departure.stopId, translate);
    const platformText = joinDetails([
        departure.replacedMode !== null && translate('departures.replacementBus'),
        formatPlatformWithChange(departure, translate),
    ]);
    const nextText =
        session.nextDepartureTime === null
            ? ''
            : translate('activities.next', { time: formatClockTime(session.nextDepartureTime) });
    const spokenParts = [
        formatTripName(departure, translate),
        translate('activities.departureTime', { time: timeText }),
        statusText,
        stopName,
        platformText,
        nextText,
    ];

    const props = {
        line: departure.shortName,
        badge: getBadgeStyle(departure),
        destination: formatHeadsign(departure, translate),
        // SwiftUI requires a timer interval whose lower bound is not above its upper bound.
        timerStart: Math.min(session.startedAt, departureTime - SECOND_MS),
        departureTime,
        punctuality: getPunctuality(departure),
        tone: getStatusTone(departure, freshness),
        isCancelled: isCancelled(departure),
        timeText,
        scheduledText: isOffSchedule(departure) ? formatClockTime(departure.scheduledTime) : '',
        statusText,
        stopName,
        platformText,
        hasPlatformChanged: hasPlatformChanged(departure),
        nextText,
        isStale: isOutdated || nowMs >= staleAt,
        staleReason: displayedReason,
        staleText:
            displayedReason === 'departed'
                ? translate('activities.wasDue', { time: timeText })
                : translate('activities.lastUpdated', {
                      time: formatClockTime(session.feedTimestamp),
                  }),
        spokenText: joinSpokenParts(spokenParts, translate),
    };
    return { props, staleAt };
}
