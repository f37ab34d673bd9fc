// The only module that knows Berlin wall time. An instant is in epoch milliseconds. A wall time
// (`wallMs`) is a Berlin date and clock time, encoded as if it were UTC.
//
// dayjs's timezone plugin returns invalid dates on Hermes, so the EU rule is applied directly.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { memoizeByArgument } from './memoize.js';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WINTER_OFFSET_MS = HOUR_MS;
const SUMMER_OFFSET_MS = 2 * HOUR_MS;

/** Returns 01:00Z on the last Sunday of a 31-day month. */
function getTransitionTime(year, monthIndex) {
    return dayjs
        .utc(Date.UTC(year, monthIndex, 31, 1))
        .day(0)
        .valueOf();
}

const getSummerPeriod = memoizeByArgument((epochDay) => {
    const year = dayjs.utc(epochDay * DAY_MS).year();
    return { startMs: getTransitionTime(year, 2), endMs: getTransitionTime(year, 9) };
});

function isSummerTime(instantMs) {
    const { startMs, endMs } = getSummerPeriod(Math.floor(instantMs / DAY_MS));
    return instantMs >= startMs && instantMs < endMs;
}

function getWallTime(instantMs) {
    return instantMs + (isSummerTime(instantMs) ? SUMMER_OFFSET_MS : WINTER_OFFSET_MS);
}

const parseDate = memoizeByArgument((text) => {
    const date = dayjs.utc(text);
    return date.format('YYYY-MM-DD') === text ? date.valueOf() : NaN;
});

const parseTimeOfDay = memoizeByArgument((text) => {
    const [, hours, minutes, seconds = 0] =
        /^([0-4]?\d):([0-5]\d)(?::([0-5]\d))?$/.exec(text) ?? [];
    return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
});

const formatMinuteOfDay = memoizeByArgument((minuteOfDay) =>
    dayjs.utc(minuteOfDay * MINUTE_MS).format('HH:mm'),
);

/** Parses "YYYY-MM-DD" and "hh:mm[:ss]" to a wall time, or null. Hours above 23 roll over. */
export function parseWallTime(dateText, timeText) {
    if (typeof dateText !== 'string' || typeof timeText !== 'string') {
        return null;
    }
    const wallMs = parseDate(dateText) + parseTimeOfDay(timeText);
    return Number.isNaN(wallMs) ? null : wallMs;
}

/**
 * Converts a wall time to an instant. In October's repeated hour the result is the first
 * occurrence, unless that is before `earliestMs`.
 */
export function resolveWallTime(wallMs, earliestMs) {
    const summerMs = wallMs - SUMMER_OFFSET_MS;
    const winterMs = wallMs - WINTER_OFFSET_MS;
    if (!isSummerTime(summerMs)) {
        return winterMs;
    }
    return summerMs >= earliestMs || isSummerTime(winterMs) ? summerMs : winterMs;
}

/** Like resolveWallTime, but takes the occurrence nearest to `referenceMs`. */
export function resolveNearestWallTime(wallMs, referenceMs) {
    return resolveWallTime(wallMs, referenceMs - HOUR_MS / 2);
}

/** Returns the first instant after `afterMs` at which Berlin clocks show `hour`:00. */
export function getNextBerlinHour(hour, afterMs) {
    const epochDay = Math.floor((getWallTime(afterMs) - hour * HOUR_MS) / DAY_MS) + 1;
    return resolveWallTime(epochDay * DAY_MS + hour * HOUR_MS, afterMs);
}

export function floorToMinute(instantMs) {
    return Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}

/** Formats an instant as Berlin "HH:mm". */
export function formatClockTime(instantMs) {
    return formatMinuteOfDay(Math.floor((getWallTime(instantMs) % DAY_MS) / MINUTE_MS));
}

/** Formats the Berlin date of an instant with a dayjs `pattern`. */
export function formatBerlinDate(instantMs, pattern = 'YYYY-MM-DD') {
    return dayjs.utc(getWallTime(instantMs)).format(pattern);
}
