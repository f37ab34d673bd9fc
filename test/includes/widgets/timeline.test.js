import { NO_FILTERS } from '../../../includes/departures/filters.js';
import { refreshStops } from '../../../includes/departures/refreshStops.js';
import { setStopFilters } from '../../../includes/stores/pinActions.js';
import { updateSettings } from '../../../includes/stores/userStore.js';
import { createFakeServices } from '../../fakes/services.js';
import { ALEXANDERPLATZ, buildRow, buildRows, getInstant } from '../../fixtures/vbb.js';
import { runToCompletion } from '../../support/headless.js';
import { listBusiestStopIds, pinStops } from '../../support/stores.js';

let services;

async function writeTimeline(rows, timetableRows = [], stopIds = [ALEXANDERPLATZ]) {
    pinStops(stopIds);
    Object.assign(services.departuresSource, { rows, timetableRows });
    await runToCompletion(refreshStops(services, stopIds));
}

function getContent(clockTime, date) {
    const entry = services.widgets.timeline.findLast(
        ({ timestamp }) => timestamp <= getInstant(clockTime, date),
    );
    return entry.props.stops[ALEXANDERPLATZ];
}

function listRows(clockTime, date) {
    return getContent(clockTime, date).rows.map(
        ([line, , time, status]) => `${line} ${time} ${status}`,
    );
}

beforeEach(() => {
    services = createFakeServices();
});

test.each([
    ['12:00:30', ['U8 4 min on time', 'U2 44 min +5 min']],
    ['12:01:30', ['U8 3 min on time', 'U2 43 min +5 min']],
    ['12:06:00', ['U8 now on time', 'U2 39 min +5 min']],
    ['12:06:01', ['U2 38 min +5 min']],
    ['12:30:11', ['U2 12:40 planned']],
    ['12:41:01', []],
])('at %s without a refresh, lists %j', async (clockTime, expectedRows) => {
    await writeTimeline([buildRow(), buildRow({ line: 'U2', time: '12:40', rtTime: '12:45' })]);

    expect(listRows(clockTime)).toEqual(expectedRows);
});

test.each([
    ['12:02:59', true],
    ['12:03:11', false],
])('at %s, data from 12:00:10 is live: %p', async (clockTime, isLive) => {
    await writeTimeline([buildRow()]);

    expect(getContent(clockTime)).toMatchObject({ isLive, updatedText: 'updated 12:00' });
});

test('respects the time mode', async () => {
    updateSettings({ timeMode: 'clock' });

    await writeTimeline([buildRow({ rtTime: '12:07' })]);

    expect(listRows('12:01')).toEqual(['U8 12:07 +2 min']);
});

test("applies the pin's filters to the board and the timetable", async () => {
    setStopFilters(ALEXANDERPLATZ, { ...NO_FILTERS, excludedRouteIds: ['ubahn:U8'] });

    await writeTimeline([buildRow(), buildRow({ line: 'U2' })], [buildRow({ time: '15:00' })]);

    expect(listRows('12:00:30')).toEqual(['U2 4 min on time']);
});

test('lists a departure once that is in both the board and the timetable', async () => {
    const rows = [buildRow({ time: '13:00' }), buildRow({ time: '13:30' })];

    await writeTimeline(rows, [...rows, buildRow({ time: '14:00' })]);

    expect(listRows('12:50')).toEqual(['U8 13:00 planned', 'U8 13:30 planned', 'U8 14:00 planned']);
});

test('shows planned clock times and the update time the next morning', async () => {
    await writeTimeline([buildRow()], buildRows(24, { intervalMin: 60 }));

    expect(listRows('07:30', '2027-01-08')[0]).toBe('U8 08:05 planned');
    expect(getContent('07:30', '2027-01-08').updatedText).toMatch(/^updated .*12:00$/);
});

test('asks to open the app once all cached departures have left', async () => {
    await writeTimeline([buildRow()]);

    expect(getContent('18:00', '2027-01-20')).toMatchObject({
        rows: [],
        message: 'Open the app for departures',
    });
});

test.each([
    ['12:01', 'No departures in 90 min'],
    ['12:10', 'Open the app for departures'],
])('at %s, describes an empty board as "%s"', async (clockTime, message) => {
    await writeTimeline([]);

    expect(getContent(clockTime).message).toBe(message);
});

describe('at a hub whose timetable starts the next morning', () => {
    beforeEach(() =>
        writeTimeline(buildRows(200, { intervalMin: 0.4 }), [
            buildRow({ date: '2027-01-08', time: '07:35' }),
        ]),
    );

    test("does not show the morning's departures as the next ones in the evening", () => {
        expect(getContent('18:00').message).toBe('Open the app for departures');
    });

    test('shows them in the morning', () => {
        expect(listRows('07:30', '2027-01-08')).toEqual(['U8 07:35 planned']);
    });
});

test('stays under 1 MB and 250 entries with 20 busy pins', async () => {
    updateSettings({ language: 'fr' });
    const fields = { direction: 'Königs Wusterhausen, Luckenwalder Str./Goethestr.' };

    await writeTimeline(
        buildRows(85, fields),
        buildRows(700, { ...fields, intervalMin: 2 }),
        listBusiestStopIds(20),
    );

    expect(services.widgets.timeline.length).toBeLessThan(250);
    expect(Buffer.byteLength(JSON.stringify(services.widgets.timeline))).toBeLessThan(1_000_000);
});

test('contains no null, which the shared storage rejects', async () => {
    pinStops(listBusiestStopIds(2));

    await writeTimeline([buildRow({ rtTime: undefined, direction: undefined })]);

    expect(JSON.stringify(services.widgets.timeline, (_, value) => value ?? null)).not.toContain(
        'null',
    );
});

test("removes each departed row on time in a busy stop's next morning", async () => {
    await writeTimeline([buildRow()], buildRows(450, { intervalMin: 3 }));

    expect(listRows('07:18:30', '2027-01-08')[0]).toBe('U8 07:20 planned');
});
