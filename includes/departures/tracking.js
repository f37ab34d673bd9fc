// An alert or an activity session holds a copy of its departure's fields, so that the last known
// times stay available after the row has left the board.
import { findDeparture, hasConcurrentTrip } from './identity.js';

/** Returns a departure together with the board it is listed on and the age of its data. */
export function buildSnapshot(departure, board) {
    return {
        ...departure,
        boardStopId: board.stopId,
        feedTimestamp: board.feedTimestamp,
        lastPredictedTime: departure.predictedTime,
        hasConcurrentTrip: hasConcurrentTrip(board.departures, departure),
    };
}

/** Copies the current state of a snapshot's row from `board`, if the row is listed there. */
export function updateSnapshot(snapshot, board) {
    const departure = findDeparture(board?.departures ?? [], snapshot);
    if (departure === undefined) {
        return snapshot;
    }
    const lastPredictedTime = departure.predictedTime ?? snapshot.lastPredictedTime;
    return { ...snapshot, ...buildSnapshot(departure, board), lastPredictedTime };
}

/** A late trip that loses its prediction, or is cancelled, has not left at its scheduled time. */
export function getLastKnownTime(snapshot) {
    return snapshot.lastPredictedTime ?? snapshot.scheduledTime;
}
