import { findDeparture } from '../departures/identity.js';
import { requestPermission } from '../stores/deviceStore.js';
import { replaceRecords, updateSettings, useUserStore } from '../stores/userStore.js';
import { buildAlert, MAX_ALERT_COUNT } from './rules.js';

/** Adds an alert unless `snapshot` has one. Returns null, or the refusal 'alertLimit'. */
export function addAlert({ device }, snapshot, { isAutomatic }) {
    const { alerts, settings } = useUserStore.getState();
    if (findDeparture(alerts, snapshot)) {
        return null;
    }
    if (alerts.length >= MAX_ALERT_COUNT) {
        return 'alertLimit';
    }
    const id = device.createUuid();
    const alert = buildAlert(snapshot, {
        id,
        thresholdMin: settings.defaultThresholdMin,
        isAutomatic,
    });
    replaceRecords('alerts', [...alerts, alert]);
    return null;
}

/** "Alert me on delay". Resolves to null, or to the refusal 'permissionDenied' or 'alertLimit'. */
export async function armAlert(services, snapshot) {
    if (!(await requestPermission(services.notifications))) {
        return 'permissionDenied';
    }
    return addAlert(services, snapshot, { isAutomatic: false });
}

export function removeAlert(alertId) {
    replaceRecords(
        'alerts',
        useUserStore.getState().alerts.filter(({ id }) => id !== alertId),
    );
}

/** Sets the threshold of the existing alerts and of future ones. */
export function setAlertThreshold(thresholdMin) {
    replaceRecords(
        'alerts',
        useUserStore.getState().alerts.map((alert) => ({ ...alert, thresholdMin })),
    );
    updateSettings({ defaultThresholdMin: thresholdMin });
}
