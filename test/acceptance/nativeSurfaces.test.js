import { screen } from '@testing-library/react-native';

import { renderLayout } from '../../dev/widgetRuntime.js';
import { buildRow, buildRows } from '../fixtures/vbb.js';
import {
    advanceTime,
    launchApp,
    openDeparture,
    openMenuItem,
    pressControl,
    runCardAction,
    swipeBack,
} from '../support/app.js';
import { listVisibleTexts } from '../support/layoutTree.js';

test('7. a delay that rises from 60 s to 300 s fires exactly one notification', async () => {
    const { departuresSource, notifications } = await launchApp({
        rows: [buildRow({ rtTime: '12:06:00' })],
    });
    await openDeparture();
    await pressControl('Alert me on delay');
    await advanceTime(30_000);
    expect(notifications.shown).toHaveLength(0);

    departuresSource.rows = [buildRow({ rtTime: '12:10:00' })];
    await advanceTime(30_000);
    expect(notifications.shown).toHaveLength(1);

    await advanceTime(30_000);
    expect(notifications.shown).toHaveLength(1);
});

test('10a. "Follow live" starts a Live Activity with the line and a countdown', async () => {
    const { liveActivities } = await launchApp();

    await openDeparture();
    await pressControl('Follow live');

    const regions = renderLayout('activity', liveActivities.running[0].props, {});
    expect([regions.compactLeading, regions.compactTrailing].flatMap(listVisibleTexts)).toEqual([
        'U8',
        '<timer>',
    ]);
});

test('10b. a fourth Live Activity is refused with a message', async () => {
    const { liveActivities } = await launchApp({ rows: buildRows(4) });
    await pressControl(/^S\+U Alexanderplatz/);
    for (const minutesLeft of [4, 5, 6]) {
        await pressControl(`U8 to Wittenau, ${minutesLeft} minutes, on time`);
        await pressControl('Follow live');
        await pressControl('Done');
    }

    await pressControl('U8 to Wittenau, 7 minutes, on time');
    await pressControl('Follow live');

    expect(
        screen.getByText('You can follow up to 3 departures. Stop one first.'),
    ).toBeOnTheScreen();
    expect(liveActivities.running).toHaveLength(3);
});

test('11. a medium widget shows "Choose a stop" once its pin is deleted', async () => {
    const { widgets } = await launchApp();
    const listWidgetTexts = () =>
        listVisibleTexts(
            renderLayout('widget', widgets.timeline[0].props, { widgetFamily: 'systemMedium' }),
        );
    await openMenuItem('Widget Setup');
    await pressControl('Medium, No stop');
    await pressControl('S+U Alexanderplatz', 'radio');
    await swipeBack();
    expect(listWidgetTexts()).toContain('S+U Alexanderplatz');

    await runCardAction(/^S\+U Alexanderplatz/, 'delete');

    expect(listWidgetTexts()).toEqual(['Choose a stop']);
});
