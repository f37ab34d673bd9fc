import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startPolling } from '../../includes/departures/polling.js';
import { useServices } from './useServices.js';

/** Polls unless the app is in the background. In the 'inactive' state it is still on screen. */
export function useForegroundPolling() {
    const services = useServices();

    useEffect(() => {
        let stopPolling = null;
        function handleAppState(appState) {
            if (appState === 'background') {
                stopPolling?.();
                stopPolling = null;
            } else {
                stopPolling ??= startPolling(services);
            }
        }
        handleAppState(AppState.currentState);
        const subscription = AppState.addEventListener('change', handleAppState);
        return () => {
            subscription.remove();
            stopPolling?.();
        };
    }, [services]);
}
