import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { createFakeServices } from '../fakes/services.js';
import { buildRow } from '../fixtures/vbb.js';
import { advanceTime, launchApp, listRowLabels, setFontScale } from '../support/app.js';

test.each([
    ['on time', {}, '4 minutes, on time'],
    ['planned', { rtTime: undefined }, '4 minutes, planned'],
    ['+2 min', { time: '12:03', rtTime: '12:05' }, '4 minutes, 2 minutes late'],
    ['1 min early', { rtTime: '12:04' }, '3 minutes, 1 minute early'],
    ['Cancelled', { cancelled: true }, '12:05, Cancelled'],
    ['Does not stop here', { cancelled: true, partCancelled: true }, '12:05, Does not stop here'],
    [
        'Changed to Platform 2',
        { track: '1', rtTrack: '2' },
        '4 minutes, on time, Changed to Platform 2',
    ],
    ['Replacement bus', { cls: '8' }, '4 minutes, on time, Replacement bus'],
    [
        'Notice',
        { Messages: { Message: [{ text: 'Aufzug defekt' }] } },
        '4 minutes, on time, Notice',
    ],
    ['from Gontardstr.', { mainMastExtId: '900100026' }, '4 minutes, on time, from Gontardstr.'],
])('shows and speaks the state "%s"', async (expectedText, fields, expectedLabel) => {
    await launchApp({ rows: [buildRow(fields)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listRowLabels()).toEqual([`U8 to Wittenau, ${expectedLabel}`]);
});

test.each([
    ['⟳', 'clockwise'],
    ['⟲', 'anticlockwise'],
])('speaks %s as %s', async (symbol, expectedWord) => {
    await launchApp({
        rows: [buildRow({ line: 'S41', cls: '1', direction: `Ringbahn ${symbol}` })],
    });

    expect(listRowLabels()).toEqual([`S41 to Ringbahn ${expectedWord}, 4 minutes, on time`]);
});

test.each([
    [4, '6 minutes, 2 minutes late, not live', 'updated 11:56'],
    [31, '4 minutes, planned', 'Planned times · updated 11:29'],
])(
    'marks a new response whose realtime data is %i minutes old',
    async (ageMin, expectedLabel, expectedTag) => {
        const services = createFakeServices();
        services.departuresSource.feedAgeMs = ageMin * 60_000;

        await launchApp({ services, rows: [buildRow({ rtTime: '12:07' })] });

        expect(listRowLabels()).toEqual([`U8 to Wittenau, ${expectedLabel}`]);
        expect(screen.getByText(expectedTag)).toBeOnTheScreen();
    },
);

test('advances the minutes without a response', async () => {
    const { departuresSource } = await launchApp();
    departuresSource.failure = 'noResponse';

    await advanceTime(50_000);

    expect(listRowLabels()).toEqual(['U8 to Wittenau, 3 minutes, on time']);
});

test.each([
    [false, 1],
    [true, 0],
])(
    'with Reduce Motion %p, a changed time starts %i animation(s)',
    async (isEnabled, expectedCount) => {
        await launchApp();
        AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isEnabled);
        const timing = jest.spyOn(Animated, 'timing');

        await advanceTime(50_000);

        expect(timing).toHaveBeenCalledTimes(expectedCount);
    },
);

test('does not truncate the destination at the largest text size', async () => {
    setFontScale(3.57);

    await launchApp();

    expect(screen.getByText('Wittenau')).not.toHaveProp('numberOfLines');
});
