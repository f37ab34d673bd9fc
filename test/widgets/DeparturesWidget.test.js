import { renderLayout } from '../../dev/widgetRuntime.js';
import { refreshStops } from '../../includes/departures/refreshStops.js';
import { parseAppUrl } from '../../includes/links.js';
import { setWidgetPin } from '../../includes/stores/userStore.js';
import { WIDGET_FAMILIES } from '../../includes/widgets/families.js';
import { createFakeServices } from '../fakes/services.js';
import { ALEXANDERPLATZ, buildRow, OSTKREUZ } from '../fixtures/vbb.js';
import { runToCompletion } from '../support/headless.js';
import { listModifiers, listUnsupportedTypes, listVisibleTexts } from '../support/layoutTree.js';
import { getUserData, pinStops } from '../support/stores.js';

const FAMILY_NAMES = Object.values(WIDGET_FAMILIES);
let timeline;

function renderWidget(widgetFamily, environment, entryIndex = 0) {
    return renderLayout('widget', timeline[entryIndex].props, {
        widgetFamily,
        widgetRenderingMode: 'fullColor',
        ...environment,
    });
}

beforeEach(async () => {
    const services = createFakeServices();
    services.departuresSource.rows = [
        buildRow(),
        buildRow({ line: 'S41', cls: '1', direction: 'Ring ⟳', time: '12:06', rtTime: '12:08' }),
        buildRow({ time: '12:10', cancelled: true }),
        buildRow({ time: '12:15', rtTime: undefined }),
        buildRow({ time: '12:20' }),
    ];
    pinStops([ALEXANDERPLATZ, OSTKREUZ]);
    Object.keys(WIDGET_FAMILIES).forEach((family) =>
        setWidgetPin(family, getUserData().pins[0].id),
    );
    await runToCompletion(refreshStops(services, [ALEXANDERPLATZ]));
    timeline = services.widgets.timeline;
});

test.each([
    [
        'systemSmall',
        'S+U Alexanderplatz|U8|Wittenau|4 min|on time|S41|Ring ⟳|7 min|+2 min|updated 12:00',
    ],
    [
        'systemMedium',
        'S+U Alexanderplatz|U8|Wittenau|on time|4 min|S41|Ring ⟳|+2 min|7 min|U8|Wittenau|Cancelled|12:10|U8|Wittenau|planned|14 min|updated 12:00',
    ],
    [
        'accessoryRectangular',
        'S+U Alexanderplatz|U8|Wittenau|4 min|S41|Ring ⟳|+2 min|7 min|updated 12:00',
    ],
    ['accessoryInline', 'U8 4 min · S41 7 min (+2 min)'],
])('%s shows its departures', (family, expectedText) => {
    expect(listVisibleTexts(renderWidget(family)).join('|')).toBe(expectedText);
});

test('the inline widget shows the update time once its data is stale', () => {
    expect(listVisibleTexts(renderWidget('accessoryInline', {}, 3))).toEqual([
        'U8 1 min (on time) · updated 12:00',
    ]);
});

test.each(FAMILY_NAMES)('%s uses only node types and modifiers that Swift renders', (family) => {
    expect(listUnsupportedTypes(renderWidget(family))).toEqual([]);
});

test.each(FAMILY_NAMES)('%s links to its stop', (family) => {
    const [{ url }] = listModifiers(renderWidget(family), 'widgetURL');

    expect(parseAppUrl(url)).toEqual({ name: 'StopDetail', params: { stopId: ALEXANDERPLATZ } });
});

test.each(FAMILY_NAMES)('%s has a container background at its root', (family) => {
    expect(renderWidget(family).props.modifiers).toContainEqual(
        expect.objectContaining({ $type: 'containerBackground' }),
    );
});

test.each(FAMILY_NAMES)('%s shows "Choose a stop" before the first launch', (widgetFamily) => {
    expect(listVisibleTexts(renderLayout('widget', undefined, { widgetFamily }))).toEqual([
        'Choose a stop',
    ]);
});

test.each([
    [OSTKREUZ, 'S Ostkreuz'],
    ['default', 'S+U Alexanderplatz'],
    [null, 'S+U Alexanderplatz'],
    ['de:11000:900013102', 'Choose a stop'],
])('the editor choice %p shows %p', (stopId, expectedText) => {
    expect(listVisibleTexts(renderWidget('systemSmall', { configuration: { stopId } }))[0]).toBe(
        expectedText,
    );
});

test('labels rows in full for VoiceOver', () => {
    expect(
        listModifiers(renderWidget('systemSmall'), 'accessibilityLabel').map(({ label }) => label),
    ).toEqual([
        'U8, Wittenau, 4 minutes, on time',
        'S41, Ring clockwise, 7 minutes, 2 minutes late',
    ]);
});

test.each(['accented', 'vibrant'])(
    'uses only semantic colours in %s rendering',
    (widgetRenderingMode) => {
        const styles = listModifiers(
            renderWidget('systemMedium', { widgetRenderingMode }),
            'foregroundStyle',
        );

        expect(new Set(styles.map(({ style }) => style.type))).toEqual(new Set(['hierarchical']));
    },
);
