import { NO_FILTERS, toggleDirection, toggleRoute } from '../../../includes/departures/filters.js';
import {
    getEmptyReason,
    groupDepartures,
    selectDepartures,
} from '../../../includes/departures/selection.js';
import { buildBoard, buildRow, buildRows, getInstant, NOW_MS } from '../../fixtures/vbb.js';

function selectRows(rows, options, nowMs = NOW_MS) {
    return selectDepartures(buildBoard(rows, nowMs), { limit: 3, ...options }, nowMs);
}

function listLines(departures) {
    return departures.map(({ shortName }) => shortName);
}

test('orders rows by display time across midnight', () => {
    const rows = [
        buildRow({ line: 'U1', time: '23:55', rtTime: '00:05' }),
        buildRow({ line: 'U2', date: '2027-01-08', time: '00:01' }),
    ];

    expect(listLines(selectRows(rows, {}, getInstant('23:50')))).toEqual(['U2', 'U1']);
});

test('lists only the next 90 minutes', () => {
    const rows = [
        buildRow({ line: 'U1', time: '11:59' }),
        buildRow({ line: 'U2', time: '13:30' }),
        buildRow({ line: 'U3', time: '13:31' }),
    ];

    expect(listLines(selectRows(rows))).toEqual(['U2']);
});

test('shows planned times and cancellations once the feed is older than 30 minutes', () => {
    const board = buildBoard([
        buildRow({ time: '12:40', rtTime: '12:50' }),
        buildRow({ time: '12:45', cancelled: true }),
    ]);

    expect(selectDepartures(board, { limit: 3 }, getInstant('12:31'))).toMatchObject([
        { status: 'scheduled', predictedTime: null, delaySec: null },
        { status: 'cancelled' },
    ]);
});

test.each([
    ['an excluded line', { filters: toggleRoute(NO_FILTERS, 'ubahn:U8') }],
    ['a mode chip', { modes: ['tram'] }],
])('applies %s before the row limit', (_, options) => {
    const rows = [...buildRows(5), buildRow({ line: 'M4', cls: '4', time: '12:30' })];

    expect(listLines(selectRows(rows, options))).toEqual(['M4']);
});

test.each(['bus', 'sbahn'])('shows an S-Bahn replacement bus under the %s chip', (mode) => {
    expect(listLines(selectRows([buildRow({ line: 'S1', cls: '8' })], { modes: [mode] }))).toEqual([
        'S1',
    ]);
});

describe('a direction with two termini', () => {
    const rows = [
        buildRow({ time: '12:05', direction: 'Wittenau' }),
        buildRow({ time: '12:06', direction: 'Hermannstr.', directionFlag: '2' }),
        buildRow({ time: '12:07', direction: 'Osloer Str.' }),
    ];

    test('is excluded as one', () => {
        const filters = toggleDirection(NO_FILTERS, { routeId: 'ubahn:U8', direction: '1' });

        expect(selectRows(rows, { filters })).toMatchObject([{ headsign: 'Hermannstr.' }]);
    });

    test('is one group', () => {
        expect(groupDepartures(selectRows(rows))).toMatchObject([
            [{ headsign: 'Wittenau' }, { headsign: 'Osloer Str.' }],
            [{ headsign: 'Hermannstr.' }],
        ]);
    });
});

test('groups by platform, with the soonest group first', () => {
    const rows = [
        buildRow({ line: 'U1', track: '2' }),
        buildRow({ line: 'U2', track: '1', time: '12:06' }),
        buildRow({ line: 'U3', track: '2', time: '12:07' }),
    ];

    expect(groupDepartures(selectRows(rows)).map(listLines)).toEqual([['U1', 'U3'], ['U2']]);
});

test.each([
    ['12:01', 'noService'],
    ['12:10', 'outdated'],
])('at %s, explains an empty board from 12:00 as %s', (clockTime, expectedReason) => {
    expect(getEmptyReason(buildBoard([]), getInstant(clockTime))).toBe(expectedReason);
});
