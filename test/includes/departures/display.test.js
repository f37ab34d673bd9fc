import { getFreshness, hasDeparted } from '../../../includes/departures/display.js';
import {
    formatMainTime,
    formatStatus,
    formatUpdatedTime,
} from '../../../includes/departures/labels.js';
import { getTranslator } from '../../../includes/lang/translator.js';
import { getInstant, NOW_MS, parseRow } from '../../fixtures/vbb.js';

const translate = getTranslator('en');

test.each([
    ['12:00:10', '4 minutes'],
    ['12:04:00', '1 minute'],
    ['12:04:01', 'now'],
    ['12:06:00', 'now'],
])('at %s, shows a departure at 12:05 as "%s"', (clockTime, expectedText) => {
    const options = { nowMs: getInstant(clockTime), timeMode: 'minutes' };

    expect(formatMainTime(parseRow(), options, translate).fullText).toBe(expectedText);
});

test('shows the predicted Berlin time in clock mode', () => {
    expect(
        formatMainTime(
            parseRow({ rtTime: '12:09:00' }),
            { nowMs: NOW_MS, timeMode: 'clock' },
            translate,
        ).value,
    ).toBe('12:09');
});

test.each([
    ['12:06:00', false],
    ['12:06:01', true],
])('at %s, a departure at 12:05 has left: %p', (clockTime, expectedResult) => {
    expect(hasDeparted(parseRow(), getInstant(clockTime))).toBe(expectedResult);
});

test.each([
    [null, 'planned'],
    [0, 'on time'],
    [59, 'on time'],
    [60, '+1 min'],
    [119, '+1 min'],
    [7500, '+125 min'],
    [-30, '1 min early'],
    [-120, '2 min early'],
])('labels a delay of %p s as "%s"', (delaySec, expectedText) => {
    expect(formatStatus({ ...parseRow(), delaySec }, translate)).toBe(expectedText);
});

test.each([
    [180, 'live'],
    [181, 'stale'],
    [1800, 'stale'],
    [1801, 'expired'],
])('rates data of %i s age as %s', (ageSec, expectedFreshness) => {
    expect(getFreshness(NOW_MS - ageSec * 1000, NOW_MS)).toBe(expectedFreshness);
});

test("dates an update time that could be read as today's", () => {
    expect(formatUpdatedTime(getInstant('12:30', '2027-01-06'), NOW_MS, translate)).toBe(
        'updated 06/01 12:30',
    );
});
