import { act, screen } from '@testing-library/react-native';

import * as selection from '../includes/departures/selection.js';
import { createFakeServices } from './fakes/services.js';
import { buildRow, OSTKREUZ } from './fixtures/vbb.js';
import {
    advanceTime,
    launchApp,
    listHeadings,
    openDeparture,
    openLink,
    pressControl,
    relaunchApp,
    searchFor,
} from './support/app.js';

/** Follows the U8, relaunches on Stops, and returns the services and the activity's link. */
async function launchWithActivity() {
    const services = await launchApp();
    await openDeparture();
    await pressControl('Follow live');
    await relaunchApp(services);
    return { services, url: services.liveActivities.running[0].url };
}

test.each([
    [['pl', 'de', 'en'], 'Noch keine Haltestellen'],
    [['pl'], 'No stops yet'],
])(
    'uses the first supported of the system languages %j',
    async (languageCodes, expectedHeading) => {
        const services = createFakeServices();
        services.device.languageCodes = languageCodes;

        await launchApp({ services, stopIds: [] });

        expect(listHeadings()).toEqual([expectedHeading]);
    },
);

test("opens a widget's link to a stop", async () => {
    const services = await launchApp();

    await openLink(services, `kieztakt://stop?stopId=${OSTKREUZ}`);

    expect(listHeadings()[0]).toBe('S Ostkreuz');
});

test('opens Stops with a message for an invalid link', async () => {
    const services = await launchApp();
    await openDeparture();

    await openLink(services, 'kieztakt://stop?stopId=unknown');

    expect(listHeadings()).toEqual(['S+U Alexanderplatz']);
    expect(screen.getByText('That link doesn’t lead to a known stop')).toBeOnTheScreen();
});

test("opens and refreshes an activity's departure at once", async () => {
    const { services, url } = await launchWithActivity();
    services.departuresSource.rows = [buildRow({ rtTime: '12:07' })];

    await openLink(services, url);

    expect(screen.getByLabelText('Expected, 12:07')).toBeOnTheScreen();
});

test("opens an activity's departure from a cold start", async () => {
    const { services, url } = await launchWithActivity();
    services.device.initialUrl = url;

    await relaunchApp(services);

    expect(screen.getByLabelText('Expected, 12:05')).toBeOnTheScreen();
});

test('offers the board for a link to a departure that is no longer listed', async () => {
    const { services, url } = await launchWithActivity();
    await openLink(services, url.replace(/\d{13}/, '1700000000000'));

    await pressControl('Show next departures');

    expect(screen.getByRole('button', { name: 'Unpin' })).toBeOnTheScreen();
});

test("opens a notification's departure", async () => {
    const { services } = await launchWithActivity();
    services.departuresSource.rows = [buildRow({ rtTime: '12:10' })];
    await advanceTime(31_000);

    await act(() => services.notifications.emitTap(services.notifications.shown[0].url));

    expect(screen.getByLabelText('Expected, 12:10')).toBeOnTheScreen();
});

test('offers a retry instead of the empty state when the storage cannot be read', async () => {
    const services = await launchApp();
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await relaunchApp(services);
    expect(listHeadings()).toEqual(['Your stops couldn’t be loaded']);

    await pressControl('Try again');

    expect(listHeadings()).toEqual(['S+U Alexanderplatz']);
});

test('reports a failed save until a retry succeeds', async () => {
    const services = await launchApp();
    await searchFor('ostkreuz');
    jest.spyOn(console, 'warn').mockImplementation();
    const setItem = jest
        .spyOn(services.storage, 'setItem')
        .mockRejectedValue(new Error('Disk full'));
    await pressControl(/^Pin /);
    expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);
    setItem.mockRestore();

    await pressControl('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
});

test('offers a way back after a render error', async () => {
    await launchApp();
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(selection, 'groupDepartures').mockImplementation(() => {
        throw new Error('Render error');
    });
    await pressControl(/^S\+U Alexanderplatz/);

    await pressControl('Back to Stops');

    expect(listHeadings()).toEqual(['S+U Alexanderplatz']);
});
