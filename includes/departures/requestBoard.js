import { saveBoard } from '../stores/cacheStore.js';
import { logFeedError, recordFeedTimestamp } from '../stores/feedMetaStore.js';
import { getRequest, isRequestInFlight, updateRequest } from '../stores/pollingStore.js';
import { clampFeedTimestamp } from './display.js';
import { BOARD_DURATION_MIN } from './selection.js';

function storeResponse(stopId, response, fetchedAt) {
    const { departures, notices, invalidRowCount } = response;
    const feedTimestamp = clampFeedTimestamp(response.feedTimestamp, fetchedAt);
    saveBoard({ stopId, departures, notices, feedTimestamp, fetchedAt });
    recordFeedTimestamp(feedTimestamp);
    if (invalidRowCount > 0) {
        const message = `Dropped ${invalidRowCount} row(s) without a usable time or line.`;
        logFeedError({ code: 'malformed', message }, fetchedAt);
    }
}

async function fetchBoard(departuresSource, stopId, requestedAt) {
    const { response, error } = await departuresSource
        .getDepartures(stopId, requestedAt, BOARD_DURATION_MIN)
        .then(
            (value) => ({ response: value }),
            (reason) => ({ error: reason }),
        );
    // A request that outlived a suspension of the app has been superseded by a newer one.
    if (getRequest(stopId)?.requestedAt !== requestedAt) {
        return 'superseded';
    }
    updateRequest(stopId, { pendingResult: null, errorCode: error?.code ?? null });
    if (error) {
        logFeedError(error, Date.now());
        return error.code;
    }
    storeResponse(stopId, response, requestedAt);
    return 'success';
}

/**
 * Requests and stores the board of `stopId`, or joins its request in flight.
 * Resolves to 'success', 'superseded' or the code of a FeedError.
 */
export function requestBoard(departuresSource, stopId) {
    const requestedAt = Date.now();
    if (!isRequestInFlight(stopId, requestedAt)) {
        const pendingResult = fetchBoard(departuresSource, stopId, requestedAt);
        updateRequest(stopId, { requestedAt, pendingResult });
    }
    return getRequest(stopId).pendingResult;
}
