// expo-widgets' own JavaScript runs here. Only the native module is replaced, with the signatures
// of LiveActivityFactory.swift, LiveActivity.swift and WidgetObject.swift.
import { liveActivities } from '../../../includes/platform/liveActivities.js';
import { widgets } from '../../../includes/platform/widgets.js';

const mockInstance = { getId: () => 'activity-1', update: jest.fn(), end: jest.fn() };
const mockNative = {
    start: jest.fn(() => mockInstance),
    updateTimeline: jest.fn(),
    setEnum: jest.fn(),
};

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    requireNativeModule: () => ({
        LiveActivityFactory: class {
            start = (...values) => mockNative.start(...values);
            getInstances = () => [mockInstance];
        },
        Widget: class {
            updateTimeline = (...values) => mockNative.updateTimeline(...values);
            setConfigurationParameterEnum = (...values) => mockNative.setEnum(...values);
        },
    }),
}));

const CONTENT = { props: { line: 'U8' }, staleAt: 1_800_000_000_000 };

beforeEach(() => jest.clearAllMocks());

test('starts an activity with its props, link and stale date', () => {
    expect(liveActivities.startActivity(CONTENT, 'kieztakt://departure')).toBe('activity-1');
    expect(mockNative.start).toHaveBeenCalledWith(
        '{"line":"U8"}',
        'kieztakt://departure',
        1_800_000_000_000,
    );
});

test('lists the running activities', () => {
    expect(liveActivities.getActivityIds()).toEqual(['activity-1']);
});

test('passes the stale date with an update', async () => {
    await liveActivities.updateActivity('activity-1', CONTENT);

    expect(mockInstance.update).toHaveBeenCalledWith('{"line":"U8"}', 1_800_000_000_000);
});

test('ignores an update for a dismissed activity', async () => {
    await liveActivities.updateActivity('dismissed', CONTENT);

    expect(mockInstance.update).not.toHaveBeenCalled();
});

test('ends an activity immediately', async () => {
    await liveActivities.endActivity('activity-1');

    expect(mockInstance.end).toHaveBeenCalledWith('immediate', undefined, undefined, undefined);
});

test('writes timeline entries in epoch milliseconds', () => {
    widgets.updateTimeline([{ timestamp: 1_800_000_000_001, props: { stops: {} } }]);

    expect(mockNative.updateTimeline).toHaveBeenCalledWith([
        { timestamp: 1_800_000_000_001, props: { stops: {} } },
    ]);
});

test("fills the editor's stopId parameter", () => {
    widgets.setStopOptions([{ name: 'A', value: 'a' }]);

    expect(mockNative.setEnum).toHaveBeenCalledWith('stopId', [{ name: 'A', value: 'a' }]);
});

test('does not write unchanged editor options again', () => {
    widgets.setStopOptions([{ name: 'B', value: 'b' }]);
    widgets.setStopOptions([{ name: 'B', value: 'b' }]);

    expect(mockNative.setEnum).toHaveBeenCalledTimes(1);
});
