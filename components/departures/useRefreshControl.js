import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { getPriorityStopIds, resumeAndRefresh } from '../../includes/departures/refreshStops.js';
import { useServices } from '../hooks/useServices.js';

/** Returns the pull-to-refresh control for the visible, followed and alerted stops. */
export function useRefreshControl() {
    const services = useServices();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        await resumeAndRefresh(services, getPriorityStopIds());
        setIsRefreshing(false);
    }

    return <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />;
}
