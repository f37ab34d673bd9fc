import { screen } from '@testing-library/react-native';

import { ALEXANDERPLATZ } from '../fixtures/vbb.js';
import {
    launchApp,
    listRowLabels,
    openMenuItem,
    pressControl,
    pullToRefresh,
    swipeBack,
} from '../support/app.js';

test('applies the clock time mode to rows and widgets at once', async () => {
    const { widgets } = await launchApp();
    await openMenuItem('Settings');

    await pressControl('Clock time', 'radio');
    await swipeBack();

    expect(listRowLabels()).toEqual(['U8 to Wittenau, 12:05, on time']);
    expect(widgets.timeline[0].props.stops[ALEXANDERPLATZ].rows[0]).toContain('12:05');
});

test('shows the last feed time and the last feed error', async () => {
    const { departuresSource } = await launchApp();
    departuresSource.failure = 'malformed';
    await pullToRefresh();

    await openMenuItem('Settings');

    expect(screen.getByLabelText('Last feed time, 12:00')).toBeOnTheScreen();
    expect(
        screen.getByLabelText('Last feed error, 12:00 · VBB sent data that can’t be read.'),
    ).toBeOnTheScreen();
});
