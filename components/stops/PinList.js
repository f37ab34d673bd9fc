import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { movePin } from '../../includes/stores/pinActions.js';
import { useUserStore } from '../../includes/stores/userStore.js';
import { useRefreshControl } from '../departures/useRefreshControl.js';
import { useVisibleStops } from '../departures/useVisibleStops.js';
import { useTranslator } from '../hooks/useTranslator.js';
import ActionButton from '../layout/ActionButton.js';
import AppText from '../layout/AppText.js';
import EmptyState from '../layout/EmptyState.js';
import StopsListHeader from './StopsListHeader.js';
import SwipeableStopCard from './SwipeableStopCard.js';

// The cards that fit on screen, assumed until the list has measured them.
const INITIAL_VISIBLE_INDEXES = [0, 1, 2];
// Cards that only scroll past cause no request.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 15, minimumViewTime: 200 };
// After a card's long press, so that the drag does not compete with scrolling or swiping.
const DRAG_ACTIVATION_MS = 520;

function renderCard({ item }) {
    return <SwipeableStopCard pin={item} />;
}

export default function PinList() {
    const navigation = useNavigation();
    const translate = useTranslator();
    const pins = useUserStore((state) => state.pins);
    const refreshControl = useRefreshControl();
    const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_ACTIVATION_MS), []);
    const [visibleIndexes, setVisibleIndexes] = useState(INITIAL_VISIBLE_INDEXES);
    const handleViewableItems = useCallback(
        ({ viewableItems }) => setVisibleIndexes(viewableItems.map(({ index }) => index)),
        [],
    );
    const visibleStopIds = visibleIndexes.flatMap((index) => pins[index]?.stopId ?? []);
    useVisibleStops(visibleStopIds);

    return (
        <ReorderableList
            data={pins}
            keyExtractor={(pin) => pin.id}
            renderItem={renderCard}
            initialNumToRender={INITIAL_VISIBLE_INDEXES.length + 1}
            onReorder={({ from, to }) => movePin(from, to)}
            panGesture={panGesture}
            refreshControl={refreshControl}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={handleViewableItems}
            contentInsetAdjustmentBehavior="automatic"
            ListHeaderComponent={<StopsListHeader visibleStopIds={visibleStopIds} />}
            ListEmptyComponent={
                <EmptyState
                    icon="bus-stop"
                    title={translate('stops.emptyTitle')}
                    text={translate('stops.emptyText')}
                >
                    <ActionButton
                        variant="filled"
                        icon="plus"
                        label={translate('stops.add')}
                        onPress={() => navigation.navigate('Search')}
                    />
                </EmptyState>
            }
            ListFooterComponent={
                pins.length > 0 ? (
                    <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
                        {translate('stops.gestureHint')}
                    </AppText>
                ) : null
            }
        />
    );
}

const styles = StyleSheet.create({
    hint: { paddingHorizontal: 32, paddingTop: 4, paddingBottom: 32, textAlign: 'center' },
});
