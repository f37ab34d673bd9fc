/** Identifies a row by trip, stop and scheduled time: a loop calls at one stop twice. */
export function getDepartureKey({ tripId, routeId, direction, stopId, scheduledTime }) {
    return `${tripId ?? `${routeId}|${direction}`}|${stopId}|${scheduledTime}`;
}

export function isSameDirection(first, second) {
    return first.routeId === second.routeId && first.direction === second.direction;
}

/** Returns the fields of a snapshot that identify its departure and the board that lists it. */
export function buildReference({ boardStopId, tripId, routeId, direction, stopId, scheduledTime }) {
    return { boardStopId, tripId, routeId, direction, stopId, scheduledTime };
}

function isSameStopAndTime(first, second) {
    return first.scheduledTime === second.scheduledTime && first.stopId === second.stopId;
}

/** Whether a trip to another terminus shares the route, direction, stop and time of `departure`. */
export function hasConcurrentTrip(departures, departure) {
    return departures.some(
        (other) =>
            isSameStopAndTime(other, departure) &&
            isSameDirection(other, departure) &&
            other.headsign !== departure.headsign,
    );
}

/**
 * Finds `reference` among departures, alerts or activity sessions, or returns undefined.
 * Trip IDs can change between polls, so the route and direction identify it too, together with the
 * headsign if it has a concurrent trip.
 */
export function findDeparture(departures, reference) {
    const candidates = departures.filter((departure) => isSameStopAndTime(departure, reference));
    return (
        candidates.find(({ tripId }) => tripId !== null && tripId === reference.tripId) ??
        candidates.find(
            (candidate) =>
                isSameDirection(candidate, reference) &&
                (!reference.hasConcurrentTrip || candidate.headsign === reference.headsign),
        )
    );
}
