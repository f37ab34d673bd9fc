// The time rules that rows, widgets, alerts and Live Activities share. They also apply to the
// stops of a trip, which have the same time and status fields as a departure.
import { MINUTE_MS } from '../time.js';

const STALE_AFTER_MS = 3 * MINUTE_MS;
const EXPIRED_AFTER_MS = 30 * MINUTE_MS;
const MIN_LATE_SEC = 60;

export function getDisplayTime(departure) {
    return departure.predictedTime ?? departure.scheduledTime;
}

export function compareDisplayTimes(first, second) {
    return getDisplayTime(first) - getDisplayTime(second);
}

/** Returns the last instant at which a departure is listed. */
export function getListedUntil(departure) {
    return getDisplayTime(departure) + MINUTE_MS;
}

export function hasDeparted(departure, nowMs) {
    return nowMs > getListedUntil(departure);
}

/** Returns the whole minutes until departure. Zero is displayed as "now". */
export function getMinutesLeft(departure, nowMs) {
    return Math.max(0, Math.floor((getDisplayTime(departure) - nowMs) / MINUTE_MS));
}

/** Whether the trip is cancelled or skips this stop. */
export function isCancelled({ status }) {
    return status === 'cancelled' || status === 'skipped';
}

export function hasPlatformChanged({ platform, scheduledPlatform }) {
    return scheduledPlatform !== null && platform !== scheduledPlatform;
}

/** Returns 'cancelled', 'skipped', 'planned', 'late', 'early' or 'onTime'. */
export function getPunctuality(departure) {
    if (isCancelled(departure)) {
        return departure.status;
    }
    if (departure.delaySec === null) {
        return 'planned';
    }
    if (departure.delaySec >= MIN_LATE_SEC) {
        return 'late';
    }
    return departure.delaySec < 0 ? 'early' : 'onTime';
}

export function isOffSchedule(departure) {
    return ['late', 'early'].includes(getPunctuality(departure));
}

/** Returns the unsigned minutes by which a departure is late or early. */
export function getDeviationMin({ delaySec }) {
    return Math.abs(Math.floor(delaySec / 60));
}

/** Returns 'live', 'stale' (older than 3 minutes) or 'expired' (older than 30 minutes). */
export function getFreshness(timestamp, nowMs) {
    const ageMs = nowMs - timestamp;
    if (ageMs > EXPIRED_AFTER_MS) {
        return 'expired';
    }
    return ageMs > STALE_AFTER_MS ? 'stale' : 'live';
}

/** Limits a feed time to `fetchedAt`, so that data ages even if the device clock is behind. */
export function clampFeedTimestamp(feedTimestamp, fetchedAt) {
    return Math.min(feedTimestamp, fetchedAt);
}

/** Returns a departure at its planned time. A cancelled departure stays cancelled. */
export function removePrediction(departure) {
    return departure.status === 'realtime'
        ? { ...departure, status: 'scheduled', predictedTime: null, delaySec: null }
        : departure;
}

/** Returns a departure as it may be displayed with data of the given freshness. */
export function applyFreshness(departure, freshness) {
    return freshness === 'expired' ? removePrediction(departure) : departure;
}

export function isPredictionStale(departure, freshness) {
    return departure.status === 'realtime' && freshness !== 'live';
}

/** Returns the key of TONES for a departure's status. A stale prediction loses its colour. */
export function getStatusTone(departure, freshness) {
    if (isCancelled(departure)) {
        return 'error';
    }
    if (departure.status === 'scheduled' || freshness !== 'live') {
        return 'neutral';
    }
    return isOffSchedule(departure) ? 'warning' : 'live';
}
