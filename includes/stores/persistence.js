import { create } from 'zustand';

import { createTaskQueue } from '../tasks.js';
import { readCache, writeCacheChanges, writeFeedMeta } from './cacheStorage.js';
import { useCacheStore } from './cacheStore.js';
import { advanceClock } from './clockStore.js';
import { readSystemLanguage } from './deviceStore.js';
import { useFeedMetaStore } from './feedMetaStore.js';
import { archiveUserData, readUserData, writeUserData } from './userStorage.js';
import { useUserStore } from './userStore.js';

// zustand's persist middleware is not used, because it also writes after a failed read, which
// would replace the stored pins with an empty list.

export const usePersistenceStore = create(() => ({
    // 'loading', 'ready', 'unreadable' or 'corrupt'. Nothing is written unless it is 'ready'.
    status: 'loading',
    hasUnsavedChanges: false,
    loadResult: null,
    // The storage that receives changes. It is set once loading has succeeded.
    storage: null,
}));

const enqueueWrite = createTaskQueue();

function reportCacheError(error) {
    console.warn(`Departure cache access failed: ${error.message}`);
}

/** Runs `writeData(storage)` after the earlier writes, unless the stores are not loaded. */
async function scheduleWrite(writeData) {
    const { storage } = usePersistenceStore.getState();
    if (storage !== null) {
        await enqueueWrite(() => writeData(storage));
    }
}

export function saveUserData() {
    return scheduleWrite(writeUserData).then(
        () => usePersistenceStore.setState({ hasUnsavedChanges: false }),
        () => usePersistenceStore.setState({ hasUnsavedChanges: true }),
    );
}

useUserStore.subscribe(saveUserData);
useFeedMetaStore.subscribe(() => scheduleWrite(writeFeedMeta).catch(reportCacheError));
useCacheStore.subscribe((state, previousState) => {
    scheduleWrite((storage) => writeCacheChanges(storage, state, previousState)).catch(
        reportCacheError,
    );
    // Each refresh retries a failed write of the user's data.
    if (usePersistenceStore.getState().hasUnsavedChanges) {
        saveUserData();
    }
});

async function readStores({ storage, device }) {
    readSystemLanguage(device);
    const [status] = await Promise.all([
        readUserData(storage).then(
            (isValid) => (isValid ? 'ready' : 'corrupt'),
            () => 'unreadable',
        ),
        readCache(storage).catch(reportCacheError),
    ]);
    advanceClock();
    usePersistenceStore.setState(
        status === 'ready' ? { status, storage } : { status, loadResult: null },
    );
    return status;
}

/** Loads the stores once, and resolves to the status. A call after a failure tries again. */
export function loadStores(services) {
    if (usePersistenceStore.getState().loadResult === null) {
        usePersistenceStore.setState({ loadResult: readStores(services) });
    }
    return usePersistenceStore.getState().loadResult;
}

/** Starts with empty user data. The corrupt value is kept; if that fails, nothing changes. */
export async function resetCorruptStores(services) {
    await archiveUserData(services.storage).catch((error) =>
        console.warn(`Archiving the corrupt user data failed: ${error.message}`),
    );
    return loadStores(services);
}

/** Resolves when every change so far has been written. */
export function flushStores() {
    return enqueueWrite(() => {});
}
