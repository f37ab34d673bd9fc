import { BOARD_DURATION_MS } from '../departures/selection.js';
import { memoizeByArgument } from '../memoize.js';
import { floorToMinute, MINUTE_MS } from '../time.js';
import { getNextMorning } from './timetableRules.js';

// Minutes are displayed until the data expires, at most 30 minutes from now.
const COUNTDOWN_DURATION_MIN = 31;
export const COUNTDOWN_ENTRY_COUNT = COUNTDOWN_DURATION_MIN + 1;
const MAX_ENTRY_COUNT = 249;
// From dense to sparse. Mornings get most entries, because a widget is most often read then.
const INTERVAL_OPTIONS = [
    { morningMin: 1, otherMin: 1 },
    { morningMin: 1, otherMin: 10 },
    { morningMin: 2, otherMin: 10 },
    { morningMin: 2, otherMin: 20 },
    { morningMin: 3, otherMin: 20 },
    { morningMin: 5, otherMin: 30 },
];

const isMorning = memoizeByArgument((timeMs) => timeMs > getNextMorning(timeMs).startMs);

/** Keeps the last of the ascending `times` in each interval. */
function thinTimes(times, { morningMin, otherMin }) {
    const intervalEnds = times.map((timeMs) => {
        const intervalMs = (isMorning(timeMs) ? morningMin : otherMin) * MINUTE_MS;
        return Math.ceil(timeMs / intervalMs) * intervalMs;
    });
    return times.filter((_, index) => intervalEnds[index] !== intervalEnds[index + 1]);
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
    const earlyTimes = [
        ...countdownTimes,
        ...thinTimes(sortedTimes.filter(isEarly), INTERVAL_OPTIONS[0]),
    ];
    const lateTimes = sortedTimes.filter((timeMs) => !isEarly(timeMs));
    const thinnedTimes = INTERVAL_OPTIONS.map((intervals) => thinTimes(lateTimes, intervals)).find(
        (times) => earlyTimes.length + times.length < MAX_ENTRY_COUNT,
    );
    // Minutes change and rows drop out just after these instants.
    return [nowMs, ...[...earlyTimes, ...thinnedTimes].map((timeMs) => timeMs + 1)];
}
