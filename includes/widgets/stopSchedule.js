import {
    compareDisplayTimes,
    getFreshness,
    getListedUntil,
    hasDeparted,
    removePrediction,
} from '../departures/display.js';
import { isExcluded } from '../departures/filters.js';
import { findDeparture } from '../departures/identity.js';
import { getBoardEnd } from '../departures/selection.js';
import { isEntryExpired } from '../stores/cacheStore.js';

const ROW_COUNT = 4;

/** Returns the rows of `timetable` after the period of `board`, which is the newer source. */
function listLaterDepartures(board, timetable, boardEndMs) {
    const lastRows = board.departures.filter(({ scheduledTime }) => scheduledTime >= boardEndMs);
    return timetable.departures.filter(
        (departure) =>
            departure.scheduledTime >= boardEndMs &&
            !isEntryExpired(board, departure.scheduledTime) &&
            findDeparture(lastRows, departure) === undefined,
    );
}

/** Returns a function that selects the next rows of sorted `departures` at ascending times. */
function createRowSelector(departures) {
    let firstIndex = 0;
    return (timeMs) => {
        while (firstIndex < departures.length && hasDeparted(departures[firstIndex], timeMs)) {
            firstIndex += 1;
        }
        return departures.slice(firstIndex, firstIndex + ROW_COUNT);
    };
}

/**
 * Combines a pin's board and optional timetable. Returns the `changeTimes` of its planned rows, and
 * `selectRows(period)`, which must be called with ascending periods.
 */
export function buildStopSchedule(pin, board, timetable) {
    const listIncluded = (departures) =>
        departures.filter((departure) => !isExcluded(departure, pin)).sort(compareDisplayTimes);
    const boardEndMs = getBoardEnd(board);
    const laterDepartures = timetable ? listLaterDepartures(board, timetable, boardEndMs) : [];
    const plannedDepartures = listIncluded([
        ...board.departures.map(removePrediction),
        ...laterDepartures,
    ]);
    const selectPlannedRows = createRowSelector(plannedDepartures);
    const selectPredictedRows = createRowSelector(
        listIncluded([...board.departures, ...laterDepartures]),
    );
    // Departures between the board's end and the timetable's start are unknown. Until that gap is
    // over, a timetable row is not the next departure.
    const gapEndMs = timetable?.fromMs > boardEndMs ? timetable.fromMs : 0;

    function selectRows({ startMs, endMs }) {
        const isExpired = getFreshness(board.feedTimestamp, endMs) === 'expired';
        const rows = isExpired ? selectPlannedRows(startMs) : selectPredictedRows(startMs);
        return startMs < gapEndMs ? rows.filter((row) => row.scheduledTime < gapEndMs) : rows;
    }

    return { changeTimes: [gapEndMs, ...plannedDepartures.map(getListedUntil)], selectRows };
}
