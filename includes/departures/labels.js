// The visible text for a departure. `translate` is a function from getTranslator.
import { findStop } from '../stops/catalogue.js';
import { formatBerlinDate, formatClockTime, HOUR_MS } from '../time.js';
import {
    getDeviationMin,
    getDisplayTime,
    getMinutesLeft,
    getPunctuality,
    hasDeparted,
    hasPlatformChanged,
    isCancelled,
} from './display.js';

// From this age on, a clock time alone could be read as today's.
const DATED_LABEL_AGE_MS = 20 * HOUR_MS;

export function formatStopName(stopId, translate) {
    return findStop(stopId)?.name ?? translate('stops.unknownName');
}

export function formatHeadsign({ headsign }, translate) {
    return headsign || translate('departures.unknownDestination');
}

/** Formats "U8 to Wittenau". */
export function formatTripName(departure, translate) {
    return translate('departures.tripName', {
        line: departure.shortName,
        destination: formatHeadsign(departure, translate),
    });
}

/** Formats "+4 min", "1 min early", "on time", "planned", "Cancelled" or "Does not stop here". */
export function formatStatus(departure, translate) {
    return translate(`status.${getPunctuality(departure)}`, { count: getDeviationMin(departure) });
}

/** Like formatStatus, without abbreviations: "4 minutes late". */
export function formatFullStatus(departure, translate) {
    const punctuality = getPunctuality(departure);
    const fullKey = { late: 'status.lateInFull', early: 'status.earlyInFull' }[punctuality];
    return translate(fullKey ?? `status.${punctuality}`, { count: getDeviationMin(departure) });
}

/** Returns the main time as `{ value, unit, fullText }`, such as "4", "min" and "4 minutes". */
export function formatMainTime(departure, { nowMs, timeMode }, translate) {
    if (timeMode === 'clock' || isCancelled(departure) || hasDeparted(departure, nowMs)) {
        const value = formatClockTime(getDisplayTime(departure));
        return { value, unit: '', fullText: value };
    }
    const count = getMinutesLeft(departure, nowMs);
    if (count === 0) {
        const value = translate('departures.now');
        return { value, unit: '', fullText: value };
    }
    return {
        value: String(count),
        unit: translate('departures.minuteUnit'),
        fullText: translate('departures.minutes', { count }),
    };
}

/** Joins a result of formatMainTime to "4 min". */
export function joinMainTime({ value, unit }) {
    return unit === '' ? value : `${value} ${unit}`;
}

function formatPlatformName(platform, translate) {
    // Bus and tram positions arrive with their own label, as in "Pos. 15".
    return /^\D{3}/.test(platform) ? platform : translate('departures.platform', { platform });
}

/** Formats the current platform, or returns null if there is none. */
export function formatPlatform({ platform }, translate) {
    return platform === null ? null : formatPlatformName(platform, translate);
}

/** Like formatPlatform, and states a change from the scheduled platform. */
export function formatPlatformWithChange(departure, translate) {
    const platform = formatPlatform(departure, translate);
    return hasPlatformChanged(departure)
        ? translate('departures.platformChanged', { platform })
        : platform;
}

/** Names the stop of a row that leaves from a neighbour of `boardStopId`, or returns null. */
export function formatNeighborStop({ stopId }, boardStopId, translate) {
    if (stopId === boardStopId) {
        return null;
    }
    const hubPrefix = `${formatStopName(boardStopId, translate)}/`;
    const stop = formatStopName(stopId, translate).replace(hubPrefix, '');
    return translate('departures.fromStop', { stop });
}

/** Formats a past instant as "HH:mm", with its date if it is at least 20 hours old. */
export function formatPastTime(timestamp, nowMs, translate) {
    const clockTime = formatClockTime(timestamp);
    return nowMs - timestamp < DATED_LABEL_AGE_MS
        ? clockTime
        : `${formatBerlinDate(timestamp, translate('feed.datePattern'))} ${clockTime}`;
}

export function formatUpdatedTime(timestamp, nowMs, translate) {
    return translate('feed.updated', { time: formatPastTime(timestamp, nowMs, translate) });
}

/** Joins the non-empty `parts` of one line of text. */
export function joinDetails(parts) {
    return parts.filter(Boolean).join(' · ');
}
