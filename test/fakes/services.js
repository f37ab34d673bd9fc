import { createFakeSource } from './departuresSource.js';

/** Returns `[addListener, emitEvent]`. */
function createEmitter() {
    const listeners = new Set();
    function addListener(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    }
    return [addListener, (value) => listeners.forEach((listener) => listener(value))];
}

function createFakeStorage() {
    const values = new Map();
    return {
        values,
        getAllKeys: async () => [...values.keys()],
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => values.set(key, value),
        removeItem: async (key) => values.delete(key),
    };
}

function createFakeDevice() {
    const [addConnectivityListener, emitConnectivity] = createEmitter();
    const [addUrlListener, emitUrl] = createEmitter();
    let uuidCount = 0;
    const device = {
        languageCodes: ['en'],
        initialUrl: null,
        settingsOpenCount: 0,
        createUuid: () => `uuid-${(uuidCount += 1)}`,
        getLanguageCodes: () => device.languageCodes,
        openSystemSettings: () => (device.settingsOpenCount += 1),
        addConnectivityListener,
        emitConnectivity,
        addUrlListener(listener) {
            if (device.initialUrl !== null) {
                listener(device.initialUrl);
            }
            return addUrlListener(listener);
        },
        emitUrl,
    };
    return device;
}

function createFakeNotifications() {
    const [addTapListener, emitTap] = createEmitter();
    const notifications = {
        permission: 'undetermined',
        promptCount: 0,
        shown: [],
        getPermission: async () => notifications.permission,
        async requestPermission() {
            if (notifications.permission === 'undetermined') {
                notifications.promptCount += 1;
                notifications.permission = 'granted';
            }
            return notifications.permission;
        },
        showNotification: async (notification) => notifications.shown.push(notification),
        addTapListener,
        emitTap,
    };
    return notifications;
}

function createFakeLiveActivities() {
    let startCount = 0;
    const liveActivities = {
        isEnabled: true,
        running: [],
        updateCount: 0,
        getActivityIds: () => liveActivities.running.map(({ id }) => id),
        startActivity(content, url) {
            if (!liveActivities.isEnabled) {
                throw new Error('Live Activities are not enabled.');
            }
            const id = `activity-${(startCount += 1)}`;
            liveActivities.running.push({ id, url, ...content });
            return id;
        },
        async updateActivity(activityId, content) {
            liveActivities.updateCount += 1;
            Object.assign(
                liveActivities.running.find(({ id }) => id === activityId),
                content,
            );
        },
        async endActivity(activityId) {
            liveActivities.running = liveActivities.running.filter(({ id }) => id !== activityId);
        },
    };
    return liveActivities;
}

function createFakeWidgets() {
    const widgets = {
        timeline: [],
        stopOptions: [],
        writeCount: 0,
        setStopOptions: (options) => (widgets.stopOptions = options),
        updateTimeline(timeline) {
            widgets.timeline = timeline;
            widgets.writeCount += 1;
        },
    };
    return widgets;
}

export function createFakeServices() {
    return {
        departuresSource: createFakeSource(),
        device: createFakeDevice(),
        liveActivities: createFakeLiveActivities(),
        notifications: createFakeNotifications(),
        storage: createFakeStorage(),
        widgets: createFakeWidgets(),
    };
}
