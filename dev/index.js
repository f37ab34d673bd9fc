// The browser preview's entry point. It hands stand-ins for the iOS services to the real App.
import AsyncStorage from '@react-native-async-storage/async-storage';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';

import App from '../App.js';
import { createVbbSource } from '../includes/vbb/source.js';
import { DEV_SERVER_URL } from './preview/devServerClient.js';
import Preview from './preview/Preview.js';
import { device, liveActivities, notifications, widgets } from './preview/standIns.js';

const accessId = process.env.EXPO_PUBLIC_VBB_ACCESS_ID;
const baseUrl = accessId ? process.env.EXPO_PUBLIC_VBB_BASE_URL : DEV_SERVER_URL;
const departuresSource = createVbbSource({ baseUrl, accessId });
const services = {
    departuresSource,
    device,
    liveActivities,
    notifications,
    storage: AsyncStorage,
    widgets,
};

// The iOS build embeds this font.
loadFonts({ MaterialDesignIcons: iconFont });
registerRootComponent(() => (
    <Preview isSimulated={!accessId} services={services}>
        <App services={services} />
    </Preview>
));
