import { addEventListener as addNetworkListener, configure } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';

// By default NetInfo polls a Google URL. The app contacts no host but the feed's.
configure({ reachabilityShouldRun: () => false });

export const device = {
    createUuid: randomUUID,

    openSystemSettings: Linking.openSettings,

    getLanguageCodes() {
        return getLocales().map(({ languageCode }) => languageCode);
    },

    addConnectivityListener(listener) {
        // `isConnected` is null while the state is unknown.
        return addNetworkListener(({ isConnected }) => listener(isConnected !== false));
    },

    /** Calls `listener(url)` once for each link, also the one that launched the app. */
    addUrlListener(listener) {
        function handleUrl({ url }) {
            if (url) {
                Linking.clearInitialURL();
                listener(url);
            }
        }
        handleUrl({ url: Linking.getLinkingURL() });
        const subscription = Linking.addEventListener('url', handleUrl);
        return () => subscription.remove();
    },
};
