import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App.js';
import { refreshInBackground } from './includes/departures/refreshInBackground.js';
import { registerBackgroundTask } from './includes/platform/backgroundTask.js';
import { device } from './includes/platform/device.js';
import { liveActivities } from './includes/platform/liveActivities.js';
import { notifications } from './includes/platform/notifications.js';
import { widgets } from './includes/platform/widgets.js';
import { createVbbSource } from './includes/vbb/source.js';

const services = {
    departuresSource: createVbbSource({
        baseUrl: process.env.EXPO_PUBLIC_VBB_BASE_URL,
        accessId: process.env.EXPO_PUBLIC_VBB_ACCESS_ID,
    }),
    notifications,
    liveActivities,
    widgets,
    device,
    storage: AsyncStorage,
};

function Root() {
    return <App services={services} />;
}

preventAutoHideAsync();
registerBackgroundTask(() => refreshInBackground(services));
registerRootComponent(Root);
