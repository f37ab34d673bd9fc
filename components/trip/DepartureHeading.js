import { StyleSheet, View } from 'react-native';

import { hasPlatformChanged } from '../../includes/departures/display.js';
import {
    formatHeadsign,
    formatPlatformWithChange,
    formatStopName,
    formatTripName,
} from '../../includes/departures/labels.js';
import { expandSymbols } from '../../includes/departures/speech.js';
import LineBadge from '../departures/LineBadge.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppText from '../layout/AppText.js';
import IconLabel from '../layout/IconLabel.js';
import Tag from '../layout/Tag.js';
import WrappingRow from '../layout/WrappingRow.js';
import ModeLabels from '../stops/ModeLabels.js';

export default function DepartureHeading({ departure }) {
    const translate = useTranslator();
    const isLargeText = useIsLargeText();
    const platform = formatPlatformWithChange(departure, translate);
    return (
        <View style={styles.heading}>
            <View
                accessible
                role="heading"
                aria-label={expandSymbols(formatTripName(departure, translate), translate)}
                style={!isLargeText && styles.titleRow}
            >
                <LineBadge route={departure} />
                <AppText variant="headline" style={styles.title}>
                    {formatHeadsign(departure, translate)}
                </AppText>
            </View>
            <WrappingRow>
                {departure.replacedMode === null ? (
                    <ModeLabels modes={[departure.mode]} />
                ) : (
                    <Tag
                        tone="warning"
                        icon="bus-alert"
                        text={translate('departures.replacementBus')}
                    />
                )}
                <IconLabel
                    text={translate('departures.fromStop', {
                        stop: formatStopName(departure.stopId, translate),
                    })}
                />
                {platform && (
                    <Tag
                        tone={hasPlatformChanged(departure) ? 'warning' : 'neutral'}
                        text={platform}
                    />
                )}
            </WrappingRow>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: 8 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    title: { flexShrink: 1 },
});
