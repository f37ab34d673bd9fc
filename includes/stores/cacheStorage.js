// The cache has one storage key per stop, so that a refresh writes only the stops that changed.
// Callers ignore its storage errors: every entry can be requested again.
import { isEntryExpired, useCacheStore } from './cacheStore.js';
import { useFeedMetaStore } from './feedMetaStore.js';
import { decodeState, encodeState } from './storageFormat.js';

const FEED_META_KEY = 'kieztakt/feedMeta';

function getKeyPrefix(collectionName) {
    return `kieztakt/${collectionName}/`;
}

async function readEntry(storage, collectionName, key) {
    const entry = decodeState(collectionName, await storage.getItem(key));
    if (entry === null || isEntryExpired(entry, Date.now())) {
        await storage.removeItem(key);
        return;
    }
    useCacheStore.setState((state) => ({
        [collectionName]: { ...state[collectionName], [entry.stopId]: entry },
    }));
}

async function readFeedMeta(storage) {
    const feedMeta = decodeState('feedMeta', await storage.getItem(FEED_META_KEY));
    if (feedMeta !== null) {
        useFeedMetaStore.setState(feedMeta);
    }
}

/** Loads the cache, and deletes its corrupt and expired entries. */
export async function readCache(storage) {
    const keys = await storage.getAllKeys();
    const entryReads = Object.keys(useCacheStore.getState()).flatMap((collectionName) =>
        keys
            .filter((key) => key.startsWith(getKeyPrefix(collectionName)))
            .map((key) => readEntry(storage, collectionName, key)),
    );
    await Promise.allSettled([...entryReads, readFeedMeta(storage)]);
}

/** Writes the entries that differ between two states of the cache store. */
export async function writeCacheChanges(storage, state, previousState) {
    for (const [collectionName, collection] of Object.entries(state)) {
        const previousCollection = previousState[collectionName];
        for (const stopId of Object.keys({ ...previousCollection, ...collection })) {
            const key = getKeyPrefix(collectionName) + stopId;
            if (collection[stopId] === undefined) {
                await storage.removeItem(key);
            } else if (collection[stopId] !== previousCollection[stopId]) {
                await storage.setItem(key, encodeState(collection[stopId]));
            }
        }
    }
}

export function writeFeedMeta(storage) {
    return storage.setItem(FEED_META_KEY, encodeState(useFeedMetaStore.getState()));
}
