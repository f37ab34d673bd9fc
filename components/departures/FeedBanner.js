import { formatUpdatedTime } from '../../includes/departures/labels.js';
import { getPriorityStopIds, resumeAndRefresh } from '../../includes/departures/refreshStops.js';
import { useCacheStore } from '../../includes/stores/cacheStore.js';
import { usePollingStore } from '../../includes/stores/pollingStore.js';
import { useNow } from '../hooks/useNow.js';
import { useServices } from '../hooks/useServices.js';
import { useTranslator } from '../hooks/useTranslator.js';
import Banner from '../layout/Banner.js';

/** Names what keeps `stopIds` from refreshing: a paused feed, or no connection. */
export default function FeedBanner({ stopIds, style }) {
    const services = useServices();
    const translate = useTranslator();
    const nowMs = useNow();
    const { pauseCode, isConnected, requests } = usePollingStore();
    const boards = useCacheStore((state) => state.boards);

    if (pauseCode !== null) {
        const action = pauseCode !== 'notConfigured' && {
            label: translate('common.retry'),
            onPress: () => resumeAndRefresh(services, getPriorityStopIds()),
        };
        return <Banner text={translate(`feedErrors.${pauseCode}`)} action={action} style={style} />;
    }
    const offlineStopIds = stopIds.filter(
        (stopId) => !isConnected || requests[stopId]?.errorCode === 'network',
    );
    if (offlineStopIds.length === 0) {
        return null;
    }
    const timestamps = offlineStopIds.flatMap((stopId) => boards[stopId]?.feedTimestamp ?? []);
    const ageSuffix =
        timestamps.length > 0
            ? ` – ${formatUpdatedTime(Math.min(...timestamps), nowMs, translate)}`
            : '';
    return (
        <Banner
            icon="cloud-off-outline"
            text={translate('feed.offline') + ageSuffix}
            style={style}
        />
    );
}
