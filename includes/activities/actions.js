import { addAlert, removeAlert } from '../alerts/actions.js';
import { findDeparture } from '../departures/identity.js';
import { buildDepartureUrl } from '../links.js';
import { useCacheStore } from '../stores/cacheStore.js';
import {
    getCurrentLanguage,
    getCurrentTranslator,
    requestPermission,
} from '../stores/deviceStore.js';
import { replaceRecords, useUserStore } from '../stores/userStore.js';
import { buildActivityContent } from './content.js';
import { buildSession, getContentVersion, getFollowRefusal } from './rules.js';
import { enqueueActivityTask, syncActivities } from './syncActivities.js';

function startSession(services, snapshot) {
    const { sessions } = useUserStore.getState();
    if (findDeparture(sessions, snapshot)) {
        return null;
    }
    const refusal = getFollowRefusal(sessions, snapshot);
    if (refusal !== null) {
        return refusal;
    }
    const nowMs = Date.now();
    const session = buildSession(
        snapshot,
        useCacheStore.getState().boards[snapshot.boardStopId],
        nowMs,
    );
    const content = buildActivityContent(session, nowMs, getCurrentTranslator());
    let id;
    try {
        id = services.liveActivities.startActivity(content, buildDepartureUrl(session));
    } catch {
        // iOS offers no way to ask beforehand whether Live Activities are turned off.
        return 'activitiesDisabled';
    }
    const contentVersion = getContentVersion(session, getCurrentLanguage());
    replaceRecords('sessions', [...sessions, { ...session, id, contentVersion }]);
    const alertRefusal = addAlert(services, snapshot, { isAutomatic: true });
    return alertRefusal === null ? null : 'followedWithoutAlert';
}

/**
 * "Follow live": starts a Live Activity and arms an alert. Resolves to null, or to the refusal:
 * 'permissionDenied', 'activitiesDisabled', 'tripFollowed', 'activityLimit' or
 * 'followedWithoutAlert'.
 */
export async function followDeparture(services, snapshot) {
    if (!(await requestPermission(services.notifications))) {
        return 'permissionDenied';
    }
    // An activity that the user has dismissed must not count towards the limit.
    await syncActivities(services);
    return enqueueActivityTask(() => startSession(services, snapshot));
}

/** Ends the activity of `session`, and removes the alert that following it armed. */
export async function stopFollowing(services, session) {
    await enqueueActivityTask(() => {
        const { sessions, alerts } = useUserStore.getState();
        replaceRecords(
            'sessions',
            sessions.filter(({ id }) => id !== session.id),
        );
        const alert = findDeparture(alerts, session);
        if (alert?.isAutomatic) {
            removeAlert(alert.id);
        }
    });
    await syncActivities(services);
}
