import { syncActivities } from '../activities/syncActivities.js';
import { syncAlerts } from '../alerts/syncAlerts.js';
import { findStop } from '../stops/catalogue.js';
import { hasNetworkError, usePollingStore } from '../stores/pollingStore.js';
import { useUserStore } from '../stores/userStore.js';
import { refreshTimetables } from '../widgets/refreshTimetables.js';
import { syncWidgets } from '../widgets/syncWidgets.js';
import { requestBoard } from './requestBoard.js';
import { advanceBackoff, FEED_PAUSE_CODES } from './schedule.js';

/** Returns the stops whose boards list a followed or alerted departure. */
export function getTrackedStopIds() {
    const { sessions, alerts } = useUserStore.getState();
    return [...sessions, ...alerts].map(({ boardStopId }) => boardStopId).filter(findStop);
}

/** Returns the stops that refresh at the user's interval, visible ones first. */
export function getPriorityStopIds() {
    return [...usePollingStore.getState().visibleStopIds.filter(findStop), ...getTrackedStopIds()];
}

export function getPinnedStopIds() {
    return useUserStore
        .getState()
        .pins.map(({ stopId }) => stopId)
        .filter(findStop);
}

function recordResult(result) {
    const { backoff } = usePollingStore.getState();
    if (FEED_PAUSE_CODES.includes(result)) {
        usePollingStore.setState({ pauseCode: result });
    } else if (result === 'network') {
        usePollingStore.setState({ backoff: advanceBackoff(backoff, Date.now()) });
    } else if (result === 'success') {
        const isStillFailing = getPriorityStopIds().some(hasNetworkError);
        usePollingStore.setState({ isConnected: true, backoff: isStillFailing ? backoff : null });
    }
}

/** Applies the stored boards and the current time to the alerts and the Live Activities. */
export function syncTrackedDepartures(services) {
    return Promise.all([syncAlerts(services), syncActivities(services)]);
}

/** The one refresh path: requests the boards of `stopIds`, then updates every native surface. */
export async function refreshStops(services, stopIds) {
    await Promise.all(
        stopIds.map((stopId) => requestBoard(services.departuresSource, stopId).then(recordResult)),
    );
    await syncTrackedDepartures(services);
    await refreshTimetables(services.departuresSource);
    await syncWidgets(services);
}

/** Like refreshStops, for a pull or a return to the foreground: it also ends a polling pause. */
export function resumeAndRefresh(services, stopIds) {
    usePollingStore.setState({ pauseCode: null });
    return refreshStops(services, stopIds);
}
