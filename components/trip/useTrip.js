import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { isRetryable } from '../../includes/departures/schedule.js';
import { fetchTrip } from '../../includes/departures/trip.js';
import { logFeedError } from '../../includes/stores/feedMetaStore.js';
import { MINUTE_MS } from '../../includes/time.js';
import { useServices } from '../hooks/useServices.js';

// VBB allows a private access ID 60 journeyDetail requests an hour.
const REQUEST_INTERVAL_MS = MINUTE_MS;

/** Requests the trip of `departure` on mount and then once a minute. `trip` is null until loaded. */
export function useTrip(departure) {
    const { departuresSource } = useServices();
    const [{ trip, errorCode }, setResult] = useState({ trip: null, errorCode: null });
    const [retryCount, setRetryCount] = useState(0);
    // An effect event, so that an updated `departure` causes no extra request.
    const requestTrip = useEffectEvent(() => fetchTrip(departuresSource, departure));

    useEffect(() => {
        async function refreshTrip() {
            if (AppState.currentState === 'background') {
                return;
            }
            try {
                setResult({ trip: await requestTrip(), errorCode: null });
            } catch (error) {
                logFeedError(error, Date.now());
                setResult((result) => ({ ...result, errorCode: error.code }));
                if (!isRetryable(error.code)) {
                    clearInterval(timer);
                }
            }
        }
        const timer = setInterval(refreshTrip, REQUEST_INTERVAL_MS);
        refreshTrip();
        return () => clearInterval(timer);
    }, [retryCount]);

    function retryRequest() {
        setResult({ trip, errorCode: null });
        setRetryCount(retryCount + 1);
    }

    return { trip, errorCode, retryRequest };
}
