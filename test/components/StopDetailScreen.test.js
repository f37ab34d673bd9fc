import { screen } from '@testing-library/react-native';

import { buildRow, buildRows } from '../fixtures/vbb.js';
import {
    launchApp,
    listHeadings,
    listRowLabels,
    pressControl,
    pullToRefresh,
    relaunchApp,
    searchFor,
} from '../support/app.js';
import { getUserData } from '../support/stores.js';

const ROWS = [
    buildRow({ track: '1' }),
    buildRow({ time: '12:06', direction: 'Hermannstr.', directionFlag: '2', track: '2' }),
    buildRow({ line: 'M4', cls: '4', time: '12:03', direction: 'Falkenberg' }),
];

async function openBoard(rows = ROWS) {
    const services = await launchApp({ rows });
    await pressControl(/^S\+U Alexanderplatz/);
    return services;
}

async function toggleFilter(name) {
    await pressControl(/^Filter/);
    await pressControl(name, 'checkbox');
    await pressControl('Done');
}

function listTrips() {
    return listRowLabels().map((label) => label.split(',')[0]);
}

test('groups departures by platform or direction, soonest first', async () => {
    await openBoard();

    expect(listHeadings()).toEqual([
        'S+U Alexanderplatz',
        'Tram · Towards Falkenberg',
        'U-Bahn · Platform 1',
        'U-Bahn · Platform 2',
    ]);
});

test('shows at most 20 departures', async () => {
    await openBoard(buildRows(25));

    expect(listTrips()).toHaveLength(20);
});

test('narrows the board to a mode chip', async () => {
    await openBoard();

    await pressControl('Tram', 'checkbox');

    expect(listTrips()).toEqual(['M4 to Falkenberg']);
});

test('shows a repeated notice once', async () => {
    await openBoard(buildRows(3, { Messages: { Message: [{ text: 'Aufzug defekt' }] } }));

    expect(screen.getAllByText('Aufzug defekt')).toHaveLength(1);
});

test('applies an excluded direction to the card after a relaunch', async () => {
    const services = await openBoard();

    await toggleFilter('Towards Hermannstr.');
    await relaunchApp(services);

    expect(listTrips()).toEqual(['M4 to Falkenberg', 'U8 to Wittenau']);
});

test('lists an excluded line that is not running', async () => {
    const { departuresSource } = await openBoard();
    await toggleFilter('Tram M4');
    departuresSource.rows = [buildRow()];
    await pullToRefresh();

    await pressControl('Filter (1)');

    expect(screen.getByRole('checkbox', { name: 'Tram M4, Not running now' })).not.toBeChecked();
});

test('offers to clear filters that hide every departure', async () => {
    await openBoard([buildRow()]);
    await toggleFilter('U-Bahn U8');
    expect(screen.getByText('Your filters hide all departures')).toBeOnTheScreen();

    await pressControl('Clear filters');

    expect(listTrips()).toEqual(['U8 to Wittenau']);
});

test('unpins the stop', async () => {
    await openBoard();

    await pressControl('Unpin');

    expect(getUserData().pins).toEqual([]);
});

test('pins a previewed stop with the filters set before', async () => {
    await launchApp({ stopIds: [], rows: ROWS });
    await searchFor('ostkreuz');
    await pressControl(/^S Ostkreuz/);
    await toggleFilter('Tram M4');

    await pressControl('Pin');

    expect(getUserData().pins).toMatchObject([
        { stopName: 'S Ostkreuz', excludedRouteIds: ['tram:M4'] },
    ]);
});
