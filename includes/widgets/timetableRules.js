import { removeDuplicates } from '../collections.js';
import { BOARD_DURATION_MS } from '../departures/selection.js';
import { floorToMinute, getNextBerlinHour, HOUR_MS, MINUTE_MS } from '../time.js';
import { listWidgetStopIds } from './families.js';

export const MAX_TIMETABLE_ROW_COUNT = 1000;
const TIMETABLE_PIN_COUNT = 3;
const REQUEST_INTERVAL_MS = 6 * HOUR_MS;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;
const MORNING_END_HOUR = 10;
const MORNING_DURATION_MS = 4 * HOUR_MS;

/** Returns the stops that get a timetable: the first three pins and those in Widget Setup. */
export function selectTimetableStopIds(userData) {
    const firstStopIds = userData.pins.slice(0, TIMETABLE_PIN_COUNT).map(({ stopId }) => stopId);
    return removeDuplicates([...firstStopIds, ...listWidgetStopIds(userData)]);
}

/** `fetchedAt` is the last successful request and `requestedAt` the last attempt, if any. */
export function isTimetableDue({ fetchedAt = 0, requestedAt = 0 }, nowMs) {
    return nowMs - fetchedAt >= REQUEST_INTERVAL_MS && nowMs - requestedAt >= RETRY_INTERVAL_MS;
}

/**
 * Returns the start of a timetable request. At a hub the row limit covers only a few hours, so the
 * start is postponed until the rows, at the rate of `board`, include the next morning.
 */
export function getTimetableStart(board, nowMs) {
    const coveredMs = (MAX_TIMETABLE_ROW_COUNT / board.departures.length) * BOARD_DURATION_MS;
    const morningEndMs = getNextBerlinHour(MORNING_END_HOUR, nowMs);
    return Math.max(nowMs, floorToMinute(morningEndMs - Math.max(coveredMs, MORNING_DURATION_MS)));
}
