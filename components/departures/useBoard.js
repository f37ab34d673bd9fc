import { NO_FILTERS } from '../../includes/departures/filters.js';
import { useCacheStore } from '../../includes/stores/cacheStore.js';
import { findPin, useDraftFilterStore } from '../../includes/stores/pinActions.js';
import { usePollingStore } from '../../includes/stores/pollingStore.js';
import { useUserStore } from '../../includes/stores/userStore.js';

/** Subscribes to one stop's data. `board` and `pin` are undefined if the stop has none. */
export function useBoard(stopId) {
    const board = useCacheStore((state) => state.boards[stopId]);
    const errorCode = usePollingStore((state) => state.requests[stopId]?.errorCode ?? null);
    const pin = useUserStore((state) => findPin(state.pins, stopId));
    const draftFilters = useDraftFilterStore((state) => state[stopId]);
    return { board, errorCode, pin, filters: pin ?? draftFilters ?? NO_FILTERS };
}
