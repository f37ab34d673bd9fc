// An alert or an activity session holds a copy of its departure's fields, so that the last known
// times stay available after the row has left the board.
import { findDeparture } from './identity.js';

/** Returns a departure together with the board it is listed on and the age of its data. */
export function buildSnapshot(departure, board) {
    return { ...departure, boardStopId: board.stopId, feedTimestamp: board.feedTimestamp };
}

/** Copies the current state of a snapshot's row from `board`, if the row is listed there. */
export function updateSnapshot(snapshot, board) {
    const departure = findDeparture(board?.departures ?? [], snapshot);
    return departure ? { ...snapshot, ...buildSnapshot(departure, board) } : snapshot;
}
