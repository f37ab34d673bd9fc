import { useClockStore } from '../../includes/stores/clockStore.js';

export function useNow() {
    return useClockStore((state) => state.nowMs);
}
