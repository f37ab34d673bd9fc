import { removeExpiredEntries } from '../stores/cacheStore.js';
import { flushStores, loadStores } from '../stores/persistence.js';
import { getRequest, usePollingStore } from '../stores/pollingStore.js';
import { getPinnedStopIds, getTrackedStopIds, refreshStops } from './refreshStops.js';
import { isStopPauseCode } from './schedule.js';

/**
 * The background task. It refreshes every pin, because iOS does not tell the app which stops were
 * chosen in the system's widget editor. Resolves to whether the stored data could be loaded.
 */
export async function refreshInBackground(services) {
    if ((await loadStores(services)) !== 'ready') {
        return false;
    }
    removeExpiredEntries(Date.now());
    const isPaused = usePollingStore.getState().pauseCode !== null;
    const stopIds = [...getTrackedStopIds(), ...getPinnedStopIds()].filter(
        (stopId) => !isPaused && !isStopPauseCode(getRequest(stopId)?.errorCode ?? null),
    );
    await refreshStops(services, stopIds);
    await flushStores();
    return true;
}
