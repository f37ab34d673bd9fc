import { assert, oneof, property, string } from 'fast-check';

import { getStopByIndex } from '../../../includes/stops/catalogue.js';
import { searchStops } from '../../../includes/stops/search.js';

test.each([
    ['alexanderplatz', 'S+U Alexanderplatz'],
    ['  ALEXANDER platz ', 'S+U Alexanderplatz'],
    ['S+U Alexanderplatz Bhf (Berlin)', 'S+U Alexanderplatz'],
    ['jannow', 'S+U Jannowitzbrücke'],
    ['hermannstrasse', 'S+U Hermannstr.'],
    ['Hermannstraße', 'S+U Hermannstr.'],
    ['hermann str', 'S+U Hermannstr.'],
    ['hermannstra', 'S+U Hermannstr.'],
    ['moeckernbruecke', 'U Möckernbrücke'],
    ['mockernbrucke', 'U Möckernbrücke'],
    ['mehrıngdamm', 'U Mehringdamm'],
    ['MEHRİNGDAMM', 'U Mehringdamm'],
    ['rosa luxemburg platz', 'U Rosa-Luxemburg-Platz'],
    ['spandau rathaus', 'S+U Rathaus Spandau'],
    ['cottbus hbf', 'Cottbus, Hauptbahnhof'],
    ['hbf', 'S+U Berlin Hauptbahnhof'],
    ['s-bhf tempelhof', 'S+U Tempelhof'],
    ['u ostkreuz', 'S Ostkreuz'],
    ['u8 hermannplatz', 'U Hermannplatz'],
    ['haltestelle ostkreuz', 'S Ostkreuz'],
    ['eberswalde', 'Eberswalde, Hauptbahnhof'],
    ['kotti', 'U Kottbusser Tor'],
    ['görli', 'U Görlitzer Bahnhof'],
    ['unter den linden', 'U Unter den Linden'],
    ['gesundbrunen', 'S+U Gesundbrunnen'],
    ['ostkeruz', 'S Ostkreuz'],
    ['hakescher markt', 'S Hackescher Markt'],
    ['flughafen ber terminal 1', 'Flughafen BER'],
])('ranks first for %p: %s', (query, expectedName) => {
    expect(searchStops(query)[0].name).toBe(expectedName);
});

test.each([
    ['its exact name', (name) => name],
    ['its words in reverse order', (name) => name.split(' ').reverse().join(' ')],
    ['a deleted letter', (name) => name.replace(/(\p{L}{4})\p{L}(\p{L}{2})/u, '$1$2')],
    ['transposed letters', (name) => name.replace(/(\p{L}{3})(\p{L})(\p{L})/u, '$1$3$2')],
])('ranks at least 95 of 100 stops first for %s', (_, buildQuery) => {
    const names = Array.from({ length: 100 }, (__, index) => getStopByIndex(index * 101).name);

    expect(
        names.filter((name) => searchStops(buildQuery(name))[0]?.name === name).length,
    ).toBeGreaterThanOrEqual(95);
});

test.each(['', 'a', ' a ', '--', 'xqzzy', 'alexanderplatz'.padEnd(101)])(
    'finds nothing for %p',
    (query) => {
        expect(searchStops(query)).toEqual([]);
    },
);

test('returns at most 50 stops', () => {
    expect(searchStops('al')).toHaveLength(50);
});

test('accepts any string', () => {
    assert(
        property(oneof(string({ size: 'medium' }), string({ unit: 'binary' })), (query) => {
            expect(searchStops(query).length).toBeLessThanOrEqual(50);
        }),
    );
});
