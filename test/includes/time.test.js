import { assert, integer, property } from 'fast-check';

import {
    formatBerlinDate,
    formatClockTime,
    getNextBerlinHour,
    parseWallTime,
    resolveWallTime,
} from '../../includes/time.js';

const BERLIN_FORMAT = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
    dateStyle: 'short',
    timeStyle: 'short',
});
const instants = integer({ min: Date.UTC(2024, 0) / 60_000, max: Date.UTC(2038, 0) / 60_000 }).map(
    (epochMinute) => epochMinute * 60_000,
);

function formatDateTime(instantMs) {
    return `${formatBerlinDate(instantMs)} ${formatClockTime(instantMs)}`;
}

test('runs in the device time zone of its Jest project', () => {
    const expectedOffsets = { UTC: 0, 'America/Los_Angeles': 480, 'Asia/Kolkata': -330 };

    expect(new Date().getTimezoneOffset()).toBe(expectedOffsets[process.env.TZ]);
});

test('formats any instant from 2024 to 2037 as Intl does', () => {
    assert(
        property(instants, (instantMs) => {
            expect(formatDateTime(instantMs)).toBe(BERLIN_FORMAT.format(instantMs));
        }),
    );
});

test('formats the minutes around each possible transition as Intl does', () => {
    const candidates = Array.from({ length: 14 }, (_, index) => 2024 + index).flatMap((year) =>
        [25, 26, 27, 28, 29, 30, 31].flatMap((day) =>
            [2, 9].flatMap((month) => [
                Date.UTC(year, month, day, 0, 59),
                Date.UTC(year, month, day, 1),
            ]),
        ),
    );

    expect(candidates.map(formatDateTime)).toEqual(
        candidates.map((instantMs) => BERLIN_FORMAT.format(instantMs)),
    );
});

test("converts Intl's wall time back to the same instant", () => {
    assert(
        property(instants, (instantMs) => {
            const wallMs = parseWallTime(...BERLIN_FORMAT.format(instantMs).split(' '));

            expect(resolveWallTime(wallMs, instantMs)).toBe(instantMs);
        }),
    );
});

test.each([
    ['2027-02-30', '12:00'],
    ['07.01.2027', '12:00'],
    ['2027-01-07', '12:60'],
    ['2027-01-07', ''],
    [undefined, '12:00'],
])('rejects the date %p with the time %p', (date, time) => {
    expect(parseWallTime(date, time)).toBeNull();
});

test('finds the next Berlin hour across the March transition', () => {
    expect(getNextBerlinHour(10, Date.parse('2027-03-27T12:00Z'))).toBe(
        Date.parse('2027-03-28T08:00Z'),
    );
});
