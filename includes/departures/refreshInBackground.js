import { removeExpiredEntries } from '../stores/cacheStore.js';
import { flushStores, loadStores } from '../stores/persistence.js';
import { usePollingStore } from '../stores/pollingStore.js';
import { getPinnedStopIds, getTrackedStopIds, refreshStops } from './refreshStops.js';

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
    await refreshStops(services, isPaused ? [] : [...getTrackedStopIds(), ...getPinnedStopIds()]);
    await flushStores();
    return true;
}
