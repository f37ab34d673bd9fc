import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services.js';
import { buildRow, buildTripStop } from '../fixtures/vbb.js';
import {
    advanceTime,
    launchApp,
    listHeadings,
    listRowLabels,
    openDeparture,
    pressControl,
    relaunchApp,
    setAppState,
} from '../support/app.js';

let services;
let source;

async function openSheet(fields) {
    await launchApp({ services, rows: [buildRow(fields)] });
    await openDeparture();
}

beforeEach(() => {
    services = createFakeServices();
    source = services.departuresSource;
});

test('shows the scheduled and expected time, the delay, the platform and the age', async () => {
    source.feedAgeMs = 20_000;

    await openSheet({ rtTime: '12:09', track: '2' });

    expect(screen.getAllByLabelText(/^(Scheduled, 12:05|Expected, 12:09)$/)).toHaveLength(2);
    expect(screen.getAllByText(/^(4 minutes late|Platform 2|Live · 20 s ago)$/)).toHaveLength(3);
});

test.each([
    [{ mainMastExtId: '900100026' }, 'from S+U Alexanderplatz/Gontardstr.'],
    [{ partCancelled: true }, 'Part of this trip is cancelled. Check that it reaches your stop.'],
    [{ Messages: { Message: [{ text: 'Aufzug defekt' }] } }, 'Aufzug defekt'],
])('explains a row with %j', async (fields, expectedText) => {
    await openSheet(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('keeps updating while it is open', async () => {
    await openSheet();
    source.rows = [buildRow({ rtTime: '12:09' })];

    await advanceTime(30_000);

    expect(screen.getByText('4 minutes late')).toBeOnTheScreen();
});

test('says that the time has passed once the row has left the board', async () => {
    await openSheet({ time: '12:00' });
    source.rows = [];

    await advanceTime(60_000);

    expect(screen.getByText('This departure time has passed')).toBeOnTheScreen();
    expect(screen.queryByText('Follow live')).toBeNull();
});

describe('expected arrivals', () => {
    test('list the later stops with their time, delay and skipped state', async () => {
        source.tripStops = [
            buildTripStop('Stop A', '12:03'),
            buildTripStop('S+U Alexanderplatz', '12:05'),
            buildTripStop('Stop B', '12:07', { cancelled: true }),
            buildTripStop('Stop C', '12:09', { rtArrTime: '12:11' }),
        ];

        await openSheet();

        expect(
            screen
                .getAllByLabelText(/^Stop \w,/)
                .map(({ props }) => props.accessibilityLabel ?? props['aria-label']),
        ).toEqual(['Stop B, 12:07, Does not stop here', 'Stop C, 12:11, 2 minutes late']);
    });

    test('are requested on opening and then once a minute', async () => {
        await openSheet();
        source.rows = [buildRow({ ref: 'new-id' })];

        await advanceTime(59_000);
        await advanceTime(59_000);

        expect(source.tripRequests).toEqual(['U8|12:05:00', 'new-id']);
    });

    test('are not live once the departure has a newer delay', async () => {
        await openSheet();
        source.rows = [buildRow({ rtTime: '12:09' })];

        await advanceTime(30_000);

        expect(screen.getByLabelText('Wittenau, 12:25, on time, not live')).toBeOnTheScreen();
    });

    test('name a failure and load on retry', async () => {
        source.tripFailure = 'serverError';
        await openSheet();
        expect(screen.getByText('VBB can’t be reached.')).toBeOnTheScreen();
        source.tripFailure = null;

        await pressControl('Try again');

        expect(screen.getByLabelText('Wittenau, 12:25, on time')).toBeOnTheScreen();
    });

    test('stop at an exceeded quota, while the board keeps polling', async () => {
        source.tripFailure = 'quotaExceeded';
        await openSheet();

        await advanceTime(61_000);

        expect([source.tripRequests.length, source.boardRequests.length]).toEqual([1, 3]);
    });
});

describe('following', () => {
    test('is not reversed by the second tap of a double tap', async () => {
        await openSheet();

        await fireEvent.press(screen.getByText('Follow live'));
        await advanceTime(200);
        await pressControl('Stop following');

        expect(services.liveActivities.running).toHaveLength(1);
    });

    test('lists the departure at the top of Stops and marks its row', async () => {
        await openSheet();

        await pressControl('Follow live');
        await relaunchApp(services);

        expect(listHeadings()).toEqual(['Following', 'S+U Alexanderplatz']);
        expect(listRowLabels().at(-1)).toBe('U8 to Wittenau, 4 minutes, on time, Following');
    });

    test('ends with the stop button on Stops', async () => {
        await openSheet();
        await pressControl('Follow live');
        await relaunchApp(services);

        await pressControl('Stop following, U8 to Wittenau');

        expect(services.liveActivities.running).toEqual([]);
    });

    test('links to the system settings if Live Activities are off', async () => {
        services.liveActivities.isEnabled = false;
        await openSheet();

        await pressControl('Follow live');
        await pressControl('Open iOS Settings');

        expect(screen.getByRole('alert')).toHaveTextContent(/^The Live Activity couldn’t start/);
        expect(services.device.settingsOpenCount).toBe(1);
    });

    test('explains a denied permission until it is granted', async () => {
        services.notifications.permission = 'denied';
        await openSheet();
        await pressControl('Follow live');
        expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are off/);

        await setAppState('background');
        services.notifications.permission = 'granted';
        await setAppState('active');

        expect(screen.queryByRole('alert')).toBeNull();
    });
});
