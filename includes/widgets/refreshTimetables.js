import { removePrediction } from '../departures/display.js';
import { isBoardCurrent } from '../departures/selection.js';
import { saveTimetable, useCacheStore } from '../stores/cacheStore.js';
import { logFeedError } from '../stores/feedMetaStore.js';
import { getRequest, usePollingStore } from '../stores/pollingStore.js';
import { useUserStore } from '../stores/userStore.js';
import { yieldToEventLoop } from '../tasks.js';
import { MAX_DURATION_MIN } from '../vbb/source.js';
import {
    getTimetableStart,
    isTimetableDue,
    MAX_TIMETABLE_ROW_COUNT,
    selectTimetableStopIds,
} from './timetableRules.js';

async function refreshTimetable(departuresSource, stopId) {
    const nowMs = Date.now();
    const { boards, timetables } = useCacheStore.getState();
    const { timetableRequestTimes, pauseCode } = usePollingStore.getState();
    const history = {
        fetchedAt: timetables[stopId]?.fetchedAt,
        requestedAt: timetableRequestTimes[stopId],
    };
    if (pauseCode !== null || !isTimetableDue(history, nowMs)) {
        return;
    }
    usePollingStore.setState({
        timetableRequestTimes: { ...timetableRequestTimes, [stopId]: nowMs },
    });
    const fromMs = getTimetableStart(boards[stopId], nowMs);
    try {
        const { departures } = await departuresSource.getDepartures(
            stopId,
            fromMs,
            MAX_DURATION_MIN,
            {
                maxRowCount: MAX_TIMETABLE_ROW_COUNT,
            },
        );
        // Parsing and storing 1,000 rows in one task would delay input.
        await yieldToEventLoop();
        saveTimetable({
            stopId,
            departures: departures.slice(0, MAX_TIMETABLE_ROW_COUNT).map(removePrediction),
            fromMs,
            fetchedAt: nowMs,
        });
    } catch (error) {
        logFeedError(error, Date.now());
    }
}

/** Requests the timetables that are due, except for stops whose board is not loading normally. */
export function refreshTimetables(departuresSource) {
    const { boards } = useCacheStore.getState();
    return Promise.all(
        selectTimetableStopIds(useUserStore.getState())
            .filter(
                (stopId) =>
                    getRequest(stopId)?.errorCode === null &&
                    isBoardCurrent(boards[stopId], Date.now()),
            )
            .map((stopId) => refreshTimetable(departuresSource, stopId)),
    );
}
