import * as Notifications from 'expo-notifications';

// Without a handler, iOS shows no notification while the app is in the foreground.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

export const notifications = {
    async getPermission() {
        return (await Notifications.getPermissionsAsync()).status;
    },

    async requestPermission() {
        const options = { ios: { allowAlert: true, allowSound: true } };
        return (await Notifications.requestPermissionsAsync(options)).status;
    },

    async showNotification({ title, body, url }) {
        await Notifications.scheduleNotificationAsync({
            content: { title, body, sound: true, data: { url } },
            trigger: null,
        });
    },

    /** Calls `listener(url)` for each tap on a notification, also the one that launched the app. */
    addTapListener(listener) {
        function handleResponse(response) {
            const url = response?.notification.request.content.data?.url;
            if (url) {
                Notifications.clearLastNotificationResponse();
                listener(url);
            }
        }
        handleResponse(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        return () => subscription.remove();
    },
};
