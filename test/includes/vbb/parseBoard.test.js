import {
    assert,
    array,
    constant,
    constantFrom,
    jsonValue,
    nat,
    oneof,
    property,
    tuple,
} from 'fast-check';

import { decodeState, encodeState } from '../../../includes/stores/storageFormat.js';
import { FeedError } from '../../../includes/vbb/FeedError.js';
import { parseBoard } from '../../../includes/vbb/parseBoard.js';
import { parseResponse } from '../../../includes/vbb/parseResponse.js';
import { ALEXANDERPLATZ, buildBoard, buildRow, buildRows, NOW_MS } from '../../fixtures/vbb.js';

const REQUEST = { stopId: ALEXANDERPLATZ, fromMs: NOW_MS, fetchedAt: NOW_MS };

function parseText(text) {
    return parseBoard(parseResponse(200, text), REQUEST);
}

test('drops a row whose station is not in the catalogue', () => {
    expect(buildBoard([buildRow({ mainMastExtId: '900999999' })])).toMatchObject({
        departures: [],
        invalidRowCount: 0,
    });
});

test.each([{ time: 'soon' }, { ProductAtStop: undefined }])(
    'drops and counts a row with %j, and keeps the others',
    (fields) => {
        expect(buildBoard([buildRow(fields), buildRow({ line: 'U2' })])).toMatchObject({
            departures: [{ shortName: 'U2' }],
            invalidRowCount: 1,
        });
    },
);

test.each([[[undefined, '12:07:00']], [['12:07:00', undefined]]])(
    'keeps the duplicate that has realtime data: %j',
    (rtTimes) => {
        expect(buildBoard(rtTimes.map((rtTime) => buildRow({ rtTime }))).departures).toMatchObject([
            { delaySec: 120 },
        ]);
    },
);

test('keeps both calls of a loop', () => {
    expect(buildBoard(buildRows(2, { ref: 'loop' })).departures).toHaveLength(2);
});

test('converts a repeated HTML notice to one plain text', () => {
    const Message = [
        {
            head: 'Bauarbeiten',
            text: '<p>Z&uuml;ge &lt; 5 <a href="x">fallen</a> aus.<br>Danke</p>',
        },
    ];

    expect(buildBoard(buildRows(2, { Messages: { Message } }))).toMatchObject({
        notices: [{ title: 'Bauarbeiten', text: 'Züge < 5 fallen aus. Danke' }],
        departures: [{ noticeIndexes: [0] }, { noticeIndexes: [0] }],
    });
});

test('ignores an inactive notice', () => {
    expect(
        buildBoard([buildRow({ Messages: { Message: [{ text: 'Vorbei', act: false }] } })]).notices,
    ).toEqual([]);
});

test.each(['{"serverVersion": "2.53"}', '{"errorCode": "SVC_NO_RESULT"}'])(
    'reads %s as an empty board',
    (text) => {
        expect(parseText(text).departures).toEqual([]);
    },
);

test.each([
    '<html>Log in</html>',
    '{}',
    '[]',
    'null',
    '',
    '{"Departure": [',
    '{"Departure": [{}]}',
    '{"Departure": 1, "planRtTs": ""}',
])('rejects %p as malformed', (text) => {
    expect(() => parseText(text)).toThrow(expect.objectContaining({ code: 'malformed' }));
});

test('takes the feed time from planRtTs', () => {
    expect(parseText('{"planRtTs": "2027-01-07T11:40:00.000+01:00"}').feedTimestamp).toBe(
        Date.parse('2027-01-07T10:40Z'),
    );
});

test.each([undefined, '1970-01-01T01:00:00.000+01:00', '1970-01-01T00:00:00.000+01:00'])(
    'uses the fetch time for a planRtTs of %p',
    (planRtTs) => {
        expect(parseBoard({ Departure: [], planRtTs }, REQUEST).feedTimestamp).toBe(NOW_MS);
    },
);

describe('a mutated board', () => {
    const rows = buildRows(2, {
        track: '1',
        rtPlatform: { text: '2' },
        mainMastExtId: '900100026',
        rtDate: '2027-01-07',
        cancelled: false,
        Messages: { Message: [{ head: 'A', text: 'B' }] },
    });
    const VALID_TEXT = JSON.stringify({ Departure: rows, planRtTs: '2027-01-07T11:00:00Z' });

    /** Lists `[parent, key]` for every value in a JSON document. */
    function listProperties(parent) {
        return typeof parent === 'object' && parent !== null
            ? Object.keys(parent).flatMap((key) => [[parent, key], ...listProperties(parent[key])])
            : [];
    }

    function getOutcome(text) {
        try {
            return decodeState('boards', encodeState({ ...REQUEST, ...parseText(text) }))
                ? 'valid'
                : 'invalid';
        } catch (error) {
            return error instanceof FeedError ? 'rejected' : error.stack;
        }
    }

    test('with replaced values is valid or rejected with a FeedError', () => {
        const values = oneof(
            jsonValue(),
            constant(undefined),
            constantFrom(null, true, '', '99:99', { toString: 1 }),
        );
        assert(
            property(array(tuple(nat(), values), { minLength: 1, maxLength: 6 }), (mutations) => {
                const body = JSON.parse(VALID_TEXT);
                const properties = listProperties(body);
                for (const [index, value] of mutations) {
                    const [parent, key] = properties[index % properties.length];
                    parent[key] = value;
                }

                expect(getOutcome(JSON.stringify(body))).toMatch(/^(valid|rejected)$/);
            }),
            { numRuns: 1000 },
        );
    });

    test('that is truncated is rejected with a FeedError', () => {
        assert(
            property(nat(VALID_TEXT.length - 1), (length) => {
                expect(getOutcome(VALID_TEXT.slice(0, length))).toBe('rejected');
            }),
        );
    });
});
