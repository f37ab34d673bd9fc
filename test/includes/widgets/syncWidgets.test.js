import { refreshStops } from '../../../includes/departures/refreshStops.js';
import { loadStores } from '../../../includes/stores/persistence.js';
import { setWidgetPin } from '../../../includes/stores/userStore.js';
import { createFakeServices } from '../../fakes/services.js';
import { ALEXANDERPLATZ, getInstant } from '../../fixtures/vbb.js';
import { refreshBoard, reloadStores, runToCompletion } from '../../support/headless.js';
import { getUserData, listBusiestStopIds, pinStops } from '../../support/stores.js';

const STOP_IDS = listBusiestStopIds(6);
let services;

beforeEach(() => {
    services = createFakeServices();
    return loadStores(services);
});

test('writes the timeline once for a refresh of several stops', async () => {
    pinStops(STOP_IDS);

    await runToCompletion(refreshStops(services, STOP_IDS));

    expect(services.widgets.writeCount).toBe(1);
});

test('does not write the timeline again after a failed refresh', async () => {
    pinStops([ALEXANDERPLATZ]);
    await refreshBoard(services);
    services.departuresSource.failure = 'offline';

    await refreshBoard(services);

    expect(services.widgets.writeCount).toBe(1);
});

test("offers the pins in the system's widget editor", async () => {
    pinStops([ALEXANDERPLATZ]);

    await refreshBoard(services);

    expect(services.widgets.stopOptions).toEqual([
        { name: 'As in Widget Setup', value: 'default' },
        { name: 'S+U Alexanderplatz', value: ALEXANDERPLATZ },
    ]);
});

test('requests timetables for the first three pins and the stops in Widget Setup', async () => {
    pinStops(STOP_IDS);
    setWidgetPin('small', getUserData().pins[5].id);

    await runToCompletion(refreshStops(services, STOP_IDS));

    expect(services.departuresSource.timetableRequests).toEqual(
        [0, 1, 2, 5].map((index) => STOP_IDS[index]),
    );
});

test.each([
    ['18:00', 1],
    ['18:01', 2],
])(
    'after a relaunch at %s, has requested the timetable %i time(s)',
    async (clockTime, expectedCount) => {
        pinStops([ALEXANDERPLATZ]);
        await refreshBoard(services);
        jest.setSystemTime(getInstant(clockTime));

        await reloadStores(services);
        await refreshBoard(services);

        expect(services.departuresSource.timetableRequests).toHaveLength(expectedCount);
    },
);

test('starts the timetable where the board ends', async () => {
    pinStops([ALEXANDERPLATZ]);
    const getDepartures = jest.spyOn(services.departuresSource, 'getDepartures');

    await refreshBoard(services);

    expect(getDepartures).toHaveBeenLastCalledWith(ALEXANDERPLATZ, getInstant('13:30'), 1439, {
        maxRowCount: 1000,
    });
});

test.each([
    ['offline', 2],
    ['quotaExceeded', 1],
])(
    '20 minutes after the failure %s, has requested the timetable %i time(s)',
    async (failure, expectedCount) => {
        pinStops([ALEXANDERPLATZ]);
        services.departuresSource.timetableFailure = failure;
        await refreshBoard(services);
        jest.setSystemTime(getInstant('12:20'));

        await refreshBoard(services);

        expect(services.departuresSource.timetableRequests).toHaveLength(expectedCount);
    },
);
