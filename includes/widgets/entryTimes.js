import { BOARD_DURATION_MS } from '../departures/selection.js';
import { floorToMinute, MINUTE_MS } from '../time.js';

// Minutes are displayed until the data expires, at most 30 minutes from now.
const COUNTDOWN_DURATION_MIN = 31;
export const COUNTDOWN_ENTRY_COUNT = COUNTDOWN_DURATION_MIN + 1;
const MAX_ENTRY_COUNT = 240;
const INTERVALS_MIN = [1, 2, 3, 5, 10, 15, 30];

/** Keeps the last of the ascending `times` in each interval. */
function thinTimes(times, intervalMs) {
    const getIntervalIndex = (timeMs) => Math.ceil(timeMs / intervalMs);
    return times.filter(
        (timeMs, index) => getIntervalIndex(timeMs) !== getIntervalIndex(times[index + 1]),
    );
}

/**
 * Returns the start of each timeline entry: now, each minute of the countdown, then each of
 * `changeTimes`. After 90 minutes, those are merged into the shortest intervals that keep the total
 * within MAX_ENTRY_COUNT.
 */
export function listEntryTimes(changeTimes, nowMs) {
    const countdownTimes = Array.from(
        { length: COUNTDOWN_DURATION_MIN },
        (_, index) => floorToMinute(nowMs) + (index + 1) * MINUTE_MS,
    );
    const sortedTimes = [...new Set(changeTimes)]
        .filter((timeMs) => timeMs > countdownTimes.at(-1))
        .sort((first, second) => first - second);
    const isEarly = (timeMs) => timeMs <= nowMs + BOARD_DURATION_MS;
    const earlyTimes = [...countdownTimes, ...thinTimes(sortedTimes.filter(isEarly), MINUTE_MS)];
    const lateTimes = sortedTimes.filter((timeMs) => !isEarly(timeMs));
    const thinnedTimes = INTERVALS_MIN.map((minutes) =>
        thinTimes(lateTimes, minutes * MINUTE_MS),
    ).find((times) => earlyTimes.length + times.length < MAX_ENTRY_COUNT);
    // Minutes change and rows drop out just after these instants.
    return [nowMs, ...[...earlyTimes, ...thinnedTimes].map((timeMs) => timeMs + 1)];
}
