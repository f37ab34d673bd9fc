import { compareDisplayTimes } from '../departures/display.js';
import { getDepartureKey } from '../departures/identity.js';
import { getStationNumber } from '../stops/catalogue.js';
import { floorToMinute } from '../time.js';
import { FeedError } from './FeedError.js';
import { parseDeparture } from './parseDeparture.js';
import { parseFeedTimestamp } from './parseFeedTimestamp.js';
import { createNoticeCollector } from './parseNotices.js';
import { NO_RESULT_CODE } from './parseResponse.js';

// A board without departures has no `Departure` key. These keys distinguish it from other JSON.
const ENVELOPE_KEYS = ['serverVersion', 'dialectVersion', 'planRtTs'];

function readRows(body) {
    if (Array.isArray(body.Departure)) {
        return body.Departure;
    }
    const isBoard = body.errorCode === NO_RESULT_CODE || ENVELOPE_KEYS.some((key) => key in body);
    if (!isBoard || body.Departure !== undefined) {
        throw new FeedError('malformed', 'The response body is not a departure board.');
    }
    return [];
}

function mergeDuplicates(departures) {
    const departuresByKey = new Map();
    for (const departure of departures) {
        const key = getDepartureKey(departure);
        const duplicate = departuresByKey.get(key);
        if (duplicate === undefined || duplicate.status === 'scheduled') {
            departuresByKey.set(key, departure);
        }
    }
    return [...departuresByKey.values()];
}

/** Parses the body of the `departureBoard` response for `stopId` that starts at `fromMs`. */
export function parseBoard(body, { stopId, fromMs, fetchedAt }) {
    const rows = readRows(body);
    const { notices, collectNotices } = createNoticeCollector();
    const context = {
        stationNumber: getStationNumber(stopId),
        earliestMs: floorToMinute(fromMs),
        fetchedAt,
        collectNotices,
    };
    const departures = rows.map((row) => parseDeparture(row, context)).filter(Boolean);
    if (rows.length > 0 && departures.length === 0) {
        throw new FeedError('malformed', `None of ${rows.length} rows has a usable time and line.`);
    }
    const knownDepartures = departures.filter((departure) => departure.stopId !== null);
    return {
        departures: mergeDuplicates(knownDepartures).sort(compareDisplayTimes),
        notices,
        feedTimestamp: parseFeedTimestamp(body, fetchedAt),
        invalidRowCount: rows.length - departures.length,
    };
}
