import { armAlert } from '../../../includes/alerts/actions.js';
import { startPolling } from '../../../includes/departures/polling.js';
import { resumeAndRefresh } from '../../../includes/departures/refreshStops.js';
import { usePollingStore } from '../../../includes/stores/pollingStore.js';
import { updateSettings } from '../../../includes/stores/userStore.js';
import { createFakeServices } from '../../fakes/services.js';
import { ALEXANDERPLATZ, KOTTBUSSER_TOR, OSTKREUZ } from '../../fixtures/vbb.js';
import { getSnapshot, runToCompletion } from '../../support/headless.js';
import { listBusiestStopIds, pinStops } from '../../support/stores.js';

let services;
let source;
let stopPolling;

async function startWithPins(stopIds, visibleStopIds = stopIds) {
    pinStops(stopIds);
    usePollingStore.setState({ visibleStopIds });
    stopPolling = startPolling(services);
    await jest.advanceTimersByTimeAsync(100);
}

function advanceSeconds(seconds) {
    return jest.advanceTimersByTimeAsync(seconds * 1000);
}

function countRequests(stopId) {
    return source.boardRequests.filter((requestedId) => requestedId === stopId).length;
}

beforeEach(() => {
    services = createFakeServices();
    source = services.departuresSource;
});

afterEach(() => stopPolling());

test('makes 32 board and 3 timetable requests in 2 minutes for 20 pins with 3 visible', async () => {
    await startWithPins(listBusiestStopIds(20), listBusiestStopIds(3));

    await advanceSeconds(120);

    expect([source.boardRequests.length, source.timetableRequests.length]).toEqual([32, 3]);
});

test('requests visible stops first', async () => {
    await startWithPins([ALEXANDERPLATZ, OSTKREUZ], [OSTKREUZ]);

    expect(source.boardRequests).toEqual([OSTKREUZ, ALEXANDERPLATZ]);
});

test('applies a changed interval at once', async () => {
    await startWithPins([OSTKREUZ]);

    updateSettings({ refreshSec: 60 });
    await advanceSeconds(120);

    expect(countRequests(OSTKREUZ)).toBe(3);
});

test.each([
    [899, 1],
    [900, 2],
])('after %i s, has requested an off-screen pin %i time(s)', async (seconds, expectedCount) => {
    await startWithPins([OSTKREUZ], []);

    await advanceSeconds(seconds);

    expect(countRequests(OSTKREUZ)).toBe(expectedCount);
});

test('requests a pin when it scrolls into view', async () => {
    await startWithPins([OSTKREUZ], []);
    await advanceSeconds(45);

    usePollingStore.setState({ visibleStopIds: [OSTKREUZ] });

    expect(countRequests(OSTKREUZ)).toBe(2);
});

test('polls an off-screen stop that has an alert', async () => {
    await startWithPins([ALEXANDERPLATZ], []);
    await armAlert(services, getSnapshot());

    await advanceSeconds(60);

    expect(countRequests(ALEXANDERPLATZ)).toBe(3);
});

test('retries after 15, 30, 60, 120 and 120 s', async () => {
    source.failure = 'serverError';
    const getDepartures = jest.spyOn(source, 'getDepartures');
    await startWithPins([OSTKREUZ, ALEXANDERPLATZ]);

    await advanceSeconds(350);

    const times = getDepartures.mock.calls
        .filter(([stopId]) => stopId === OSTKREUZ)
        .map(([, fromMs]) => fromMs);
    expect(
        times.slice(1).map((timeMs, index) => Math.round((timeMs - times[index]) / 1000)),
    ).toEqual([15, 30, 60, 120, 120]);
});

test('adds a stop that fails later to the running backoff', async () => {
    source.failure = 'offline';
    await startWithPins([OSTKREUZ]);
    await advanceSeconds(50);

    usePollingStore.setState({ visibleStopIds: [OSTKREUZ, KOTTBUSSER_TOR] });
    await advanceSeconds(55);

    expect(countRequests(KOTTBUSSER_TOR)).toBe(2);
});

test('starts the backoff at 15 s again after a success', async () => {
    source.failure = 'offline';
    await startWithPins([OSTKREUZ]);
    source.failure = null;
    await advanceSeconds(15);

    source.failure = 'offline';
    await advanceSeconds(45);

    expect(countRequests(OSTKREUZ)).toBe(4);
});

test('keeps polling the other stops while one fails', async () => {
    source.failuresByStopId[OSTKREUZ] = 'serverError';
    await startWithPins([OSTKREUZ, ALEXANDERPLATZ]);

    await advanceSeconds(240);

    expect([OSTKREUZ, ALEXANDERPLATZ].map(countRequests)).toEqual([5, 9]);
});

test('refreshes at once when the network returns', async () => {
    await startWithPins([OSTKREUZ]);

    services.device.emitConnectivity(false);
    services.device.emitConnectivity(true);

    expect(countRequests(OSTKREUZ)).toBe(2);
});

test('pauses only the stop that VBB does not know', async () => {
    source.failuresByStopId[OSTKREUZ] = 'unknownStop';
    await startWithPins([OSTKREUZ, ALEXANDERPLATZ]);

    await advanceSeconds(60);

    expect([OSTKREUZ, ALEXANDERPLATZ].map(countRequests)).toEqual([1, 3]);
});

test.each(['accessDenied', 'quotaExceeded', 'wrongBaseUrl'])(
    'pauses all polling after %s',
    async (failure) => {
        source.failuresByStopId[OSTKREUZ] = failure;
        await startWithPins([OSTKREUZ, ALEXANDERPLATZ]);

        await advanceSeconds(120);

        expect(source.boardRequests).toHaveLength(2);
    },
);

test('resumes paused polling after a pull', async () => {
    source.failure = 'quotaExceeded';
    await startWithPins([OSTKREUZ]);
    source.failure = null;

    await runToCompletion(resumeAndRefresh(services, [OSTKREUZ]));
    await advanceSeconds(31);

    expect(countRequests(OSTKREUZ)).toBe(3);
});

test('refreshes a failed off-screen pin when the network returns', async () => {
    source.failure = 'offline';
    await startWithPins([OSTKREUZ], []);

    services.device.emitConnectivity(false);
    services.device.emitConnectivity(true);

    expect(countRequests(OSTKREUZ)).toBe(2);
});

test('starts the backoff while another request of the refresh is pending', async () => {
    source.failuresByStopId = { [OSTKREUZ]: 'serverError', [ALEXANDERPLATZ]: 'noResponse' };
    await startWithPins([OSTKREUZ, ALEXANDERPLATZ]);

    await advanceSeconds(9);

    expect(countRequests(OSTKREUZ)).toBe(1);
});
