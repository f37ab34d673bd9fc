import { removeExpiredEntries } from '../../../includes/stores/cacheStore.js';
import {
    flushStores,
    loadStores,
    resetCorruptStores,
} from '../../../includes/stores/persistence.js';
import { updateSettings } from '../../../includes/stores/userStore.js';
import { createFakeServices } from '../../fakes/services.js';
import storageVersion1 from '../../fixtures/storageVersion1.json';
import { ALEXANDERPLATZ, buildRow, getInstant, OSTKREUZ } from '../../fixtures/vbb.js';
import { getBoard, refreshBoard, reloadStores, startWithRows } from '../../support/headless.js';
import { getUserData, pinStops } from '../../support/stores.js';

const BOARD_KEY = `kieztakt/boards/${ALEXANDERPLATZ}`;

async function startWithPin() {
    const services = await startWithRows([buildRow()]);
    pinStops([ALEXANDERPLATZ]);
    await flushStores();
    return services;
}

function createServicesWithUserText(text) {
    const services = createFakeServices();
    services.storage.values.set('kieztakt/user', text);
    return services;
}

test('loads format version 1 whole', async () => {
    const services = createFakeServices();
    Object.entries(storageVersion1).forEach(([key, value]) =>
        services.storage.values.set(key, JSON.stringify(value)),
    );

    await loadStores(services);

    expect(getUserData()).toEqual(storageVersion1['kieztakt/user'].state);
    expect(getBoard()).toEqual(storageVersion1[BOARD_KEY].state);
});

test('writes nothing after a failed read, so that the next load finds the pins', async () => {
    const services = await startWithPin();
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    expect(await reloadStores(services)).toBe('unreadable');

    updateSettings({ refreshSec: 60 });
    await reloadStores(services);

    expect(getUserData().pins).toMatchObject([{ stopId: ALEXANDERPLATZ }]);
});

test('restores the pins from the backup if the primary value is corrupt', async () => {
    const services = await startWithPin();
    services.storage.values.set('kieztakt/user', '{"version": 1, "sta');

    await reloadStores(services);

    expect(getUserData().pins).toMatchObject([{ stopId: ALEXANDERPLATZ }]);
});

test.each([
    '{"ver',
    'null',
    '{"version": 1, "state": {"pins": [null]}}',
    '{"version": 2, "state": {}}',
])('does not overwrite the unusable value %s', async (text) => {
    const services = createServicesWithUserText(text);
    expect(await loadStores(services)).toBe('corrupt');

    updateSettings({ refreshSec: 60 });
    await flushStores();

    expect(services.storage.values.get('kieztakt/user')).toBe(text);
});

test('keeps the corrupt value when the user starts over', async () => {
    const services = createServicesWithUserText('{"ver');

    expect(await resetCorruptStores(services)).toBe('ready');
    expect(services.storage.values.get('kieztakt/userCorrupt')).toBe('{"ver');
});

test('retries a failed write at the next refresh', async () => {
    const services = await startWithPin();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    pinStops([OSTKREUZ]);
    await flushStores();

    await refreshBoard(services);
    await reloadStores(services);

    expect(getUserData().pins).toHaveLength(2);
});

test('discards a corrupt board and keeps the pins', async () => {
    const services = await startWithPin();
    services.storage.values.set(BOARD_KEY, '{"version": 1, "state": {"departures": [1]}}');

    await reloadStores(services);

    expect(services.storage.values.has(BOARD_KEY)).toBe(false);
    expect(getUserData().pins).toHaveLength(1);
});

test.each([
    ['12:00', true],
    ['12:01', false],
])(
    'at a launch at %s on the next day, a board from 12:00:10 is stored: %p',
    async (clockTime, isStored) => {
        const services = await startWithPin();
        jest.setSystemTime(getInstant(clockTime, '2027-01-08'));

        await reloadStores(services);

        expect(services.storage.values.has(BOARD_KEY)).toBe(isStored);
    },
);

test('deletes a board that expires while the app stays in memory', async () => {
    const services = await startWithPin();

    removeExpiredEntries(getInstant('12:01', '2027-01-08'));
    await flushStores();

    expect(services.storage.values.has(BOARD_KEY)).toBe(false);
});
