import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as selection from '../../includes/departures/selection.js';
import { refreshStops } from '../../includes/departures/refreshStops.js';
import { isSearchIndexBuilt } from '../../includes/stops/searchIndex.js';
import { pinStop, setStopFilters } from '../../includes/stores/pinActions.js';
import { setWidgetPin } from '../../includes/stores/userStore.js';
import { createVbbSource } from '../../includes/vbb/source.js';
import { createFakeServices } from '../fakes/services.js';
import { ALEXANDERPLATZ, buildRow, buildRows, KOTTBUSSER_TOR, OSTKREUZ } from '../fixtures/vbb.js';
import {
    advanceTime,
    getRefreshableList,
    launchApp,
    listHeadings,
    listRowLabels,
    pressControl,
    pullToRefresh,
    relaunchApp,
    runCardAction,
    setAppState,
} from '../support/app.js';
import { getUserData } from '../support/stores.js';

const STOP_IDS = [ALEXANDERPLATZ, OSTKREUZ, KOTTBUSSER_TOR];

test('shows three departures on a card', async () => {
    await launchApp({ rows: buildRows(5) });

    expect(listRowLabels()).toHaveLength(3);
});

test('says so when nothing departs', async () => {
    await launchApp({ rows: [] });

    expect(screen.getByText('No departures in the next 90 minutes')).toBeOnTheScreen();
});

test('launches with cached departures, before any response and without the search index', async () => {
    const services = await launchApp();
    services.departuresSource.failure = 'noResponse';

    await relaunchApp(services);

    expect(listRowLabels()).toEqual(['U8 to Wittenau, 4 minutes, on time']);
    expect(isSearchIndexBuilt()).toBe(false);
});

test('shows current minutes on resuming after 20 minutes, before any response', async () => {
    const { departuresSource } = await launchApp({
        rows: [buildRow(), buildRow({ time: '12:30' })],
    });
    departuresSource.failure = 'noResponse';
    await setAppState('background');
    await advanceTime(20 * 60_000);

    await setAppState('active');

    expect(listRowLabels()).toEqual(['U8 to Wittenau, 9 minutes, on time, not live']);
});

test('polls only in the foreground', async () => {
    const { departuresSource } = await launchApp();

    await setAppState('background');
    await advanceTime(120_000);
    expect(departuresSource.boardRequests).toHaveLength(1);

    await setAppState('active');
    expect(departuresSource.boardRequests).toHaveLength(2);
});

test('polls the cards that the list reports as visible', async () => {
    const { departuresSource } = await launchApp({ stopIds: STOP_IDS });

    await fireEvent(getRefreshableList(), 'viewableItemsChanged', {
        viewableItems: [{ index: 1 }],
    });
    await advanceTime(31_000);

    expect(departuresSource.boardRequests.slice(3)).toEqual([OSTKREUZ]);
});

test("renders no other card for one stop's refresh", async () => {
    const services = await launchApp({ stopIds: STOP_IDS });
    const selectDepartures = jest.spyOn(selection, 'selectDepartures');

    await act(async () => {
        refreshStops(services, [OSTKREUZ]);
        await jest.advanceTimersByTimeAsync(100);
    });

    expect(new Set(selectDepartures.mock.calls.map(([board]) => board.stopId))).toEqual(
        new Set([OSTKREUZ]),
    );
});

test.each([
    ['serverError', ['Offline – updated 12:00']],
    ['accessDenied', ['VBB rejected this app’s access ID.']],
    ['quotaExceeded', ['VBB’s request quota is used up. Try again later.']],
    ['wrongBaseUrl', ['This app has the wrong address for VBB’s data.']],
    ['unknownStop', ['VBB no longer knows this stop.']],
    ['malformed', []],
])('after %s, keeps the rows and shows the banners %j', async (failure, expectedTexts) => {
    const { departuresSource } = await launchApp();
    departuresSource.failure = failure;

    await pullToRefresh();

    expect(screen.queryAllByRole('alert').map(({ children }) => children[0])).toEqual(
        expectedTexts,
    );
    expect(listRowLabels()).toHaveLength(1);
});

test('shows the age of only the card whose refresh failed', async () => {
    const { departuresSource } = await launchApp({ stopIds: STOP_IDS });
    departuresSource.failuresByStopId[OSTKREUZ] = 'serverError';

    await pullToRefresh();

    expect(screen.getByRole('button', { name: /updated 12:00/ })).toHaveTextContent(/^S Ostkreuz/);
});

test('offers a retry when a first load fails, and removes the banner on success', async () => {
    const services = createFakeServices();
    services.departuresSource.failure = 'offline';
    await launchApp({ services });
    services.departuresSource.failure = null;

    await pressControl('Try again');

    expect(listRowLabels()).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
});

test('states that a build without feed settings is not configured', async () => {
    await launchApp({
        services: { ...createFakeServices(), departuresSource: createVbbSource({}) },
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/^This app is not configured/);
});

test.each([
    ['moveUp', ['S Ostkreuz', 'S+U Alexanderplatz', 'U Kottbusser Tor']],
    ['moveDown', ['S+U Alexanderplatz', 'U Kottbusser Tor', 'S Ostkreuz']],
    ['delete', ['S+U Alexanderplatz', 'U Kottbusser Tor']],
])('has the accessibility action %s', async (actionName, expectedHeadings) => {
    await launchApp({ stopIds: STOP_IDS });

    await runCardAction(/^S Ostkreuz/, actionName);

    expect(listHeadings()).toEqual(expectedHeadings);
});

test('undo restores the position, the filters and the widget choice', async () => {
    const { widgets } = await launchApp({ stopIds: STOP_IDS });
    await act(() => {
        setStopFilters(OSTKREUZ, { excludedRouteIds: ['ubahn:U2'] });
        setWidgetPin('small', getUserData().pins[1].id);
    });
    await runCardAction(/^S Ostkreuz/, 'delete');

    await pressControl('Undo');

    expect(getUserData().pins[1]).toMatchObject({
        stopId: OSTKREUZ,
        position: 1,
        excludedRouteIds: ['ubahn:U2'],
    });
    expect(widgets.timeline[0].props.stopIdsByFamily.systemSmall).toBe(OSTKREUZ);
});

test('announces the undo toast and keeps it for a minute under VoiceOver', async () => {
    await launchApp();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

    await runCardAction(/^S\+U Alexanderplatz/, 'delete');
    await advanceTime(55_000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'S+U Alexanderplatz removed. Undo',
    );
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('keeps a pin that the catalogue lacks until the user deletes it', async () => {
    const services = await launchApp({ stopIds: [] });
    await act(() => pinStop({ id: 'de:11000:900999999', name: 'Alter Halt' }, 'pin-1'));
    await relaunchApp(services);
    expect(listHeadings()).toEqual(['Alter Halt']);
    expect(screen.getByText('This stop is no longer in the stop list.')).toBeOnTheScreen();

    await pressControl('Delete');

    expect(listHeadings()).toEqual(['No stops yet']);
});
