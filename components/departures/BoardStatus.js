import { resumeAndRefresh } from '../../includes/departures/refreshStops.js';
import { getEmptyReason } from '../../includes/departures/selection.js';
import { usePollingStore } from '../../includes/stores/pollingStore.js';
import { useNow } from '../hooks/useNow.js';
import { useServices } from '../hooks/useServices.js';
import { useTranslator } from '../hooks/useTranslator.js';
import InlineStatus from '../layout/InlineStatus.js';
import { useBoard } from './useBoard.js';

/** Explains why a stop shows no departure: loading, a failure, filters, or no service. */
export default function BoardStatus({ stopId, onClearFilters }) {
    const services = useServices();
    const translate = useTranslator();
    const nowMs = useNow();
    const { board, errorCode } = useBoard(stopId);
    const isPaused = usePollingStore((state) => state.pauseCode !== null);
    const reason = getEmptyReason(board, nowMs);

    if (reason === 'outdated' && errorCode === null && !isPaused) {
        return <InlineStatus isLoading text={translate('board.loading')} />;
    }
    const actions = {
        filtered: { label: translate('board.clearFilters'), onPress: onClearFilters },
        outdated: {
            label: translate('common.retry'),
            onPress: () => resumeAndRefresh(services, [stopId]),
        },
    };
    return <InlineStatus text={translate(`board.${reason}`)} action={actions[reason]} />;
}
