import { useState } from 'react';

import { countFilters, getDepartureModes, NO_FILTERS } from '../includes/departures/filters.js';
import {
    getGroupKey,
    groupDepartures,
    selectDepartures,
} from '../includes/departures/selection.js';
import { sortModes } from '../includes/modes.js';
import { findStop } from '../includes/stops/catalogue.js';
import { setStopFilters } from '../includes/stores/pinActions.js';
import BoardStatus from './departures/BoardStatus.js';
import DataAgeTag from './departures/DataAgeTag.js';
import DepartureGroup from './departures/DepartureGroup.js';
import FeedBanner from './departures/FeedBanner.js';
import ModeChips from './departures/ModeChips.js';
import NoticeList from './departures/NoticeList.js';
import StopErrorBanner from './departures/StopErrorBanner.js';
import { useBoard } from './departures/useBoard.js';
import { useRefreshControl } from './departures/useRefreshControl.js';
import { useVisibleStops } from './departures/useVisibleStops.js';
import { useNow } from './hooks/useNow.js';
import { useTranslator } from './hooks/useTranslator.js';
import ActionButton from './layout/ActionButton.js';
import AppText from './layout/AppText.js';
import Card from './layout/Card.js';
import ScrollScreen from './layout/ScrollScreen.js';
import WrappingRow from './layout/WrappingRow.js';
import { usePinActions } from './stops/usePinActions.js';

const ROW_COUNT = 20;

export default function StopDetailScreen({ navigation, route }) {
    const { stopId } = route.params;
    const translate = useTranslator();
    const nowMs = useNow();
    const refreshControl = useRefreshControl();
    const { addPin, deletePin } = usePinActions();
    const { board, errorCode, pin, filters } = useBoard(stopId);
    const [modes, setModes] = useState([]);
    useVisibleStops([stopId]);

    const stop = findStop(stopId);
    const filterCount = countFilters(filters);
    const chipModes = sortModes([
        ...(board?.departures.flatMap(getDepartureModes) ?? []),
        ...modes,
    ]);
    const departures = board
        ? selectDepartures(board, { filters, modes, limit: ROW_COUNT }, nowMs)
        : [];

    function clearFilters() {
        setModes([]);
        setStopFilters(stopId, NO_FILTERS);
    }

    return (
        <ScrollScreen refreshControl={refreshControl}>
            <AppText role="heading" variant="headline">
                {stop.name}
            </AppText>
            <WrappingRow>
                {!stop.name.startsWith(stop.municipality) && (
                    <AppText color="onSurfaceVariant">{stop.municipality}</AppText>
                )}
                {board && <DataAgeTag {...board} isOutdated={errorCode !== null} />}
            </WrappingRow>
            <WrappingRow>
                <ActionButton
                    variant={pin ? 'tonal' : 'filled'}
                    icon={pin ? 'pin-off-outline' : 'pin'}
                    label={translate(pin ? 'stops.unpin' : 'stops.pin')}
                    onPress={() => (pin ? deletePin(pin) : addPin(stop))}
                />
                <ActionButton
                    icon="filter-variant"
                    label={translate(filterCount > 0 ? 'board.filterCount' : 'board.filter', {
                        count: filterCount,
                    })}
                    onPress={() => navigation.navigate('Filter', { stopId })}
                />
            </WrappingRow>
            <FeedBanner stopIds={[stopId]} />
            <StopErrorBanner errorCode={errorCode} />
            {chipModes.length > 1 && (
                <ModeChips modes={chipModes} selectedModes={modes} onChange={setModes} />
            )}
            {groupDepartures(departures).map((group) => (
                <DepartureGroup key={getGroupKey(group[0])} departures={group} board={board} />
            ))}
            {departures.length === 0 && (
                <Card>
                    <BoardStatus stopId={stopId} onClearFilters={clearFilters} />
                </Card>
            )}
            <NoticeList notices={board?.notices ?? []} />
        </ScrollScreen>
    );
}
