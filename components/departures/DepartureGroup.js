import { useNavigation } from '@react-navigation/native';

import { listHeadsigns } from '../../includes/departures/filters.js';
import { buildReference, getDepartureKey } from '../../includes/departures/identity.js';
import { formatPlatform, joinDetails } from '../../includes/departures/labels.js';
import { buildSnapshot } from '../../includes/departures/tracking.js';
import { useTranslator } from '../hooks/useTranslator.js';
import Section from '../layout/Section.js';
import DepartureRow from './DepartureRow.js';

/** The departures of `board` from one platform, or in one direction of a line. */
export default function DepartureGroup({ departures, board }) {
    const navigation = useNavigation();
    const translate = useTranslator();
    const title = joinDetails([
        translate(`departures.${departures[0].mode}`),
        formatPlatform(departures[0], translate) ??
            translate('board.towards', { destination: listHeadsigns(departures).join(' / ') }),
    ]);
    const snapshots = departures.map((departure) => buildSnapshot(departure, board));

    return (
        <Section title={title}>
            {snapshots.map((snapshot) => (
                <DepartureRow
                    key={getDepartureKey(snapshot)}
                    snapshot={snapshot}
                    isGrouped
                    onPress={() => navigation.navigate('Departure', buildReference(snapshot))}
                />
            ))}
        </Section>
    );
}
