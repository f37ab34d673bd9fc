import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { followDeparture, stopFollowing } from '../../includes/activities/actions.js';
import { armAlert, removeAlert } from '../../includes/alerts/actions.js';
import { hasDeparted, isCancelled } from '../../includes/departures/display.js';
import { findDeparture } from '../../includes/departures/identity.js';
import { useDeviceStore } from '../../includes/stores/deviceStore.js';
import { useUserStore } from '../../includes/stores/userStore.js';
import { useNow } from '../hooks/useNow.js';
import { useServices } from '../hooks/useServices.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppText from '../layout/AppText.js';
import RefusalBanner from './RefusalBanner.js';
import ToggleButton from './ToggleButton.js';

export default function DepartureActions({ snapshot }) {
    const services = useServices();
    const translate = useTranslator();
    const nowMs = useNow();
    const session = useUserStore((state) => findDeparture(state.sessions, snapshot));
    const alert = useUserStore((state) => findDeparture(state.alerts, snapshot));
    const isDenied = useDeviceStore((state) => state.permission === 'denied');
    const [refusal, setRefusal] = useState(null);
    const canStart = !hasDeparted(snapshot, nowMs) && !isCancelled(snapshot);

    if (!canStart && !session && !alert) {
        return null;
    }

    async function runAction(performAction) {
        setRefusal((await performAction()) ?? null);
    }

    return (
        <View style={styles.actions}>
            {(canStart || session) && (
                <ToggleButton
                    variant={session ? 'tonal' : 'filled'}
                    icon={session ? 'stop-circle-outline' : 'broadcast'}
                    label={translate(session ? 'activities.stop' : 'activities.follow')}
                    onPress={() =>
                        runAction(() =>
                            session
                                ? stopFollowing(services, session)
                                : followDeparture(services, snapshot),
                        )
                    }
                />
            )}
            {(canStart || alert) && (
                <ToggleButton
                    icon={alert ? 'bell-off-outline' : 'bell-ring-outline'}
                    label={translate(alert ? 'alerts.remove' : 'alerts.arm')}
                    onPress={() =>
                        runAction(() =>
                            alert ? removeAlert(alert.id) : armAlert(services, snapshot),
                        )
                    }
                />
            )}
            {/* This banner reads the store, so that granting the permission removes it. */}
            {isDenied && <RefusalBanner refusal="permissionDenied" />}
            {refusal !== null && refusal !== 'permissionDenied' && (
                <RefusalBanner refusal={refusal} />
            )}
            <AppText variant="caption" color="onSurfaceVariant" style={styles.note}>
                {translate('activities.updateLimit')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: 8 },
    note: { paddingHorizontal: 16, textAlign: 'center' },
});
