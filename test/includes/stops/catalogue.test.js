import { findStop, STOP_COUNT } from '../../../includes/stops/catalogue.js';
import { cleanStopName } from '../../../includes/stops/names.js';

test('covers Berlin and Brandenburg', () => {
    expect(STOP_COUNT).toBeGreaterThan(12_000);
});

test('returns a stop with the fields of the Stop model', () => {
    expect(findStop('de:11000:900100003')).toEqual({
        id: 'de:11000:900100003',
        name: 'S+U Alexanderplatz',
        municipality: 'Berlin',
        lat: expect.closeTo(52.52),
        lon: expect.closeTo(13.41),
        modes: expect.arrayContaining(['ubahn', 'sbahn']),
    });
});

test.each(['de:11000:900999999', 'de:12054:900100003', '', '__proto__'])(
    'finds no stop for %p',
    (stopId) => {
        expect(findStop(stopId)).toBeNull();
    },
);

test.each([
    ['S+U Alexanderplatz Bhf/Gontardstr. (Berlin)', 'S+U Alexanderplatz/Gontardstr.'],
    ['Berlin, Staaken Bhf', 'Staaken Bahnhof'],
    ['U Alexanderplatz (Berlin) [Tram]', 'U Alexanderplatz (Tram)'],
    ['Schöneiche (bei Berlin), Dorfaue', 'Schöneiche (bei Berlin), Dorfaue'],
])('displays %p as %p', (sourceName, expectedName) => {
    expect(cleanStopName(sourceName)).toBe(expectedName);
});
