import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { NO_FILTERS } from '../../includes/departures/filters.js';
import { getDepartureKey } from '../../includes/departures/identity.js';
import { selectDepartures } from '../../includes/departures/selection.js';
import { buildSnapshot } from '../../includes/departures/tracking.js';
import { findStop } from '../../includes/stops/catalogue.js';
import { setStopFilters } from '../../includes/stores/pinActions.js';
import BoardStatus from '../departures/BoardStatus.js';
import DepartureRow from '../departures/DepartureRow.js';
import StopErrorBanner from '../departures/StopErrorBanner.js';
import { useBoard } from '../departures/useBoard.js';
import { useNow } from '../hooks/useNow.js';
import { useTranslator } from '../hooks/useTranslator.js';
import Card from '../layout/Card.js';
import InlineStatus from '../layout/InlineStatus.js';
import StopCardHeader from './StopCardHeader.js';

const ROW_COUNT = 3;
// Well before PinList's pan gesture activates and cancels the press.
const LONG_PRESS_MS = 400;

export default function StopCard({ pin, onPress, onDelete }) {
    const translate = useTranslator();
    const nowMs = useNow();
    const dragHandlers = { onLongPress: useReorderableDrag(), delayLongPress: LONG_PRESS_MS };
    const { stopId } = pin;
    const { board, errorCode } = useBoard(stopId);

    if (findStop(stopId) === null) {
        return (
            <Card>
                <StopCardHeader pin={pin} onDelete={onDelete} {...dragHandlers} />
                <InlineStatus
                    text={translate('stops.notInCatalogue')}
                    action={{ label: translate('common.delete'), onPress: onDelete }}
                />
            </Card>
        );
    }

    const departures = board
        ? selectDepartures(board, { filters: pin, limit: ROW_COUNT }, nowMs)
        : [];
    const pressHandlers = { onPress, ...dragHandlers };
    return (
        <Pressable accessible={false} {...pressHandlers}>
            <Card>
                <StopCardHeader pin={pin} onDelete={onDelete} {...pressHandlers} />
                <StopErrorBanner errorCode={errorCode} style={styles.banner} />
                {departures.map((departure) => (
                    <DepartureRow
                        key={getDepartureKey(departure)}
                        snapshot={buildSnapshot(departure, board)}
                        {...pressHandlers}
                    />
                ))}
                {departures.length === 0 && (
                    <BoardStatus
                        stopId={stopId}
                        onClearFilters={() => setStopFilters(stopId, NO_FILTERS)}
                    />
                )}
            </Card>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: 12, marginVertical: 4 },
});
