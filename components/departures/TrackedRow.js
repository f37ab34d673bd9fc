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
        <View style={styles.container}>
            <View style={styles.content}>
                <WrappingRow style={styles.stop}>
                    <IconLabel text={formatStopName(snapshot.boardStopId, translate)} />
                    <DataAgeTag
                        feedTimestamp={snapshot.feedTimestamp}
                        departures={[snapshot]}
                        isHiddenWhenCurrent
                    />
                </WrappingRow>
                <DepartureRow
                    snapshot={snapshot}
                    style={styles.row}
                    onPress={() => navigation.navigate('Departure', buildReference(snapshot))}
                />
            </View>
            <IconAction
                icon={removeIcon}
                label={`${removeLabel}, ${formatTripName(snapshot, translate)}`}
                onPress={onRemove}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
    content: { flex: 1 },
    stop: { paddingLeft: 16, paddingTop: 8 },
    row: { paddingTop: 4, paddingRight: 4 },
});
