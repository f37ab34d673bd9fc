import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
    getDisplayTime,
    isCancelled,
    isPredictionStale,
} from '../../includes/departures/display.js';
import { formatFullStatus } from '../../includes/departures/labels.js';
import { joinSpokenParts } from '../../includes/departures/speech.js';
import { formatClockTime } from '../../includes/time.js';
import PunctualityLabel from '../departures/PunctualityLabel.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppText from '../layout/AppText.js';
import IconLabel from '../layout/IconLabel.js';
import WrappingRow from '../layout/WrappingRow.js';

export default function ArrivalRow({ stop, freshness, isLast }) {
    const translate = useTranslator();
    const { colors } = useTheme();
    const isLargeText = useIsLargeText();
    const isSkipped = isCancelled(stop);
    const clockTime = formatClockTime(getDisplayTime(stop));
    const additionalText = stop.isAdditional && translate('trip.additionalStop');
    const spokenParts = [
        stop.name,
        clockTime,
        formatFullStatus(stop, translate),
        isPredictionStale(stop, freshness) && translate('status.notLive'),
        additionalText,
    ];
    const markerColors = {
        borderColor: isSkipped ? colors.error : colors.primary,
        backgroundColor: isLast ? colors.primary : colors.card,
    };

    return (
        <View accessible aria-label={joinSpokenParts(spokenParts, translate)} style={styles.row}>
            <View style={styles.track}>
                <View
                    style={[
                        styles.line,
                        isLast && styles.lastLine,
                        { backgroundColor: colors.primary },
                    ]}
                />
                <View style={[styles.marker, markerColors]} />
            </View>
            <View style={[styles.content, !isLargeText && styles.inlineContent]}>
                <View style={styles.name}>
                    <AppText variant={isLast ? 'strong' : 'body'} isStruck={isSkipped}>
                        {stop.name}
                    </AppText>
                    {additionalText && <IconLabel icon="plus" text={additionalText} />}
                </View>
                <WrappingRow>
                    <PunctualityLabel departure={stop} freshness={freshness} />
                    <AppText variant="strong" isStruck={isSkipped} style={styles.time}>
                        {clockTime}
                    </AppText>
                </WrappingRow>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16 },
    track: { width: 16, alignItems: 'center', justifyContent: 'center' },
    line: { position: 'absolute', top: 0, bottom: 0, width: 3 },
    lastLine: { bottom: '50%' },
    marker: { width: 15, height: 15, borderRadius: 8, borderWidth: 3 },
    content: { flex: 1, paddingVertical: 11 },
    inlineContent: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
    },
    name: { flexShrink: 1 },
    time: { fontVariant: ['tabular-nums'] },
});
