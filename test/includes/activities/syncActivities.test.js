import { followDeparture } from '../../../includes/activities/actions.js';
import { syncActivities } from '../../../includes/activities/syncActivities.js';
import { startPolling } from '../../../includes/departures/polling.js';
import { updateSettings } from '../../../includes/stores/userStore.js';
import { buildRow, getInstant } from '../../fixtures/vbb.js';
import {
    getSnapshot,
    refreshBoard,
    refreshWithRows,
    reloadStores,
    startWithRows,
} from '../../support/headless.js';
import { getUserData } from '../../support/stores.js';

let services;

function getActivity() {
    return services.liveActivities.running[0];
}

function syncAtTime(clockTime) {
    jest.setSystemTime(getInstant(clockTime));
    return syncActivities(services);
}

function refreshAtTime(clockTime, rows) {
    jest.setSystemTime(getInstant(clockTime));
    return refreshWithRows(services, rows);
}

beforeEach(async () => {
    services = await startWithRows([buildRow()]);
    await followDeparture(services, getSnapshot());
});

test('sets the stale date 5 minutes after the feed time', () => {
    expect(getActivity()).toMatchObject({
        staleAt: getInstant('12:05:10'),
        props: { staleReason: 'outdated' },
    });
});

test('sets the stale date 2 minutes after the departure if that is earlier', async () => {
    await refreshAtTime('12:04', [buildRow()]);

    expect(getActivity()).toMatchObject({
        staleAt: getInstant('12:07'),
        props: { staleReason: 'departed' },
    });
});

test('updates the activity of a stop that is not pinned', async () => {
    await refreshWithRows(services, [buildRow({ rtTime: '12:09' })]);

    expect(getActivity().props).toMatchObject({
        departureTime: getInstant('12:09'),
        statusText: '4 minutes late',
    });
});

test('finds its departure after the trip ID has changed', async () => {
    await refreshWithRows(services, [
        buildRow({ ref: 'opposite', directionFlag: '2' }),
        buildRow({ ref: 'new-id', rtTime: '12:09' }),
    ]);

    expect(getActivity().props.timeText).toBe('12:09');
});

test('updates the text after a language change', async () => {
    updateSettings({ language: 'fr' });

    await syncActivities(services);

    expect(getActivity().props.statusText).toBe('à l’heure');
});

test('sends no update when a refresh fails', async () => {
    services.departuresSource.failure = 'offline';

    await refreshAtTime('12:06', []);

    expect(services.liveActivities.updateCount).toBe(0);
    expect(getUserData().sessions).toMatchObject([{ state: 'stale' }]);
});

test('sends an update again that failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(services.liveActivities, 'updateActivity').mockRejectedValueOnce(new Error('Busy'));
    await refreshWithRows(services, [buildRow({ rtTime: '12:09' })]);

    await syncActivities(services);

    expect(getActivity().props.timeText).toBe('12:09');
});

test('keeps the last known times and stale date when the row leaves the board', async () => {
    await refreshAtTime('12:02', []);

    expect(getActivity()).toMatchObject({
        staleAt: getInstant('12:05:10'),
        props: { timeText: '12:05', isCancelled: false },
    });
});

test.each([
    ['12:06:59', 1],
    ['12:07:00', 0],
])('at %s, %i activities remain for a departure at 12:05', async (clockTime, expectedCount) => {
    await syncAtTime(clockTime);

    expect(services.liveActivities.running).toHaveLength(expectedCount);
});

test('waits for the refresh on resume before it ends an overdue activity', async () => {
    jest.setSystemTime(getInstant('12:08'));
    services.departuresSource.rows = [buildRow({ rtTime: '12:15' })];

    const stopPolling = startPolling(services);
    await jest.advanceTimersByTimeAsync(100);
    stopPolling();

    expect(getActivity().props.timeText).toBe('12:15');
});

describe('a trip that is cancelled at 12:04', () => {
    beforeEach(() =>
        refreshAtTime('12:04', [
            buildRow({ cancelled: true }),
            buildRow({ time: '12:07', directionFlag: '2' }),
            buildRow({ time: '12:10', cancelled: true }),
            buildRow({ time: '12:15' }),
        ]),
    );

    test('shows the next running departure in its direction', () => {
        expect(getActivity().props).toMatchObject({
            statusText: 'Cancelled',
            nextText: 'Next 12:15',
        });
    });

    test.each([
        ['12:08:59', 1],
        ['12:09:00', 0],
    ])('at %s has %i activities', async (clockTime, expectedCount) => {
        await refreshBoard(services);

        await syncAtTime(clockTime);

        expect(services.liveActivities.running).toHaveLength(expectedCount);
    });

    test('resumes when it is reinstated', async () => {
        await refreshAtTime('12:06', [buildRow({ rtTime: '12:12' })]);

        await syncAtTime('12:10');

        expect(getActivity().props).toMatchObject({ isCancelled: false, timeText: '12:12' });
    });
});

test('does not restart an activity that the user dismissed', async () => {
    services.liveActivities.running = [];

    await refreshBoard(services);

    expect([getUserData().sessions, services.liveActivities.running]).toEqual([[], []]);
});

test('after a relaunch, adopts its activities and ends one without a session', async () => {
    services.liveActivities.running.push({ id: 'unknown' });
    await reloadStores(services);

    await refreshWithRows(services, [buildRow({ rtTime: '12:09' })]);

    expect(services.liveActivities.running).toMatchObject([
        { id: 'activity-1', props: { timeText: '12:09' } },
    ]);
});

test('keeps the activity of a late trip whose prediction disappears', async () => {
    await refreshAtTime('12:04', [buildRow({ rtTime: '12:20' })]);

    await refreshAtTime('12:10', [buildRow({ rtTime: undefined })]);

    expect(getActivity().props.statusText).toBe('planned');
});
