import { findStopByNumber } from '../stops/catalogue.js';
import { cleanStopName } from '../stops/names.js';
import { HOUR_MS, MINUTE_MS } from '../time.js';
import { FeedError } from './FeedError.js';
import { isRecord, readText } from './fields.js';
import { parseFeedTimestamp } from './parseFeedTimestamp.js';
import { NO_RESULT_CODE } from './parseResponse.js';
import { parseTimes } from './parseTimes.js';

// Predictions of consecutive stops can decrease slightly, as when only one has realtime data.
const ORDER_TOLERANCE_MS = 20 * MINUTE_MS;

/** Returns the arrival fields of a stop, or its departure fields if it has no arrival. */
function readTimeFields(row) {
    return row.arrTime === undefined
        ? { date: row.depDate, time: row.depTime, rtDate: row.rtDepDate, rtTime: row.rtDepTime }
        : { date: row.arrDate, time: row.arrTime, rtDate: row.rtArrDate, rtTime: row.rtArrTime };
}

function parseTripStop(row, earliestMs) {
    const isSkipped = row.cancelled === true || row.cancelledArrival === true;
    const times = parseTimes({ ...readTimeFields(row), cancelled: isSkipped }, earliestMs);
    const stop = findStopByNumber(readText(row.mainMastExtId ?? row.extId));
    const name = readText(row.name) ?? stop?.name;
    if (times === null || name === undefined) {
        return null;
    }
    const runningStatus = times.predictedTime === null ? 'scheduled' : 'realtime';
    return {
        stopId: stop?.id ?? null,
        name: cleanStopName(name),
        ...times,
        status: isSkipped ? 'skipped' : runningStatus,
        isAdditional: row.additional === true,
    };
}

/** Parses a `journeyDetail` body. `fromMs` is an instant at which the trip is scheduled to run. */
export function parseTrip(body, { fromMs, fetchedAt }) {
    if (body.errorCode === NO_RESULT_CODE) {
        throw new FeedError('expiredTrip', `VBB returned ${NO_RESULT_CODE} for the trip ID.`);
    }
    const rows = Array.isArray(body.Stops?.Stop) ? body.Stops.Stop.filter(isRecord) : [];
    const stops = [];
    // In the repeated hour, the first stop takes the last occurrence that is not after `fromMs`,
    // and each later stop follows its predecessor.
    let earliestMs = fromMs - HOUR_MS + 1;
    for (const row of rows) {
        const stop = parseTripStop(row, earliestMs);
        if (stop !== null) {
            stops.push(stop);
            earliestMs = (stop.predictedTime ?? stop.scheduledTime) - ORDER_TOLERANCE_MS;
        }
    }
    if (stops.length === 0) {
        throw new FeedError('malformed', 'The response body has no usable trip stop.');
    }
    return { stops, feedTimestamp: parseFeedTimestamp(body, fetchedAt) };
}
