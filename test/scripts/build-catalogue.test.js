import { readFileSync } from 'node:fs';

import { runScript } from '../support/scripts.js';

const PREVIOUS_CATALOGUE = { numbers: [900000001, 900000009] };
const TABLES = {
    'stops.txt': [
        ['stop_id', 'stop_name', 'stop_lat', 'stop_lon', 'parent_station'],
        ['de:11000:900000001', 'S Mühlfeld Bhf (Berlin)', '52.5', '13.4', ''],
        ['000300000001', 'S Mühlfeld Bhf (Berlin)', '52.6', '13.5', 'de:11000:900000001'],
        ['de:12063:900000002::1', 'Neudorf, Kirche', '52.7', '12.8', ''],
        ['de:14713:8000001', 'Fernstadt', '51.3', '12.3', ''],
    ],
    'routes.txt': [
        ['route_id', 'route_type'],
        ['r1', '109'],
        ['r2', '700'],
    ],
    'trips.txt': [
        ['route_id', 'trip_id'],
        ['r1', 't1'],
        ['r2', 't2'],
    ],
    'stop_times.txt': [
        ['trip_id', 'stop_id'],
        ['t1', '000300000001'],
        ['t2', '000300000001'],
        ['t2', 'de:12063:900000002::1'],
    ],
};

function formatCsv(rows, lineEnding = '\n') {
    return rows
        .map(
            (row) =>
                row.map((field) => (field.includes(',') ? `"${field}"` : field)).join(',') +
                lineEnding,
        )
        .join('');
}

function buildCatalogue({ formatTable = formatCsv, files }) {
    const tableFiles = Object.fromEntries(
        Object.entries(TABLES).map(([name, rows]) => [name, formatTable(rows)]),
    );
    const result = runScript('build-catalogue.js', ['--gtfs', '.', '--output', 'catalogue.json'], {
        ...tableFiles,
        ...files,
        'catalogue.json': JSON.stringify(PREVIOUS_CATALOGUE),
    });
    return {
        ...result,
        catalogue: JSON.parse(readFileSync(`${result.directory}/catalogue.json`, 'utf8')),
    };
}

test.each([
    ['plain CSV', formatCsv],
    ['a BOM', (rows) => `\uFEFF${formatCsv(rows)}`],
    ['CRLF', (rows) => formatCsv(rows, '\r\n')],
    ['empty rows', (rows) => formatCsv(rows, `\n\n${','.repeat(rows[0].length - 1)}\n`)],
    ['quoted fields', (rows) => rows.map((row) => `"${row.join('","')}"`).join('\n')],
    ['reordered columns', (rows) => formatCsv(rows.map((row) => [...row].reverse()))],
])('builds the stations from GTFS with %s', (_, formatTable) => {
    expect(buildCatalogue({ formatTable })).toMatchObject({
        stdout: 'Wrote 2 stops: 1 added, 1 removed.\n',
        catalogue: {
            numbers: [900000001, 900000002],
            names: ['S Mühlfeld', 'Neudorf, Kirche'],
            municipalities: ['Berlin', 'Neudorf'],
            latitudes: [525000, 527000],
            modes: ['sbahn,bus', 'bus'],
        },
    });
});

test.each([
    ['Missing GTFS file: trips.txt', { 'trips.txt': undefined }],
    ['routes.txt: column "route_type" is missing', { 'routes.txt': 'route_id\nr1\n' }],
    ['routes.txt: unknown route_type "1300"', { 'routes.txt': 'route_id,route_type\nr1,1300\n' }],
    [
        'stop_times.txt: unknown trip_id "t9"',
        { 'stop_times.txt': 'trip_id,stop_id\nt9,000300000001\n' },
    ],
    ['stop_times.txt: the file has no data rows', { 'stop_times.txt': '' }],
    [
        'stops.txt: The encoded data was not valid',
        { 'stops.txt': Buffer.from(formatCsv(TABLES['stops.txt']), 'latin1') },
    ],
])('keeps the catalogue and reports: %s', (expectedMessage, files) => {
    expect(buildCatalogue({ files })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining(expectedMessage),
        catalogue: PREVIOUS_CATALOGUE,
    });
});
