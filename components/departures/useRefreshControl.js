import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { getPriorityStopIds, resumeAndRefresh } from '../../includes/departures/refreshStops.js';
import { getRequest } from '../../includes/stores/pollingStore.js';
import { useServices } from '../hooks/useServices.js';

/** Returns the pull-to-refresh control for the visible, followed and alerted stops. */
export function useRefreshControl() {
    const services = useServices();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        const stopIds = getPriorityStopIds();
        resumeAndRefresh(services, stopIds);
        // The spinner does not wait for the timetables and native surfaces, which follow the boards.
        await Promise.all(stopIds.map((stopId) => getRequest(stopId).pendingResult));
        setIsRefreshing(false);
    }

    return <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />;
}
