import { selectLaterStops } from '../../../includes/departures/trip.js';
import { parseTrip } from '../../../includes/vbb/parseTrip.js';
import { buildTripStop, getInstant, NOW_MS, parseRow } from '../../fixtures/vbb.js';

function parseStops(rows, fromMs = NOW_MS) {
    return parseTrip({ Stops: { Stop: rows } }, { fromMs, fetchedAt: fromMs }).stops;
}

function listLaterNames(rows, time) {
    return selectLaterStops(parseStops(rows), parseRow({ time })).map(({ name }) => name);
}

test('reads the expected arrival and its delay', () => {
    const row = buildTripStop('S Ostkreuz Bhf (Berlin)', '12:15:00', {
        rtArrTime: '12:18:00',
        depTime: '12:19:00',
        mainMastExtId: '900120003',
    });

    expect(parseStops([row])).toMatchObject([
        {
            stopId: 'de:11000:900120003',
            name: 'S Ostkreuz',
            predictedTime: getInstant('12:18'),
            delaySec: 180,
        },
    ]);
});

test('uses the departure time at the first stop', () => {
    expect(parseStops([{ name: 'A', depDate: '2027-01-07', depTime: '11:50:00' }])).toMatchObject([
        { scheduledTime: getInstant('11:50'), status: 'scheduled' },
    ]);
});

test.each([
    ['cancelled', 'skipped'],
    ['cancelledArrival', 'skipped'],
    ['cancelledDeparture', 'realtime'],
])('reads a stop with %s as %s', (flagName, expectedStatus) => {
    expect(parseStops([buildTripStop('A', '12:15:00', { [flagName]: true })])[0].status).toBe(
        expectedStatus,
    );
});

test('keeps the stops in order through the repeated hour', () => {
    const rows = ['02:10', '02:55', '02:05', '02:40'].map((time) =>
        buildTripStop('A', time, { arrDate: '2027-10-31' }),
    );

    const stops = parseStops(rows, Date.parse('2027-10-31T00:55Z'));

    expect(
        stops.map(({ predictedTime }) => new Date(predictedTime).toISOString().slice(11, 16)),
    ).toEqual(['00:10', '00:55', '01:05', '01:40']);
});

test('rejects a body without stops as malformed', () => {
    expect(() => parseStops([])).toThrow(expect.objectContaining({ code: 'malformed' }));
});

test.each([
    ['12:05:00', ['B', 'Hub', 'C']],
    ['12:25:00', ['C']],
])("lists the stops after a loop's call at %s", (time, expectedNames) => {
    const hub = { mainMastExtId: '900100003' };
    const rows = [
        buildTripStop('Hub', '12:04:00', hub),
        buildTripStop('B', '12:05:00'),
        buildTripStop('Hub', '12:24:00', hub),
        buildTripStop('C', '12:30:00'),
    ];

    expect(listLaterNames(rows, time)).toEqual(expectedNames);
});

test('lists the later stops by time if the boarding stop is not identified', () => {
    expect(
        listLaterNames(
            [buildTripStop('A', '12:04:00'), buildTripStop('B', '12:08:00')],
            '12:05:00',
        ),
    ).toEqual(['B']);
});
