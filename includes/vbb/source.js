import { getStationNumber } from '../stops/catalogue.js';
import { yieldToEventLoop } from '../tasks.js';
import { formatBerlinDate, formatClockTime, MINUTE_MS } from '../time.js';
import { createClient } from './client.js';
import { parseBoard } from './parseBoard.js';
import { PRODUCT_MASK } from './parseRoute.js';
import { parseTrip } from './parseTrip.js';

export const MAX_DURATION_MIN = 1439;

/** A board that starts now has no date and time, which are ambiguous in the repeated hour. */
function getStartParameters(fromMs, nowMs) {
    return Math.abs(fromMs - nowMs) < MINUTE_MS
        ? {}
        : { date: formatBerlinDate(fromMs), time: formatClockTime(fromMs) };
}

/**
 * Creates the departures source for VBB's HAFAS ReST API. `baseUrl` defaults to VBB's production
 * system. `accessId` is omitted behind a proxy that adds it. Each method rejects with a FeedError.
 */
export function createVbbSource({ baseUrl, accessId }) {
    const requestBody = createClient({ baseUrl, accessId });

    return {
        /** Resolves to `{ departures, notices, feedTimestamp, invalidRowCount }`. */
        async getDepartures(stopId, fromMs, durationMin, { maxRowCount } = {}) {
            const fetchedAt = Date.now();
            const body = await requestBody('departureBoard', {
                id: getStationNumber(stopId),
                ...getStartParameters(fromMs, fetchedAt),
                duration: Math.min(durationMin, MAX_DURATION_MIN),
                maxJourneys: maxRowCount,
                products: PRODUCT_MASK,
            });
            if (maxRowCount !== undefined) {
                // Parsing the JSON of a day's timetable is a long task already.
                await yieldToEventLoop();
            }
            return parseBoard(body, { stopId, fromMs, fetchedAt });
        },

        /** Resolves to `{ stops, feedTimestamp }`, with the arrival at each stop of the trip. */
        async getTrip(tripId, fromMs) {
            const fetchedAt = Date.now();
            const body = await requestBody('journeyDetail', { id: tripId });
            return parseTrip(body, { fromMs, fetchedAt });
        },
    };
}
