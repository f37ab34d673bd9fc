import { useCacheStore } from '../stores/cacheStore.js';
import { getCurrentTranslator } from '../stores/deviceStore.js';
import { flushStores } from '../stores/persistence.js';
import { isRequestInFlight } from '../stores/pollingStore.js';
import { replaceRecords, useUserStore } from '../stores/userStore.js';
import {
    buildNotification,
    isAlertExpired,
    isNotificationDue,
    markNotified,
    updateAlert,
} from './rules.js';

async function sendNotification(notifications, dueAlert) {
    try {
        await notifications.showNotification(
            buildNotification(dueAlert, Date.now(), getCurrentTranslator()),
        );
    } catch (error) {
        console.warn(`The notification for alert ${dueAlert.id} failed: ${error.message}`);
        // Restoring the unmarked alert makes the next sync try again.
        const { alerts } = useUserStore.getState();
        replaceRecords(
            'alerts',
            alerts.map((alert) => (alert.id === dueAlert.id ? dueAlert : alert)),
        );
    }
}

/** Updates the alerts from the stored boards, removes expired ones and sends due notifications. */
export async function syncAlerts({ notifications }) {
    const nowMs = Date.now();
    const { boards } = useCacheStore.getState();
    const alerts = useUserStore
        .getState()
        .alerts.map((alert) => updateAlert(alert, boards[alert.boardStopId]))
        // A pending response can still report a delay that postpones the expiry.
        .filter(
            (alert) => !isAlertExpired(alert, nowMs) || isRequestInFlight(alert.boardStopId, nowMs),
        );
    const dueAlerts = alerts.filter((alert) => isNotificationDue(alert, nowMs));
    // Marking is synchronous and is stored before sending, so that neither an overlapping sync nor
    // a relaunch sends a notification twice.
    replaceRecords(
        'alerts',
        alerts.map((alert) => (dueAlerts.includes(alert) ? markNotified(alert) : alert)),
    );
    if (dueAlerts.length > 0) {
        await flushStores();
        await Promise.all(dueAlerts.map((alert) => sendNotification(notifications, alert)));
    }
}
