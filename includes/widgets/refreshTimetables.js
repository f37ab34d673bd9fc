import { removePrediction } from '../departures/display.js';
import { isBoardCurrent } from '../departures/selection.js';
import { saveTimetable, useCacheStore } from '../stores/cacheStore.js';
import { logFeedError } from '../stores/feedMetaStore.js';
import { getRequest, usePollingStore } from '../stores/pollingStore.js';
import { useUserStore } from '../stores/userStore.js';
import { yieldToEventLoop } from '../tasks.js';
import { MAX_DURATION_MIN } from '../vbb/source.js';
import {
    getRetryTime,
    getTimetableStart,
    isTimetableDue,
    MAX_TIMETABLE_ROW_COUNT,
    selectTimetableStopIds,
} from './timetableRules.js';

function setRetryTime(stopId, retryAt) {
    usePollingStore.setState(({ timetableRetryTimes }) => ({
        timetableRetryTimes: { ...timetableRetryTimes, [stopId]: retryAt },
    }));
}

async function refreshTimetable(departuresSource, stopId) {
    const nowMs = Date.now();
    const { boards, timetables } = useCacheStore.getState();
    const { timetableRetryTimes, pauseCode } = usePollingStore.getState();
    if (
        pauseCode !== null ||
        !isTimetableDue(timetables[stopId], timetableRetryTimes[stopId], nowMs)
    ) {
        return;
    }
    setRetryTime(stopId, getRetryTime(nowMs, null));
    const fromMs = getTimetableStart(boards[stopId]);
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
        setRetryTime(stopId, getRetryTime(nowMs, error.code));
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
