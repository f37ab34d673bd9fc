import { StyleSheet } from 'react-native';

import { getFreshness } from '../../includes/departures/display.js';
import { formatUpdatedTime, joinDetails } from '../../includes/departures/labels.js';
import { SECOND_MS } from '../../includes/time.js';
import { useNow } from '../hooks/useNow.js';
import { useTranslator } from '../hooks/useTranslator.js';
import Tag from '../layout/Tag.js';

/** States whether `departures` are live, and their age. `isOutdated` overrides a recent feed time. */
export default function DataAgeTag({ feedTimestamp, departures, isOutdated, isHiddenWhenCurrent }) {
    const translate = useTranslator();
    const nowMs = useNow();
    const freshness = getFreshness(feedTimestamp, nowMs);
    const isCurrent = freshness === 'live' && !isOutdated;
    const isPlanned =
        freshness === 'expired' || departures.every(({ status }) => status === 'scheduled');

    if (isCurrent && isHiddenWhenCurrent) {
        return null;
    }
    if (isCurrent && !isPlanned) {
        const count = Math.max(0, Math.round((nowMs - feedTimestamp) / SECOND_MS));
        return (
            <Tag
                tone="live"
                icon="access-point"
                text={translate('feed.live', { count })}
                style={styles.tag}
            />
        );
    }
    const text = joinDetails([
        isPlanned && departures.length > 0 && translate('feed.plannedOnly'),
        formatUpdatedTime(feedTimestamp, nowMs, translate),
    ]);
    return <Tag tone="neutral" icon="history" text={text} style={styles.tag} />;
}

const styles = StyleSheet.create({
    tag: { paddingHorizontal: 10, paddingVertical: 4 },
});
