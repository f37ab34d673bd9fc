import { StyleSheet, View } from 'react-native';

import { applyFreshness, getFreshness, isCancelled } from '../../includes/departures/display.js';
import { findDeparture } from '../../includes/departures/identity.js';
import {
    formatHeadsign,
    formatMainTime,
    formatPlatform,
} from '../../includes/departures/labels.js';
import { formatSpokenRow } from '../../includes/departures/speech.js';
import { useUserStore } from '../../includes/stores/userStore.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { useNow } from '../hooks/useNow.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppText from '../layout/AppText.js';
import TouchTarget from '../layout/TouchTarget.js';
import WrappingRow from '../layout/WrappingRow.js';
import LineBadge from './LineBadge.js';
import MainTime from './MainTime.js';
import RowDetails from './RowDetails.js';

/** `snapshot` is a result of buildSnapshot. `isGrouped` omits the platform, which a heading shows. */
export default function DepartureRow({ snapshot, isGrouped, style, ...props }) {
    const translate = useTranslator();
    const nowMs = useNow();
    const isLargeText = useIsLargeText();
    const timeMode = useUserStore((state) => state.settings.timeMode);
    const isFollowed = useUserStore((state) => Boolean(findDeparture(state.sessions, snapshot)));
    const hasAlert = useUserStore((state) => Boolean(findDeparture(state.alerts, snapshot)));

    const freshness = getFreshness(snapshot.feedTimestamp, nowMs);
    const departure = applyFreshness(snapshot, freshness);
    const context = {
        nowMs,
        timeMode,
        freshness,
        isFollowed,
        hasAlert,
        boardStopId: snapshot.boardStopId,
    };
    const badge = <LineBadge route={departure} />;
    const mainTime = (
        <MainTime
            time={formatMainTime(departure, context, translate)}
            isDimmed={freshness !== 'live'}
            isStruck={isCancelled(departure)}
        />
    );

    return (
        <TouchTarget
            aria-label={formatSpokenRow(departure, context, translate)}
            accessibilityHint={formatPlatform(departure, translate) ?? undefined}
            style={[styles.row, style]}
            {...props}
        >
            {!isLargeText && badge}
            <View style={styles.texts}>
                {isLargeText && (
                    <WrappingRow style={styles.stackedHeader}>
                        {badge}
                        {mainTime}
                    </WrappingRow>
                )}
                <AppText
                    variant="strong"
                    isStruck={isCancelled(departure)}
                    numberOfLines={isLargeText ? undefined : 2}
                >
                    {formatHeadsign(departure, translate)}
                </AppText>
                <RowDetails departure={departure} context={context} isGrouped={isGrouped} />
            </View>
            {!isLargeText && mainTime}
        </TouchTarget>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 16,
        paddingVertical: 9,
    },
    texts: { flex: 1, gap: 2 },
    stackedHeader: { justifyContent: 'space-between' },
});
