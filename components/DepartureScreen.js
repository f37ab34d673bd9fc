import { isBoardCurrent } from '../includes/departures/selection.js';
import BoardStatus from './departures/BoardStatus.js';
import FeedBanner from './departures/FeedBanner.js';
import NoticeList from './departures/NoticeList.js';
import { useBoard } from './departures/useBoard.js';
import { useVisibleStops } from './departures/useVisibleStops.js';
import { useNow } from './hooks/useNow.js';
import { useTranslator } from './hooks/useTranslator.js';
import ActionButton from './layout/ActionButton.js';
import Banner from './layout/Banner.js';
import EmptyState from './layout/EmptyState.js';
import ScrollScreen from './layout/ScrollScreen.js';
import ArrivalList from './trip/ArrivalList.js';
import DepartureActions from './trip/DepartureActions.js';
import DepartureHeading from './trip/DepartureHeading.js';
import DepartureTimeCard from './trip/DepartureTimeCard.js';
import { useDepartureSnapshot } from './trip/useDepartureSnapshot.js';

/** The departure sheet. `route.params` is a result of buildReference. */
export default function DepartureScreen({ navigation, route }) {
    const { boardStopId } = route.params;
    const translate = useTranslator();
    const nowMs = useNow();
    const { board, errorCode } = useBoard(boardStopId);
    const { snapshot, notices } = useDepartureSnapshot(route.params, board);
    useVisibleStops([boardStopId]);

    if (!snapshot) {
        return (
            <ScrollScreen>
                <FeedBanner stopIds={[boardStopId]} />
                {isBoardCurrent(board, nowMs) ? (
                    <EmptyState icon="clock-remove-outline" title={translate('trip.notListed')}>
                        <ActionButton
                            variant="filled"
                            label={translate('trip.showBoard')}
                            onPress={() => navigation.popTo('StopDetail', { stopId: boardStopId })}
                        />
                    </EmptyState>
                ) : (
                    <BoardStatus stopId={boardStopId} />
                )}
            </ScrollScreen>
        );
    }
    return (
        <ScrollScreen>
            <DepartureHeading departure={snapshot} />
            <FeedBanner stopIds={[boardStopId]} />
            <DepartureTimeCard snapshot={snapshot} hasFailed={errorCode !== null} />
            <DepartureActions snapshot={snapshot} />
            {snapshot.isPartCancelled && <Banner text={translate('trip.partCancelled')} />}
            <NoticeList notices={notices} />
            {snapshot.tripId !== null && <ArrivalList departure={snapshot} />}
        </ScrollScreen>
    );
}
