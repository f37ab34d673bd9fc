import { FeedError } from '../../includes/vbb/FeedError.js';
import { parseBoard } from '../../includes/vbb/parseBoard.js';
import { parseResponse } from '../../includes/vbb/parseResponse.js';
import { parseTrip } from '../../includes/vbb/parseTrip.js';
import { buildRow, buildTripStop } from '../fixtures/vbb.js';

const FAILURE_RESPONSES = {
    serverError: [500, ''],
    malformed: [200, '{"Departure": [{'],
    unknownStop: [400, '{"errorCode": "SVC_LOC"}'],
    accessDenied: [401, '{"errorCode": "API_AUTH"}'],
    quotaExceeded: [429, ''],
    wrongBaseUrl: [404, '<html></html>'],
};

/**
 * Serves `rows` and `tripStops` as JSON through the production parsers. A failure is 'offline',
 * 'noResponse' or a key of FAILURE_RESPONSES.
 */
export function createFakeSource() {
    async function requestBody(fields, failure) {
        if (failure === 'noResponse') {
            return new Promise(() => {});
        }
        if (failure === 'offline') {
            throw new FeedError('network', 'The request failed: ERR_NETWORK.');
        }
        const planRtTs = new Date(Date.now() - source.feedAgeMs).toISOString();
        const [status, text] = FAILURE_RESPONSES[failure] ?? [
            200,
            JSON.stringify({ ...fields, planRtTs }),
        ];
        return parseResponse(status, text);
    }

    const source = {
        rows: [buildRow()],
        timetableRows: [],
        tripStops: [buildTripStop('Wittenau', '12:25:00')],
        feedAgeMs: 0,
        failure: null,
        tripFailure: null,
        timetableFailure: null,
        failuresByStopId: {},
        boardRequests: [],
        timetableRequests: [],
        tripRequests: [],

        async getDepartures(stopId, fromMs, durationMin, { maxRowCount } = {}) {
            const fetchedAt = Date.now();
            (maxRowCount ? source.timetableRequests : source.boardRequests).push(stopId);
            const fields = { Departure: maxRowCount ? source.timetableRows : source.rows };
            const body = await requestBody(
                fields,
                (maxRowCount ? source.timetableFailure : source.failuresByStopId[stopId]) ??
                    source.failure,
            );
            return parseBoard(body, { stopId, fromMs, fetchedAt });
        },

        async getTrip(tripId, fromMs) {
            source.tripRequests.push(tripId);
            const body = await requestBody(
                { Stops: { Stop: source.tripStops } },
                source.tripFailure ?? source.failure,
            );
            return parseTrip(body, { fromMs, fetchedAt: Date.now() });
        },
    };
    return source;
}
