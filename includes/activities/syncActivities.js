import { useCacheStore } from '../stores/cacheStore.js';
import { getCurrentLanguage, getCurrentTranslator } from '../stores/deviceStore.js';
import { isRequestInFlight } from '../stores/pollingStore.js';
import { replaceRecords, useUserStore } from '../stores/userStore.js';
import { createTaskQueue } from '../tasks.js';
import { buildActivityContent } from './content.js';
import { advanceSession, getContentVersion } from './rules.js';

/** Serializes every change to the sessions, so that none acts on an outdated list. */
export const enqueueActivityTask = createTaskQueue();

/** Resolves to whether `operation` succeeded. After a failure, the next sync tries again. */
function reportFailure(operation, activityId) {
    return operation.then(
        () => true,
        (error) => {
            console.warn(`The call for Live Activity ${activityId} failed: ${error.message}`);
            return false;
        },
    );
}

/** Resolves to the updated session, or to null if it has ended. */
async function syncSession(liveActivities, previousSession) {
    const nowMs = Date.now();
    const { id, boardStopId } = previousSession;
    const session = advanceSession(
        previousSession,
        useCacheStore.getState().boards[boardStopId],
        nowMs,
    );
    if (session.state === 'ended') {
        // A pending response can still report a delay that postpones the end.
        return isRequestInFlight(boardStopId, nowMs) ? previousSession : null;
    }
    const contentVersion = getContentVersion(session, getCurrentLanguage());
    if (contentVersion === session.contentVersion) {
        return session;
    }
    const content = buildActivityContent(session, nowMs, getCurrentTranslator());
    const isUpdated = await reportFailure(liveActivities.updateActivity(id, content), id);
    return isUpdated ? { ...session, contentVersion } : session;
}

/** Reconciles the sessions with the running Live Activities, and updates or ends each one. */
export function syncActivities({ liveActivities }) {
    return enqueueActivityTask(async () => {
        const runningIds = liveActivities.getActivityIds();
        const results = await Promise.all(
            useUserStore
                .getState()
                .sessions.filter(({ id }) => runningIds.includes(id))
                .map((session) => syncSession(liveActivities, session)),
        );
        const sessions = results.filter((session) => session !== null);
        replaceRecords('sessions', sessions);

        const endedIds = runningIds.filter((id) => !sessions.some((session) => session.id === id));
        await Promise.all(endedIds.map((id) => reportFailure(liveActivities.endActivity(id), id)));
    });
}
