import {
    DAY_MS,
    parseWallTime,
    resolveNearestWallTime,
    resolveWallTime,
    SECOND_MS,
} from '../time.js';

/**
 * Parses the scheduled and predicted wall time of one arrival or departure to
 * `{ scheduledTime, predictedTime, delaySec }`. Returns null without a valid scheduled time.
 * In the repeated hour, the display time is the first occurrence not before `earliestMs`.
 */
export function parseTimes({ date, time, rtDate, rtTime, cancelled }, earliestMs) {
    const scheduledWallMs = parseWallTime(date, time);
    if (scheduledWallMs === null) {
        return null;
    }
    let predictedWallMs = cancelled === true ? null : parseWallTime(rtDate ?? date, rtTime);
    if (predictedWallMs === null) {
        const scheduledTime = resolveWallTime(scheduledWallMs, earliestMs);
        return { scheduledTime, predictedTime: null, delaySec: null };
    }
    if (!rtDate) {
        // Without `rtDate`, the prediction is on the day that puts it nearest to the schedule.
        predictedWallMs += Math.round((scheduledWallMs - predictedWallMs) / DAY_MS) * DAY_MS;
    }
    const predictedTime = resolveWallTime(predictedWallMs, earliestMs);
    const scheduledTime = resolveNearestWallTime(scheduledWallMs, predictedTime);
    return { scheduledTime, predictedTime, delaySec: (predictedTime - scheduledTime) / SECOND_MS };
}
