// Drives the app's logic with no component mounted.
import { refreshStops } from '../../includes/departures/refreshStops.js';
import { buildSnapshot } from '../../includes/departures/tracking.js';
import { useCacheStore } from '../../includes/stores/cacheStore.js';
import { flushStores, loadStores } from '../../includes/stores/persistence.js';
import { createFakeServices } from '../fakes/services.js';
import { ALEXANDERPLATZ } from '../fixtures/vbb.js';
import { resetStores } from './stores.js';

/** Awaits `promise` while the zero-delay timers that it depends on run. */
export async function runToCompletion(promise) {
    await jest.advanceTimersByTimeAsync(100);
    return promise;
}

export function refreshBoard(services, stopId = ALEXANDERPLATZ) {
    return runToCompletion(refreshStops(services, [stopId]));
}

/** Serves `rows` from now on, and refreshes Alexanderplatz. */
export function refreshWithRows(services, rows) {
    services.departuresSource.rows = rows;
    return refreshBoard(services);
}

/** Returns fake services with loaded stores and `rows` as the board of Alexanderplatz. */
export async function startWithRows(rows) {
    const services = createFakeServices();
    await loadStores(services);
    await refreshWithRows(services, rows);
    return services;
}

export async function reloadStores(services) {
    await flushStores();
    resetStores();
    return loadStores(services);
}

export function getBoard(stopId = ALEXANDERPLATZ) {
    return useCacheStore.getState().boards[stopId];
}

export function getSnapshot(rowIndex = 0) {
    return buildSnapshot(getBoard().departures[rowIndex], getBoard());
}
