import { decodeState, encodeState } from './storageFormat.js';
import { useUserStore } from './userStore.js';

const PRIMARY_KEY = 'kieztakt/user';
const BACKUP_KEY = 'kieztakt/userBackup';
const CORRUPT_KEY = 'kieztakt/userCorrupt';

/**
 * Loads the user's data, from the backup if the primary value is corrupt. Resolves to false if
 * there is stored data but none of it is valid. Rejects if the storage cannot be read.
 */
export async function readUserData(storage) {
    const texts = await Promise.all([storage.getItem(PRIMARY_KEY), storage.getItem(BACKUP_KEY)]);
    const state = decodeState('user', texts[0]) ?? decodeState('user', texts[1]);
    if (state !== null) {
        useUserStore.setState(state);
    }
    return state !== null || texts.every((text) => text === null);
}

export async function writeUserData(storage) {
    const text = encodeState(useUserStore.getState());
    await storage.setItem(PRIMARY_KEY, text);
    await storage.setItem(BACKUP_KEY, text);
}

/** Moves corrupt user data to a key of its own, so that the next load starts empty. */
export async function archiveUserData(storage) {
    const text = (await storage.getItem(PRIMARY_KEY)) ?? (await storage.getItem(BACKUP_KEY));
    await storage.setItem(CORRUPT_KEY, text);
    await storage.removeItem(BACKUP_KEY);
    await storage.removeItem(PRIMARY_KEY);
}
