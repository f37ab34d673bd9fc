import { StyleSheet, View } from 'react-native';

import { countFilters } from '../../includes/departures/filters.js';
import { findStop, getPinName } from '../../includes/stops/catalogue.js';
import { movePin } from '../../includes/stores/pinActions.js';
import DataAgeTag from '../departures/DataAgeTag.js';
import { useBoard } from '../departures/useBoard.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppIcon from '../layout/AppIcon.js';
import AppText from '../layout/AppText.js';
import IconLabel from '../layout/IconLabel.js';
import TouchTarget from '../layout/TouchTarget.js';
import WrappingRow from '../layout/WrappingRow.js';
import ModeLabels from './ModeLabels.js';

/** A card's name and modes. Its accessibility actions replace the drag and swipe gestures. */
export default function StopCardHeader({ pin, onDelete, ...props }) {
    const translate = useTranslator();
    const { board, errorCode } = useBoard(pin.stopId);
    const actionHandlers = {
        moveUp: () => movePin(pin.position, pin.position - 1),
        moveDown: () => movePin(pin.position, pin.position + 1),
        delete: onDelete,
    };

    return (
        <TouchTarget
            accessibilityActions={[
                { name: 'moveUp', label: translate('stops.moveUp') },
                { name: 'moveDown', label: translate('stops.moveDown') },
                { name: 'delete', label: translate('common.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]()}
            style={styles.header}
            {...props}
        >
            <View style={styles.titleRow}>
                <AppText role="heading" variant="title" style={styles.title}>
                    {getPinName(pin)}
                </AppText>
                {props.onPress && <AppIcon name="chevron-right" />}
            </View>
            <WrappingRow>
                <ModeLabels modes={findStop(pin.stopId)?.modes ?? []} />
                {countFilters(pin) > 0 && (
                    <IconLabel
                        icon="filter-variant"
                        color="primary"
                        text={translate('stops.filtered')}
                    />
                )}
                {board && (
                    <DataAgeTag {...board} isOutdated={errorCode !== null} isHiddenWhenCurrent />
                )}
            </WrappingRow>
        </TouchTarget>
    );
}

const styles = StyleSheet.create({
    header: { gap: 4, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 6 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    title: { flex: 1 },
});
