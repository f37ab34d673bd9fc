import { StyleSheet, View } from 'react-native';

import {
    applyFreshness,
    getFreshness,
    getStatusTone,
    hasDeparted,
    isCancelled,
} from '../../includes/departures/display.js';
import { formatFullStatus, formatMainTime } from '../../includes/departures/labels.js';
import { useUserStore } from '../../includes/stores/userStore.js';
import { TONES } from '../../includes/theme.js';
import { formatClockTime } from '../../includes/time.js';
import DataAgeTag from '../departures/DataAgeTag.js';
import MainTime from '../departures/MainTime.js';
import { useNow } from '../hooks/useNow.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppText from '../layout/AppText.js';
import Card from '../layout/Card.js';
import WrappingRow from '../layout/WrappingRow.js';

function LabelledTime({ label, timeMs }) {
    return (
        <View
            accessible
            aria-label={`${label}, ${formatClockTime(timeMs)}`}
            style={styles.labelledTime}
        >
            <AppText variant="caption" color="onSurfaceVariant">
                {label}
            </AppText>
            <AppText variant="time">{formatClockTime(timeMs)}</AppText>
        </View>
    );
}

export default function DepartureTimeCard({ snapshot, hasFailed }) {
    const translate = useTranslator();
    const nowMs = useNow();
    const timeMode = useUserStore((state) => state.settings.timeMode);
    const freshness = getFreshness(snapshot.feedTimestamp, nowMs);
    const departure = applyFreshness(snapshot, freshness);
    const isPast = hasDeparted(departure, nowMs) && !isCancelled(departure);
    const tone = isPast ? 'neutral' : getStatusTone(departure, freshness);

    return (
        <Card style={styles.card}>
            <DataAgeTag
                feedTimestamp={snapshot.feedTimestamp}
                departures={[snapshot]}
                isOutdated={hasFailed}
            />
            <MainTime
                isHero
                time={formatMainTime(departure, { nowMs, timeMode }, translate)}
                isDimmed={freshness !== 'live' || isPast}
                isStruck={isCancelled(departure)}
            />
            <AppText variant="title" color={TONES[tone].text} style={styles.status}>
                {isPast ? translate('trip.departed') : formatFullStatus(departure, translate)}
            </AppText>
            {!isCancelled(departure) && (
                <WrappingRow style={styles.times}>
                    <LabelledTime
                        label={translate('trip.scheduled')}
                        timeMs={departure.scheduledTime}
                    />
                    {departure.predictedTime !== null && (
                        <LabelledTime
                            label={translate('trip.expected')}
                            timeMs={departure.predictedTime}
                        />
                    )}
                </WrappingRow>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 16 },
    status: { maxWidth: '100%', textAlign: 'center' },
    times: { alignSelf: 'stretch', justifyContent: 'space-evenly', marginTop: 14 },
    labelledTime: { alignItems: 'center' },
});
