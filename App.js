import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from './components/hooks/useServices.js';
import ErrorBoundary from './components/layout/ErrorBoundary.js';
import ThemeProvider from './components/layout/ThemeProvider.js';
import ToastHost from './components/layout/ToastHost.js';
import Navigator from './components/navigation/Navigator.js';
import StorageErrorScreen from './components/StorageErrorScreen.js';
import { loadStores, usePersistenceStore } from './includes/stores/persistence.js';
import { FONTS } from './includes/theme.js';

const FONT_ASSETS = {
    [FONTS.regular]: Figtree_400Regular,
    [FONTS.semibold]: Figtree_600SemiBold,
    [FONTS.bold]: Figtree_700Bold,
};

export default function App({ services }) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const status = usePersistenceStore((state) => state.status);
    const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

    useEffect(() => {
        loadStores(services);
    }, [services]);

    useEffect(() => {
        if (!isLoading) {
            hideSplashScreen();
        }
    }, [isLoading]);

    if (isLoading) {
        return null;
    }
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <ServicesContext value={services}>
                    <ThemeProvider>
                        <ErrorBoundary>
                            {status === 'ready' ? (
                                <Navigator />
                            ) : (
                                <StorageErrorScreen status={status} />
                            )}
                        </ErrorBoundary>
                        <ToastHost />
                    </ThemeProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
