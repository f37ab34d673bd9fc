import { removeExpiredEntries } from '../stores/cacheStore.js';
import { advanceClock, CLOCK_STEP_MS } from '../stores/clockStore.js';
import { readDeviceState } from '../stores/deviceStore.js';
import { hasNetworkError, usePollingStore } from '../stores/pollingStore.js';
import { useUserStore } from '../stores/userStore.js';
import { SECOND_MS } from '../time.js';
import { syncWidgets } from '../widgets/syncWidgets.js';
import {
    getPinnedStopIds,
    getPriorityStopIds,
    refreshStops,
    resumeAndRefresh,
    syncTrackedDepartures,
} from './refreshStops.js';
import { selectDueStopIds } from './schedule.js';

/** Calls `runTask` just after each multiple of `intervalMs`. Returns a function that stops it. */
function startAlignedTimer(intervalMs, runTask) {
    let timer;
    function scheduleTask() {
        timer = setTimeout(
            () => {
                scheduleTask();
                runTask();
            },
            intervalMs - (Date.now() % intervalMs) + 1,
        );
    }
    scheduleTask();
    return () => clearTimeout(timer);
}

function refreshDueStops(services) {
    const state = {
        ...usePollingStore.getState(),
        priorityStopIds: getPriorityStopIds(),
        pinnedStopIds: getPinnedStopIds(),
        refreshSec: useUserStore.getState().settings.refreshSec,
    };
    const dueStopIds = selectDueStopIds(state, Date.now());
    if (dueStopIds.length > 0) {
        refreshStops(services, dueStopIds);
    }
}

function handleConnectivityChange(services, isConnected) {
    const { isConnected: wasConnected, pauseCode } = usePollingStore.getState();
    usePollingStore.setState({ isConnected });
    if (isConnected && !wasConnected && pauseCode === null) {
        refreshStops(services, [
            ...getPriorityStopIds(),
            ...getPinnedStopIds().filter(hasNetworkError),
        ]);
    }
}

function handleUserDataChange(services, state, previousState) {
    if (['pins', 'settings', 'widgetConfigs'].some((key) => state[key] !== previousState[key])) {
        // No board is requested, but the timetables and the native surfaces follow the change.
        refreshStops(services, []);
    }
}

/** Runs the clock and the polling while the app is in the foreground. Returns the stop function. */
export function startPolling(services) {
    advanceClock();
    removeExpiredEntries(Date.now());
    readDeviceState(services);
    resumeAndRefresh(services, [...getPriorityStopIds(), ...getPinnedStopIds()]);
    syncTrackedDepartures(services);

    const cleanups = [
        startAlignedTimer(SECOND_MS, () => refreshDueStops(services)),
        startAlignedTimer(CLOCK_STEP_MS, () => {
            advanceClock();
            syncTrackedDepartures(services);
        }),
        usePollingStore.subscribe((state, previousState) => {
            if (state.visibleStopIds !== previousState.visibleStopIds) {
                refreshDueStops(services);
            }
        }),
        useUserStore.subscribe((state, previousState) =>
            handleUserDataChange(services, state, previousState),
        ),
        services.device.addConnectivityListener((isConnected) =>
            handleConnectivityChange(services, isConnected),
        ),
    ];

    return function stopPolling() {
        cleanups.forEach((cleanUp) => cleanUp());
        // iOS can suspend the app before a refresh in progress reaches its widget update.
        syncWidgets(services);
    };
}
