import { findStop, getStopByIndex } from '../../includes/stops/catalogue.js';
import { useCacheStore } from '../../includes/stores/cacheStore.js';
import { useDeviceStore } from '../../includes/stores/deviceStore.js';
import { useFeedMetaStore } from '../../includes/stores/feedMetaStore.js';
import { usePersistenceStore } from '../../includes/stores/persistence.js';
import { pinStop, useDraftFilterStore } from '../../includes/stores/pinActions.js';
import { usePollingStore } from '../../includes/stores/pollingStore.js';
import { useUserStore } from '../../includes/stores/userStore.js';

// The persistence store is first, so that resetting the others writes nothing.
const STORES = [
    usePersistenceStore,
    useUserStore,
    useCacheStore,
    useFeedMetaStore,
    usePollingStore,
    useDeviceStore,
    useDraftFilterStore,
];

/** Discards the state in memory, as terminating the app does. */
export function resetStores() {
    STORES.forEach((store) => store.setState(store.getInitialState(), true));
}

export function listBusiestStopIds(stopCount) {
    return Array.from({ length: stopCount }, (_, index) => getStopByIndex(index).id);
}

export function pinStops(stopIds) {
    stopIds.forEach((stopId) => pinStop(findStop(stopId), `pin-${stopId}`));
}

export function getUserData() {
    return useUserStore.getState();
}
