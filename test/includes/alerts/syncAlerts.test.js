import { armAlert, setAlertThreshold } from '../../../includes/alerts/actions.js';
import { syncAlerts } from '../../../includes/alerts/syncAlerts.js';
import { refreshInBackground } from '../../../includes/departures/refreshInBackground.js';
import { updateSettings } from '../../../includes/stores/userStore.js';
import { buildRow, buildRows, getInstant } from '../../fixtures/vbb.js';
import {
    getSnapshot,
    refreshBoard,
    refreshWithRows,
    reloadStores,
    startWithRows,
} from '../../support/headless.js';
import { getUserData } from '../../support/stores.js';

let services;

async function reportChanges(...changes) {
    for (const fields of changes) {
        await refreshWithRows(services, [buildRow(fields)]);
    }
}

function listTitles() {
    return services.notifications.shown.map(({ title }) => title);
}

beforeEach(async () => {
    services = await startWithRows(buildRows(11));
    await armAlert(services, getSnapshot());
});

test('names the line, destination, stop, delay and new time at the threshold', async () => {
    await reportChanges({ rtTime: '12:07:59' }, { rtTime: '12:08:00' });

    expect(services.notifications.shown).toMatchObject([
        {
            title: 'U8 to Wittenau: 3 minutes late',
            body: 'Now leaves S+U Alexanderplatz at 12:08 instead of 12:05.',
        },
    ]);
});

test('fires again only after 3 more minutes', async () => {
    await reportChanges(
        { rtTime: '12:08' },
        { rtTime: '12:10' },
        { rtTime: '12:05' },
        { rtTime: '12:09' },
        { rtTime: '12:11' },
    );

    expect(listTitles()).toEqual([
        'U8 to Wittenau: 3 minutes late',
        'U8 to Wittenau: 6 minutes late',
    ]);
});

test('fires once for a cancellation, also after a delay', async () => {
    await reportChanges({ rtTime: '12:08' }, { cancelled: true }, { cancelled: true });

    expect(listTitles()).toEqual(['U8 to Wittenau: 3 minutes late', 'U8 to Wittenau: Cancelled']);
});

test('fires for the cancellation of a trip whose scheduled time is long past', async () => {
    await reportChanges({ rtTime: '12:25' });
    jest.setSystemTime(getInstant('12:20'));

    await reportChanges({ cancelled: true });

    expect(listTitles().at(-1)).toBe('U8 to Wittenau: Cancelled');
});

test('applies a changed threshold to an existing alert', async () => {
    setAlertThreshold(5);

    await reportChanges({ rtTime: '12:09' }, { rtTime: '12:10' });

    expect(listTitles()).toEqual(['U8 to Wittenau: 5 minutes late']);
});

test('finds its departure after the trip ID has changed', async () => {
    await reportChanges({ ref: 'new-id', rtTime: '12:10' });

    expect(listTitles()).toHaveLength(1);
});

test("uses the app's language", async () => {
    updateSettings({ language: 'de' });

    await reportChanges({ rtTime: '12:10' });

    expect(listTitles()).toEqual(['U8 nach Wittenau: 5 Minuten später']);
});

test('does not fire again after a relaunch', async () => {
    await reportChanges({ rtTime: '12:10' });

    await reloadStores(services);
    await refreshBoard(services);

    expect(listTitles()).toHaveLength(1);
});

test('fires once for overlapping foreground and background refreshes', async () => {
    await Promise.all([refreshInBackground(services), reportChanges({ rtTime: '12:10' })]);

    expect(listTitles()).toHaveLength(1);
});

test('does not fire for a prediction older than 30 minutes', async () => {
    services.departuresSource.feedAgeMs = 31 * 60_000;

    await reportChanges({ rtTime: '12:10' });

    expect(listTitles()).toEqual([]);
});

test('sends a notification again that failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.notifications, 'showNotification').mockRejectedValueOnce(new Error('Busy'));

    await reportChanges({ rtTime: '12:10' }, { rtTime: '12:10' });

    expect(listTitles()).toHaveLength(1);
});

test.each([
    ['12:16:59', 1],
    ['12:17:00', 0],
])(
    'at %s, %i alert(s) remain for a departure predicted at 12:07',
    async (clockTime, expectedCount) => {
        await reportChanges({ rtTime: '12:07' });
        jest.setSystemTime(getInstant(clockTime));

        await syncAlerts(services);

        expect(getUserData().alerts).toHaveLength(expectedCount);
    },
);

test('arms one alert per departure', async () => {
    await armAlert(services, getSnapshot());

    expect(getUserData().alerts).toHaveLength(1);
});

test('refuses an eleventh alert', async () => {
    const results = await Promise.all(
        Array.from({ length: 10 }, (_, index) => armAlert(services, getSnapshot(index + 1))),
    );

    expect(results.slice(-2)).toEqual([null, 'alertLimit']);
});

test('fires again when a reinstated trip is cancelled again', async () => {
    await reportChanges({ cancelled: true }, {}, { cancelled: true });

    expect(listTitles()).toEqual(['U8 to Wittenau: Cancelled', 'U8 to Wittenau: Cancelled']);
});

test('does not move to a concurrent trip with another terminus', async () => {
    const otherRow = buildRow({ ref: 'other', direction: 'Osloer Str.', rtTime: '12:15' });
    await refreshWithRows(services, [buildRow(), otherRow]);

    await refreshWithRows(services, [otherRow]);

    expect(listTitles()).toEqual([]);
});

test('states the age of a stale prediction', async () => {
    services.departuresSource.feedAgeMs = 10 * 60_000;

    await reportChanges({ rtTime: '12:10' });

    expect(services.notifications.shown[0].body).toMatch(/ \(updated 11:50\)$/);
});

test('does not fire for a row that was fetched more than 3 minutes ago', async () => {
    await reportChanges({ line: 'U2', rtTime: '12:15' });
    jest.setSystemTime(getInstant('12:04'));
    await armAlert(services, getSnapshot());

    await syncAlerts(services);

    expect(listTitles()).toEqual([]);
});

test('waits for a pending response before it expires', async () => {
    jest.setSystemTime(getInstant('12:16'));

    await Promise.all([reportChanges({ rtTime: '12:25' }), syncAlerts(services)]);

    expect(listTitles()).toEqual(['U8 to Wittenau: 20 minutes late']);
});
