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

/**
 * Finds `reference` among departures, alerts or activity sessions, or returns undefined.
 * Trip IDs can change between polls, so the route and direction identify it too.
 */
export function findDeparture(departures, reference) {
    const candidates = departures.filter(
        ({ stopId, scheduledTime }) =>
            scheduledTime === reference.scheduledTime && stopId === reference.stopId,
    );
    return (
        candidates.find(({ tripId }) => tripId !== null && tripId === reference.tripId) ??
        candidates.find((candidate) => isSameDirection(candidate, reference))
    );
}
