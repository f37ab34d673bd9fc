import { create } from 'zustand';

/** The feed's log on the device. `lastError` is `{ code, message, timestamp }` or null. */
export const useFeedMetaStore = create(() => ({ lastFeedTimestamp: null, lastError: null }));

export function recordFeedTimestamp(lastFeedTimestamp) {
    useFeedMetaStore.setState({ lastFeedTimestamp });
}

export function logFeedError({ code, message }, timestamp) {
    useFeedMetaStore.setState({ lastError: { code, message, timestamp } });
}
