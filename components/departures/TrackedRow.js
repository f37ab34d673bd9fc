import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { buildReference } from '../../includes/departures/identity.js';
import { formatStopName, formatTripName } from '../../includes/departures/labels.js';
import { useTranslator } from '../hooks/useTranslator.js';
import IconAction from '../layout/IconAction.js';
import IconLabel from '../layout/IconLabel.js';
import WrappingRow from '../layout/WrappingRow.js';
import DataAgeTag from './DataAgeTag.js';
import DepartureRow from './DepartureRow.js';

/** A followed or alerted departure, with its stop and a button that removes it. */
export default function TrackedRow({ snapshot, removeIcon, removeLabel, onRemove }) {
    const navigation = useNavigation();
    const translate = useTranslator();
    return (
        <View>
            <View style={styles.header}>
                <WrappingRow style={styles.stop}>
                    <IconLabel text={formatStopName(snapshot.boardStopId, translate)} />
                    <DataAgeTag
                        feedTimestamp={snapshot.feedTimestamp}
                        departures={[snapshot]}
                        isHiddenWhenCurrent
                    />
                </WrappingRow>
                <IconAction
                    icon={removeIcon}
                    label={`${removeLabel}, ${formatTripName(snapshot, translate)}`}
                    onPress={onRemove}
                />
            </View>
            <DepartureRow
                snapshot={snapshot}
                style={styles.row}
                onPress={() => navigation.navigate('Departure', buildReference(snapshot))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 6 },
    stop: { flex: 1 },
    row: { paddingTop: 0 },
});
