import { StyleSheet } from 'react-native';

import { applyFreshness } from '../../includes/departures/display.js';
import { getTripFreshness, selectLaterStops } from '../../includes/departures/trip.js';
import DataAgeTag from '../departures/DataAgeTag.js';
import { useNow } from '../hooks/useNow.js';
import { useTranslator } from '../hooks/useTranslator.js';
import InlineStatus from '../layout/InlineStatus.js';
import Section from '../layout/Section.js';
import WrappingRow from '../layout/WrappingRow.js';
import ArrivalRow from './ArrivalRow.js';
import { useTrip } from './useTrip.js';

function LaterStops({ trip, departure, hasFailed }) {
    const translate = useTranslator();
    const freshness = getTripFreshness(trip, departure, useNow());
    const stops = selectLaterStops(trip.stops, departure);
    if (stops.length === 0) {
        return <InlineStatus text={translate('trip.noLaterStops')} />;
    }
    return (
        <>
            <WrappingRow style={styles.age}>
                <DataAgeTag
                    feedTimestamp={trip.feedTimestamp}
                    departures={stops}
                    isOutdated={hasFailed || freshness !== 'live'}
                />
            </WrappingRow>
            {stops.map((stop, index) => (
                <ArrivalRow
                    key={index}
                    stop={applyFreshness(stop, freshness)}
                    freshness={freshness}
                    isLast={index === stops.length - 1}
                />
            ))}
        </>
    );
}

export default function ArrivalList({ departure }) {
    const translate = useTranslator();
    const { trip, errorCode, retryRequest } = useTrip(departure);
    const hasFailed = errorCode !== null;
    return (
        <Section title={translate('trip.arrivals')}>
            {hasFailed && (
                <InlineStatus
                    text={translate(`feedErrors.${errorCode}`)}
                    action={{ label: translate('common.retry'), onPress: retryRequest }}
                />
            )}
            {trip === null && !hasFailed && (
                <InlineStatus isLoading text={translate('trip.loading')} />
            )}
            {trip !== null && (
                <LaterStops trip={trip} departure={departure} hasFailed={hasFailed} />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    age: { paddingHorizontal: 16, paddingVertical: 8 },
});
