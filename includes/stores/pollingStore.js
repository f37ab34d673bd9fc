import { create } from 'zustand';

import { REQUEST_TIMEOUT_MS } from '../vbb/client.js';

/** The state of the polling. It is not persisted. */
export const usePollingStore = create(() => ({
    // By stop ID: `{ requestedAt, pendingResult, errorCode }` of the latest board request.
    requests: {},
    // By stop ID: the earliest time of the next timetable request.
    timetableRetryTimes: {},
    visibleStopIds: [],
    // `{ step, retryAt }` after a network failure.
    backoff: null,
    // The code of the FeedError that paused all polling.
    pauseCode: null,
    isConnected: true,
}));

export function getRequest(stopId) {
    return usePollingStore.getState().requests[stopId];
}

export function updateRequest(stopId, changes) {
    usePollingStore.setState(({ requests }) => ({
        requests: { ...requests, [stopId]: { errorCode: null, ...requests[stopId], ...changes } },
    }));
}

/** A request is pending beyond its timeout only if the app was suspended. It no longer counts. */
export function isRequestInFlight(stopId, nowMs) {
    const request = getRequest(stopId);
    return Boolean(request?.pendingResult) && nowMs - request.requestedAt <= REQUEST_TIMEOUT_MS;
}

export function hasNetworkError(stopId) {
    return getRequest(stopId)?.errorCode === 'network';
}
