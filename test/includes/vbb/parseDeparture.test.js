import { getInstant, NOW_MS, parseRow } from '../../fixtures/vbb.js';

test('maps a row to the Departure model', () => {
    expect(parseRow({ ref: 'trip-1', rtTime: '12:09:00', track: '2' })).toMatchObject({
        tripId: 'trip-1',
        routeId: 'ubahn:U8',
        stopId: 'de:11000:900100003',
        headsign: 'Wittenau',
        scheduledTime: Date.parse('2027-01-07T11:05Z'),
        predictedTime: Date.parse('2027-01-07T11:09Z'),
        delaySec: 240,
        platform: '2',
        status: 'realtime',
        fetchedAt: NOW_MS,
    });
});

test.each([
    [
        'no rtTime as planned',
        { rtTime: undefined },
        { status: 'scheduled', predictedTime: null, delaySec: null },
    ],
    ['an rtTime equal to time as on time', {}, { status: 'realtime', delaySec: 0 }],
    [
        'a cancelled row at its scheduled time and platform',
        { cancelled: true, rtTime: '12:20:00', track: '1', rtTrack: '2' },
        {
            status: 'cancelled',
            scheduledTime: getInstant('12:05'),
            predictedTime: null,
            platform: '1',
        },
    ],
    [
        'a cancelled row without rtTime',
        { cancelled: true, rtTime: undefined },
        { status: 'cancelled' },
    ],
    [
        'cancelled with partCancelled as skipped',
        { cancelled: true, partCancelled: true },
        { status: 'skipped' },
    ],
    [
        'partCancelled alone as running',
        { partCancelled: true },
        { status: 'realtime', isPartCancelled: true },
    ],
    [
        "a neighbouring stop's station",
        { mainMastExtId: '900100026', stopExtId: '300000001' },
        { stopId: 'de:11000:900100026' },
    ],
    [
        'stopExtId as the station before version 2.52',
        { stopExtId: '900100026' },
        { stopId: 'de:11000:900100026' },
    ],
    [
        'a rail line of class 8 as a replacement bus',
        { line: 'S1', cls: '8' },
        { routeId: 'bus:S1', mode: 'bus', replacedMode: 'sbahn' },
    ],
    [
        'a MetroTram line of class 8 as a replacement bus',
        { line: 'M10', cls: '8' },
        { replacedMode: 'tram' },
    ],
    ['a MetroBus as a regular bus', { line: 'M19', cls: '8' }, { replacedMode: null }],
    ['a changed track', { track: '1', rtTrack: '2' }, { platform: '2', scheduledPlatform: '1' }],
    [
        'platform objects',
        { platform: { text: '1' }, rtPlatform: { text: '2' } },
        { platform: '2', scheduledPlatform: '1' },
    ],
    ['a hidden track as no platform', { track: '1', trackHidden: true }, { platform: null }],
    ["no line colour as the mode's colour", { line: 'M4', cls: '4' }, { colorHex: '#CC0000' }],
    [
        'the line colour',
        { ProductAtStop: { line: 'S5', cls: '1', icon: { backgroundColor: { hex: '#eb7405' } } } },
        { colorHex: '#eb7405' },
    ],
    [
        'a headsign in its display form',
        { direction: 'S Spandau Bhf (Berlin)' },
        { headsign: 'S Spandau' },
    ],
])('reads %s', (_, fields, expectedFields) => {
    expect(parseRow(fields)).toMatchObject(expectedFields);
});
