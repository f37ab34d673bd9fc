import { MAX_ACTIVITY_COUNT } from '../../includes/activities/rules.js';
import { MAX_ALERT_COUNT } from '../../includes/alerts/rules.js';
import { useServices } from '../hooks/useServices.js';
import { useTranslator } from '../hooks/useTranslator.js';
import Banner from '../layout/Banner.js';

const LIMITS = { activityLimit: MAX_ACTIVITY_COUNT, alertLimit: MAX_ALERT_COUNT };
const SYSTEM_SETTING_REFUSALS = ['permissionDenied', 'activitiesDisabled'];

/** Explains a refusal of followDeparture or armAlert. */
export default function RefusalBanner({ refusal }) {
    const { device } = useServices();
    const translate = useTranslator();
    const action = SYSTEM_SETTING_REFUSALS.includes(refusal) && {
        label: translate('common.openSystemSettings'),
        onPress: () => device.openSystemSettings(),
    };
    return <Banner text={translate(`refusals.${refusal}`, LIMITS)} action={action} />;
}
