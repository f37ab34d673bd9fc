import { findStop } from '../stops/catalogue.js';
import { clampFeedTimestamp, getFreshness } from './display.js';

/** Resolves to `{ stops, feedTimestamp, departure }`: a trip, and the departure as it was then. */
export async function fetchTrip(departuresSource, departure) {
    const requestedAt = Date.now();
    const { stops, feedTimestamp } = await departuresSource.getTrip(
        departure.tripId,
        departure.scheduledTime,
    );
    return { stops, feedTimestamp: clampFeedTimestamp(feedTimestamp, requestedAt), departure };
}

/** A trip refreshes less often than its board. It is stale as soon as the departure has changed. */
export function getTripFreshness(trip, departure, nowMs) {
    const freshness = getFreshness(trip.feedTimestamp, nowMs);
    const hasChanged =
        departure.status !== trip.departure.status ||
        departure.delaySec !== trip.departure.delaySec;
    return freshness === 'live' && hasChanged ? 'stale' : freshness;
}

/** Returns the stops of a trip that follow the one at which `departure` takes place. */
export function selectLaterStops(tripStops, departure) {
    // VBB can omit a stop's station number, so the name identifies it too.
    const stopName = findStop(departure.stopId)?.name;
    // A loop calls at a stop twice. The boarding call is the last that arrives by the departure.
    const boardingIndex = tripStops.findLastIndex(
        ({ stopId, name, scheduledTime }) =>
            (stopId === departure.stopId || name === stopName) &&
            scheduledTime <= departure.scheduledTime,
    );
    return boardingIndex === -1
        ? tripStops.filter(({ scheduledTime }) => scheduledTime > departure.scheduledTime)
        : tripStops.slice(boardingIndex + 1);
}
