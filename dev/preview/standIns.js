import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** What iOS would hold. As on a phone, activities and the permission outlast a reload. */
export const useSystemStore = create(
    persist(
        () => ({ activities: [], timeline: [], notifications: [], permission: 'undetermined' }),
        {
            name: 'preview/system',
            partialize: ({ activities, permission }) => ({ activities, permission }),
        },
    ),
);

const { getState, setState } = useSystemStore;
const urlListeners = new Set();

/** Delivers a tap on a widget, a Live Activity or a notification. */
export function openAppUrl(url) {
    urlListeners.forEach((listener) => listener(url));
}

export const device = {
    createUuid: () => crypto.randomUUID(),
    getLanguageCodes: () => navigator.languages.map((tag) => tag.split('-')[0]),
    openSystemSettings: () => alert('On an iPhone this opens the system settings.'),
    addConnectivityListener(listener) {
        const controller = new AbortController();
        for (const eventName of ['online', 'offline']) {
            window.addEventListener(eventName, () => listener(navigator.onLine), {
                signal: controller.signal,
            });
        }
        return () => controller.abort();
    },
    addUrlListener(listener) {
        urlListeners.add(listener);
        return () => urlListeners.delete(listener);
    },
};

export const notifications = {
    getPermission: async () => getState().permission,
    async requestPermission() {
        setState(({ permission }) => ({
            permission: permission === 'denied' ? 'denied' : 'granted',
        }));
        return getState().permission;
    },
    showNotification: async (notification) =>
        setState({ notifications: [notification, ...getState().notifications] }),
    // The preview delivers taps through openAppUrl.
    addTapListener: () => () => {},
};

export const liveActivities = {
    getActivityIds: () => getState().activities.map(({ id }) => id),
    startActivity(content, url) {
        const id = crypto.randomUUID();
        setState({ activities: [...getState().activities, { id, url, ...content }] });
        return id;
    },
    updateActivity: async (id, content) =>
        setState({
            activities: getState().activities.map((activity) =>
                activity.id === id ? { ...activity, ...content } : activity,
            ),
        }),
    endActivity: async (id) =>
        setState({ activities: getState().activities.filter((activity) => activity.id !== id) }),
};

export const widgets = {
    updateTimeline: (timeline) => setState({ timeline }),
    // The preview has no system widget editor.
    setStopOptions: () => {},
};
