import { refreshInBackground } from '../../../includes/departures/refreshInBackground.js';
import { refreshStops } from '../../../includes/departures/refreshStops.js';
import { followDeparture } from '../../../includes/activities/actions.js';
import { useFeedMetaStore } from '../../../includes/stores/feedMetaStore.js';
import { flushStores } from '../../../includes/stores/persistence.js';
import { createFakeServices } from '../../fakes/services.js';
import { ALEXANDERPLATZ, buildBoard, buildRow, NOW_MS, OSTKREUZ } from '../../fixtures/vbb.js';
import {
    getBoard,
    getSnapshot,
    refreshBoard,
    runToCompletion,
    startWithRows,
} from '../../support/headless.js';
import { pinStops, resetStores } from '../../support/stores.js';

test('makes one request for overlapping refreshes of a stop', async () => {
    const services = createFakeServices();

    await runToCompletion(
        Promise.all([refreshStops(services, [OSTKREUZ]), refreshStops(services, [OSTKREUZ])]),
    );

    expect(services.departuresSource.boardRequests).toEqual([OSTKREUZ]);
});

test('does not overwrite a newer response with a slow one', async () => {
    const services = createFakeServices();
    const slowResponse = new Promise((resolve) =>
        setTimeout(resolve, 60_000, buildBoard([buildRow({ line: 'U1' })])),
    );
    jest.spyOn(services.departuresSource, 'getDepartures').mockReturnValueOnce(slowResponse);
    refreshStops(services, [ALEXANDERPLATZ]);
    await jest.advanceTimersByTimeAsync(30_000);

    await refreshBoard(services);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getBoard().departures).toMatchObject([{ shortName: 'U8' }]);
});

test('logs a dropped row', async () => {
    await startWithRows([buildRow(), buildRow({ time: 'soon' })]);

    expect(useFeedMetaStore.getState().lastError.message).toBe(
        'Dropped 1 row(s) without a usable time or line.',
    );
});

test('limits a feed time in the future to the fetch time', async () => {
    const services = createFakeServices();
    services.departuresSource.feedAgeMs = -3_600_000;

    await refreshBoard(services);

    expect(getBoard().feedTimestamp).toBe(NOW_MS);
});

test('a background launch loads the stores and updates every native surface', async () => {
    const services = await startWithRows([buildRow()]);
    pinStops([OSTKREUZ]);
    await followDeparture(services, getSnapshot());
    await flushStores();
    resetStores();
    services.departuresSource.rows = [buildRow({ rtTime: '12:10:00' })];

    await runToCompletion(refreshInBackground(services));

    expect(services.notifications.shown).toHaveLength(1);
    expect(services.liveActivities.running[0].props.timeText).toBe('12:10');
    expect(services.widgets.timeline[0].props.stops[OSTKREUZ].rows[0]).toContain('+5 min');
});

test('a background launch that cannot read the storage leaves the widgets unchanged', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('The device is locked.'));

    await expect(runToCompletion(refreshInBackground(services))).resolves.toBe(false);
    expect(services.widgets.writeCount).toBe(0);
});

test('the background task does not request an unknown stop again', async () => {
    const services = createFakeServices();
    services.departuresSource.failure = 'unknownStop';
    pinStops([OSTKREUZ]);

    await runToCompletion(refreshInBackground(services));
    await runToCompletion(refreshInBackground(services));

    expect(services.departuresSource.boardRequests).toEqual([OSTKREUZ]);
});
