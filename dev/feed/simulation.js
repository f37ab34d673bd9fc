// Simulates trips as a function of time, so that consecutive polls agree. Times are epoch minutes.
import { createHash } from 'node:crypto';

import { PATTERNS } from './patterns.js';

// By product: VBB's product class, the headway in Berlin, and the minutes between two stops.
export const PRODUCTS = {
    suburban: { productClass: '1', headwayMin: 10, legMin: 2 },
    subway: { productClass: '2', headwayMin: 5, legMin: 2 },
    tram: { productClass: '4', headwayMin: 10, legMin: 2 },
    bus: { productClass: '8', headwayMin: 20, legMin: 2 },
    ferry: { productClass: '16', headwayMin: 60, legMin: 10 },
    regional: { productClass: '64', headwayMin: 60, legMin: 6 },
};
const RURAL_BUS_HEADWAY_MIN = 60;
const MAX_DELAY_MIN = 180;
const DELAY_STEP_MIN = 4;
const UNCHANGED = { addedDelayMin: 0, isCancelled: null };

const changesByTripId = new Map();

/** Maps `key` to a stable integer below `range`. */
function hashKey(key, range) {
    return createHash('sha1').update(key).digest().readUInt32BE() % range;
}

/** Applies a panel action to a trip: 'delay', 'cancel' or 'restore'. */
export function changeTrip(tripId, action) {
    const previous = changesByTripId.get(tripId) ?? UNCHANGED;
    const changes = {
        delay: { ...previous, addedDelayMin: previous.addedDelayMin + DELAY_STEP_MIN },
        cancel: { ...previous, isCancelled: true },
        restore: { addedDelayMin: 0, isCancelled: false },
    }[action];
    changesByTripId.set(tripId, changes);
    return changes;
}

/** Returns the state of a trip at `nowMin`, or null. `delayMin` is null without realtime data. */
export function getTripState(tripId, nowMin) {
    const [patternIndex, startMin] = tripId.split('|').map(Number);
    if (!(patternIndex in PATTERNS) || !Number.isInteger(startMin)) {
        return null;
    }
    const { addedDelayMin, isCancelled } = changesByTripId.get(tripId) ?? UNCHANGED;
    const percentile = hashKey(tripId, 100);
    const drift = hashKey(`${tripId}|${Math.floor(nowMin / 3)}`, 2);
    const delayMin = (percentile < 30 ? (percentile % 5) + drift : 0) + addedDelayMin;
    return {
        tripId,
        pattern: PATTERNS[patternIndex],
        startMin,
        delayMin: percentile >= 92 && addedDelayMin === 0 ? null : delayMin,
        isCancelled: isCancelled ?? (percentile === 50 || percentile === 51),
    };
}

export function getScheduledMin({ pattern, startMin }, stopIndex) {
    return startMin + stopIndex * PRODUCTS[pattern.product].legMin;
}

/** Returns the trips of `pattern` that leave its stop at `stopIndex` from `fromMin` to `toMin`. */
export function listTrips({ pattern, stopIndex }, { fromMin, toMin, nowMin }) {
    const isRuralBus = pattern.product === 'bus' && pattern.stops[0].municipality !== 'Berlin';
    const headwayMin = isRuralBus ? RURAL_BUS_HEADWAY_MIN : PRODUCTS[pattern.product].headwayMin;
    const phaseMin = hashKey(`${pattern.name}|${pattern.directionFlag}`, headwayMin);
    const offsetMin = getScheduledMin({ pattern, startMin: 0 }, stopIndex);
    const trips = [];
    for (let scheduledMin = fromMin - MAX_DELAY_MIN; scheduledMin <= toMin; scheduledMin += 1) {
        if ((scheduledMin - offsetMin) % headwayMin === phaseMin) {
            trips.push(getTripState(`${pattern.index}|${scheduledMin - offsetMin}`, nowMin));
        }
    }
    return trips.filter(
        (trip) => getScheduledMin(trip, stopIndex) + (trip.delayMin ?? 0) >= fromMin,
    );
}
