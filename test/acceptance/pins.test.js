import { fireEvent, screen } from '@testing-library/react-native';

import { ALEXANDERPLATZ, KOTTBUSSER_TOR, OSTKREUZ } from '../fixtures/vbb.js';
import {
    getRefreshableList,
    launchApp,
    listHeadings,
    listRowLabels,
    pressControl,
    relaunchApp,
    searchFor,
} from '../support/app.js';
import { getUserData, listBusiestStopIds } from '../support/stores.js';

test('1. the first launch shows the empty state and asks for no permission', async () => {
    const { notifications } = await launchApp({ stopIds: [] });

    expect(screen.getByText('No stops yet')).toBeOnTheScreen();
    expect(notifications.promptCount).toBe(0);
});

test('2. pinning the first search result shows one card with departures', async () => {
    await launchApp({ stopIds: [] });

    await searchFor('alexanderplatz');
    await pressControl(/^Pin /);

    expect(listHeadings()).toEqual(['S+U Alexanderplatz']);
    expect(listRowLabels()).toEqual(['U8 to Wittenau, 4 minutes, on time']);
});

test('3. pinning a stop again shows "Already pinned"', async () => {
    await launchApp();

    await searchFor('alexanderplatz');
    await pressControl(/^Pin /);

    expect(screen.getByText('Already pinned')).toBeOnTheScreen();
    expect(getUserData().pins).toHaveLength(1);
});

test('4. a 21st pin is refused with a message', async () => {
    await launchApp({ stopIds: listBusiestStopIds(20) });

    await searchFor('ribbeck');
    await pressControl(/^Pin /);

    expect(screen.getByText('You can pin up to 20 stops. Remove one first.')).toBeOnTheScreen();
    expect(getUserData().pins).toHaveLength(20);
});

test('5. the order after a drag persists across a relaunch', async () => {
    const services = await launchApp({ stopIds: [ALEXANDERPLATZ, KOTTBUSSER_TOR, OSTKREUZ] });

    await fireEvent(getRefreshableList(), 'reorder', { from: 2, to: 0 });
    await relaunchApp(services);

    expect(listHeadings()).toEqual(['S Ostkreuz', 'S+U Alexanderplatz', 'U Kottbusser Tor']);
});
