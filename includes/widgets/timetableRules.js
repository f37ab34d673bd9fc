import { removeDuplicates } from '../collections.js';
import { BOARD_DURATION_MS, getBoardEnd } from '../departures/selection.js';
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

/** `timetable` is the cached one, and `retryAt` a result of getRetryTime. Both can be undefined. */
export function isTimetableDue(timetable, retryAt, nowMs) {
    return nowMs - (timetable?.fetchedAt ?? 0) >= REQUEST_INTERVAL_MS && nowMs >= (retryAt ?? 0);
}

/** Returns the earliest next request. Only a network failure shortens the interval. */
export function getRetryTime(requestedAt, errorCode) {
    return requestedAt + (errorCode === 'network' ? RETRY_INTERVAL_MS : REQUEST_INTERVAL_MS);
}

/**
 * Returns the start of a timetable request: the end of `board`. At a hub the row limit covers only
 * a few hours, so the start is postponed until the rows, at the board's rate, include the morning.
 */
export function getTimetableStart(board) {
    const boardEndMs = getBoardEnd(board);
    const coveredMs = (MAX_TIMETABLE_ROW_COUNT / board.departures.length) * BOARD_DURATION_MS;
    const { startMs, endMs } = getNextMorning(boardEndMs);
    return Math.max(boardEndMs, Math.min(floorToMinute(endMs - coveredMs), startMs));
}

/** Returns the first period from 06:00 to 10:00 Berlin time that ends after `afterMs`. */
export function getNextMorning(afterMs) {
    const endMs = getNextBerlinHour(MORNING_END_HOUR, afterMs);
    return { startMs: endMs - MORNING_DURATION_MS, endMs };
}
