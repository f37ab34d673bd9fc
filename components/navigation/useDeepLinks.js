import { useEffect } from 'react';

import { resumeAndRefresh } from '../../includes/departures/refreshStops.js';
import { isAppUrl, parseAppUrl } from '../../includes/links.js';
import { getCurrentTranslator } from '../../includes/stores/deviceStore.js';
import { useServices } from '../hooks/useServices.js';
import { showToast } from '../layout/ToastHost.js';

function openUrl(url, navigation, services) {
    if (!isAppUrl(url)) {
        return;
    }
    const route = parseAppUrl(url);
    const routes = route === null || route.name === 'Stops' ? [] : [route];
    navigation.reset({ index: routes.length, routes: [{ name: 'Stops' }, ...routes] });
    if (route === null) {
        showToast(getCurrentTranslator()('common.invalidLink'));
    } else if (route.params) {
        resumeAndRefresh(services, [route.params.boardStopId ?? route.params.stopId]);
    }
}

/** Opens the links of widgets, Live Activities and notifications once the navigator `isReady`. */
export function useDeepLinks(navigation, isReady) {
    const services = useServices();

    useEffect(() => {
        if (!isReady) {
            return undefined;
        }
        const { device, notifications } = services;
        const handleUrl = (url) => openUrl(url, navigation, services);
        const cleanups = [
            device.addUrlListener(handleUrl),
            notifications.addTapListener(handleUrl),
        ];
        return () => cleanups.forEach((cleanUp) => cleanUp());
    }, [isReady, navigation, services]);
}
