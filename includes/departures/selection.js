import { groupItems } from '../collections.js';
import { floorToMinute, MINUTE_MS } from '../time.js';
import { applyFreshness, compareDisplayTimes, getFreshness, hasDeparted } from './display.js';
import { getDepartureModes, isExcluded, NO_FILTERS } from './filters.js';

export const BOARD_DURATION_MIN = 90;
export const BOARD_DURATION_MS = BOARD_DURATION_MIN * MINUTE_MS;

export function getBoardEnd(board) {
    return floorToMinute(board.fetchedAt) + BOARD_DURATION_MS;
}

/** Returns the departures of `board` that have not left, as displayed at `nowMs`, soonest first. */
export function listUpcomingDepartures(board, nowMs) {
    const freshness = getFreshness(board.feedTimestamp, nowMs);
    return board.departures
        .map((departure) => applyFreshness(departure, freshness))
        .filter(
            (departure) =>
                !hasDeparted(departure, nowMs) &&
                departure.scheduledTime <= nowMs + BOARD_DURATION_MS,
        )
        .sort(compareDisplayTimes);
}

/** Only a recent response shows that a departure which it lacks does not take place. */
export function isBoardCurrent(board, nowMs) {
    return board !== undefined && getFreshness(board.fetchedAt, nowMs) === 'live';
}

/** Returns why no row of `board` is displayed: 'outdated', 'filtered' or 'noService'. */
export function getEmptyReason(board, nowMs) {
    if (!isBoardCurrent(board, nowMs)) {
        return 'outdated';
    }
    return listUpcomingDepartures(board, nowMs).length > 0 ? 'filtered' : 'noService';
}

/** Returns the first `limit` upcoming departures that pass `filters` and the selected `modes`. */
export function selectDepartures(board, { filters = NO_FILTERS, modes = [], limit }, nowMs) {
    const hasSelectedMode = (departure) =>
        modes.length === 0 || getDepartureModes(departure).some((mode) => modes.includes(mode));
    return listUpcomingDepartures(board, nowMs)
        .filter((departure) => !isExcluded(departure, filters) && hasSelectedMode(departure))
        .slice(0, limit);
}

/** Groups ordered departures by platform, or by line direction where there is no platform. */
export function groupDepartures(departures) {
    return groupItems(departures, getGroupKey);
}

export function getGroupKey({ stopId, mode, platform, routeId, direction }) {
    return `${stopId}|${mode}|${platform ?? `${routeId}|${direction}`}`;
}
