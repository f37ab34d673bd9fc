import { followDeparture, stopFollowing } from '../../../includes/activities/actions.js';
import { armAlert } from '../../../includes/alerts/actions.js';
import { buildRows, getInstant } from '../../fixtures/vbb.js';
import { getSnapshot, refreshWithRows, startWithRows } from '../../support/headless.js';
import { getUserData } from '../../support/stores.js';

let services;

function followRows(...rowIndexes) {
    return Promise.all(
        rowIndexes.map((rowIndex) => followDeparture(services, getSnapshot(rowIndex))),
    );
}

beforeEach(async () => {
    services = await startWithRows(buildRows(11));
});

test('a double tap starts one activity', async () => {
    expect(await followRows(0, 0)).toEqual([null, null]);
    expect(services.liveActivities.running).toHaveLength(1);
});

test('a second departure of the line gets its own activity', async () => {
    await followRows(0, 1);

    expect(services.liveActivities).toMatchObject({
        running: [{ props: { timeText: '12:05' } }, { props: { timeText: '12:06' } }],
        updateCount: 0,
    });
});

test('a trip is followed only once', async () => {
    await refreshWithRows(services, buildRows(2, { ref: 'loop' }));

    expect(await followRows(0, 1)).toEqual([null, 'tripFollowed']);
});

test('a dismissed activity does not count towards the limit', async () => {
    await followRows(0, 1, 2);
    services.liveActivities.running.pop();

    expect(await followRows(3)).toEqual([null]);
});

test('following arms an alert', async () => {
    await followRows(0);

    expect(getUserData().alerts).toMatchObject([
        { scheduledTime: getInstant('12:05'), state: 'armed', thresholdMin: 3 },
    ]);
});

test('the activity starts without an alert at the limit of 10', async () => {
    await Promise.all(
        Array.from({ length: 10 }, (_, index) => armAlert(services, getSnapshot(index))),
    );

    expect(await followRows(10)).toEqual(['followedWithoutAlert']);
    expect(services.liveActivities.running).toHaveLength(1);
});

test('a failed start leaves no session and no alert', async () => {
    services.liveActivities.isEnabled = false;

    expect(await followRows(0)).toEqual(['activitiesDisabled']);
    expect(getUserData()).toMatchObject({ sessions: [], alerts: [] });
});

test('a denied permission starts nothing', async () => {
    services.notifications.permission = 'denied';

    expect(await followRows(0)).toEqual(['permissionDenied']);
    expect(services.liveActivities.running).toEqual([]);
});

test('an activity from old cached data is stale from its first frame', async () => {
    jest.setSystemTime(getInstant('12:10'));

    await followRows(10);

    expect(services.liveActivities.running[0].props).toMatchObject({
        isStale: true,
        staleText: 'last updated 12:00',
    });
});

test('stopping ends the activity and removes its automatic alert', async () => {
    await followRows(0);

    await stopFollowing(services, getUserData().sessions[0]);

    expect(services.liveActivities.running).toEqual([]);
    expect(getUserData()).toMatchObject({ sessions: [], alerts: [] });
});

test('stopping keeps an alert that the user armed', async () => {
    await armAlert(services, getSnapshot());
    await followRows(0);

    await stopFollowing(services, getUserData().sessions[0]);

    expect(getUserData().alerts).toHaveLength(1);
});
