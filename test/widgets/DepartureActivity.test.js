import { renderLayout } from '../../dev/widgetRuntime.js';
import { buildActivityContent } from '../../includes/activities/content.js';
import { buildSession } from '../../includes/activities/rules.js';
import { getContrastRatio } from '../../includes/color.js';
import { buildSnapshot } from '../../includes/departures/tracking.js';
import { getTranslator, LANGUAGES } from '../../includes/lang/translator.js';
import { buildBoard, buildRow, getInstant } from '../fixtures/vbb.js';
import {
    listModifiers,
    listNodes,
    listUnsupportedTypes,
    listVisibleTexts,
} from '../support/layoutTree.js';

const STALE_SYMBOL = '<clock.arrow.circlepath>';
const STATES = [
    { name: 'on time', times: ['12:05', 'on time'] },
    {
        name: 'planned',
        row: { rtTime: undefined },
        symbol: '<calendar>',
        times: ['12:05', 'planned'],
    },
    {
        name: 'late',
        row: { rtTime: '12:09' },
        symbol: '<exclamationmark.triangle.fill>',
        times: ['12:05', '12:09', '4 minutes late'],
    },
    {
        name: 'early',
        row: { rtTime: '12:04' },
        symbol: '<hare.fill>',
        times: ['12:05', '12:04', '1 minute early'],
    },
    {
        name: 'cancelled',
        row: { cancelled: true },
        symbol: '<xmark.circle.fill>',
        countdown: '12:05',
        times: ['Cancelled'],
    },
    {
        name: 'platform changed',
        row: { rtTrack: '2' },
        times: ['12:05', 'on time'],
        platform: 'Changed to Platform 2',
    },
    {
        name: 'stale',
        isStale: true,
        symbol: STALE_SYMBOL,
        times: ['12:05', 'on time'],
        footer: 'last updated 12:00',
    },
    {
        name: 'was due',
        isStale: true,
        fetchedAt: '12:04',
        symbol: STALE_SYMBOL,
        countdown: '12:05',
        times: ['was due 12:05'],
    },
];

function buildProps({ row, fetchedAt = '12:00', language = 'en' }) {
    const nowMs = getInstant(fetchedAt);
    const board = buildBoard(
        [buildRow({ track: '1', ...row }), buildRow({ time: '12:15' })],
        nowMs,
    );
    const session = buildSession(buildSnapshot(board.departures[0], board), board, nowMs);
    return buildActivityContent(session, nowMs, getTranslator(language)).props;
}

function renderState(state, environment) {
    return renderLayout('activity', buildProps(state), {
        isStale: Boolean(state.isStale),
        ...environment,
    });
}

function listRegionTexts(...regions) {
    return regions.flatMap(listVisibleTexts);
}

describe.each(STATES)('$name', (state) => {
    const {
        symbol = [],
        countdown = '<timer>',
        times,
        platform = 'Platform 1',
        footer = [],
    } = state;
    const details = [symbol, times, 'S+U Alexanderplatz', platform, 'Next 12:15', footer].flat();
    const regions = renderState(state);

    test('compact shows the line, the symbol and the countdown', () => {
        expect(listRegionTexts(regions.compactLeading, regions.compactTrailing)).toEqual(
            ['U8', symbol, countdown].flat(),
        );
    });

    test('minimal shows the line and the symbol', () => {
        expect(listRegionTexts(regions.minimal)).toEqual(['U8', symbol].flat());
    });

    test('expanded shows every detail', () => {
        expect(
            listRegionTexts(
                regions.expandedLeading,
                regions.expandedTrailing,
                regions.expandedBottom,
            ),
        ).toEqual(['U8', countdown, 'Wittenau', ...details]);
    });

    test('the Lock Screen shows every detail', () => {
        expect(listRegionTexts(regions.banner)).toEqual(['U8', 'Wittenau', countdown, ...details]);
    });

    test('the small banner shows the line, the countdown and the destination', () => {
        expect(listRegionTexts(regions.bannerSmall)).toEqual(
            ['U8', symbol, countdown, 'Wittenau'].flat(),
        );
    });

    test('uses only node types and modifiers that Swift renders', () => {
        expect(Object.values(regions).flatMap(listUnsupportedTypes)).toEqual([]);
    });

    test('has props under 4 KB in each language', () => {
        const sizes = LANGUAGES.map((language) =>
            Buffer.byteLength(JSON.stringify(buildProps({ ...state, language }))),
        );

        expect(Math.max(...sizes)).toBeLessThan(4096);
    });

    test('keeps a contrast of 10 on the always-on display', () => {
        const { expandedBottom } = renderState(state, { isLuminanceReduced: true });
        const ratios = listModifiers(expandedBottom, 'foregroundStyle').map(({ style }) =>
            getContrastRatio(style.color, '#000000'),
        );

        expect(Math.min(...ratios)).toBeGreaterThan(10);
    });
});

test.each([
    'compactLeading',
    'compactTrailing',
    'minimal',
    'expandedBottom',
    'banner',
    'bannerSmall',
])('%s has a full VoiceOver label', (region) => {
    const tree = renderState({ row: { rtTime: '12:09' }, isStale: true })[region];

    expect(listModifiers(tree, 'accessibilityLabel')).toMatchObject([
        {
            label: 'U8 to Wittenau, departure at 12:09, 4 minutes late, S+U Alexanderplatz, Platform 1, Next 12:15, last updated 12:00',
        },
    ]);
});

test.each([
    ['banner', ['TextView', 'ProgressView']],
    ['minimal', ['ProgressView']],
])('%s counts down to the expected time in %j', (region, expectedTypes) => {
    const timerInterval = { lower: getInstant('12:00'), upper: getInstant('12:09') };
    const timerNodes = listNodes(renderState({ row: { rtTime: '12:09' } })[region]).filter(
        ({ props }) => props.timerInterval,
    );

    expect(timerNodes).toMatchObject(
        expectedTypes.map((type) => ({ type, props: { timerInterval, countsDown: true } })),
    );
});

test('gives the compact countdown a fixed width', () => {
    expect(listModifiers(renderState({}).compactTrailing, 'frame')).toMatchObject([{ width: 44 }]);
});

test('keeps the timer interval valid when following starts after the departure time', () => {
    expect(buildProps({ fetchedAt: '12:05:30' })).toMatchObject({
        timerStart: getInstant('12:04:59'),
        departureTime: getInstant('12:05'),
    });
});

test("names the neighbouring stop from which a hub's departure leaves", () => {
    const { banner } = renderState({ row: { mainMastExtId: '900100026' } });

    expect(listVisibleTexts(banner)).toContain('S+U Alexanderplatz/Gontardstr.');
});
