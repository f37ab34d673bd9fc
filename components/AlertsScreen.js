import { removeAlert, setAlertThreshold } from '../includes/alerts/actions.js';
import { useDeviceStore } from '../includes/stores/deviceStore.js';
import { SETTING_OPTIONS, useUserStore } from '../includes/stores/userStore.js';
import FeedBanner from './departures/FeedBanner.js';
import TrackedRow from './departures/TrackedRow.js';
import { useTranslator } from './hooks/useTranslator.js';
import ListRow from './layout/ListRow.js';
import OptionList from './layout/OptionList.js';
import Paragraph from './layout/Paragraph.js';
import ScrollScreen from './layout/ScrollScreen.js';
import Section from './layout/Section.js';
import RefusalBanner from './trip/RefusalBanner.js';

export default function AlertsScreen() {
    const translate = useTranslator();
    const alerts = useUserStore((state) => state.alerts);
    const thresholdMin = useUserStore((state) => state.settings.defaultThresholdMin);
    const permission = useDeviceStore((state) => state.permission);

    return (
        <ScrollScreen>
            <FeedBanner stopIds={alerts.map(({ boardStopId }) => boardStopId)} />
            {permission === 'denied' && <RefusalBanner refusal="permissionDenied" />}
            <Section title={translate('alerts.active')}>
                {alerts.map((alert) => (
                    <TrackedRow
                        key={alert.id}
                        snapshot={alert}
                        removeIcon="trash-can-outline"
                        removeLabel={translate('common.delete')}
                        onRemove={() => removeAlert(alert.id)}
                    />
                ))}
                {alerts.length === 0 && <Paragraph>{translate('alerts.empty')}</Paragraph>}
            </Section>
            <Section title={translate('alerts.threshold')}>
                <OptionList
                    options={SETTING_OPTIONS.defaultThresholdMin}
                    value={thresholdMin}
                    formatOption={(count) => translate('departures.minutes', { count })}
                    onChange={setAlertThreshold}
                />
            </Section>
            <Section title={translate('alerts.notifications')}>
                {permission !== 'denied' && <ListRow title={translate(`alerts.${permission}`)} />}
                <Paragraph>{translate('alerts.backgroundLimit')}</Paragraph>
            </Section>
        </ScrollScreen>
    );
}
