import { create } from 'zustand';

import { DAY_MS } from '../time.js';

/**
 * Cached departures by stop ID. A board is `{ stopId, departures, notices, feedTimestamp,
 * fetchedAt }`. A timetable is `{ stopId, departures, fromMs, fetchedAt }`, with the next day's
 * planned departures for the widgets.
 */
export const useCacheStore = create(() => ({ boards: {}, timetables: {} }));

export function saveBoard(board) {
    useCacheStore.setState(({ boards }) => ({ boards: { ...boards, [board.stopId]: board } }));
}

export function saveTimetable(timetable) {
    useCacheStore.setState(({ timetables }) => ({
        timetables: { ...timetables, [timetable.stopId]: timetable },
    }));
}

export function isEntryExpired({ fetchedAt }, nowMs) {
    return nowMs - fetchedAt > DAY_MS;
}

export function removeExpiredEntries(nowMs) {
    for (const [collectionName, collection] of Object.entries(useCacheStore.getState())) {
        const entries = Object.entries(collection);
        const currentEntries = entries.filter(([, entry]) => !isEntryExpired(entry, nowMs));
        if (currentEntries.length < entries.length) {
            useCacheStore.setState({ [collectionName]: Object.fromEntries(currentEntries) });
        }
    }
}
