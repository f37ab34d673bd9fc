import {
    hasPlatformChanged,
    isCancelled,
    isOffSchedule,
} from '../../includes/departures/display.js';
import { formatPlatform } from '../../includes/departures/labels.js';
import { listRowFlags } from '../../includes/departures/speech.js';
import { formatClockTime } from '../../includes/time.js';
import { useTranslator } from '../hooks/useTranslator.js';
import AppText from '../layout/AppText.js';
import IconLabel from '../layout/IconLabel.js';
import WrappingRow from '../layout/WrappingRow.js';
import PunctualityLabel from './PunctualityLabel.js';

const FLAG_STYLES = {
    platformChanged: { icon: 'swap-horizontal', color: 'warning' },
    replacement: { icon: 'bus-alert', color: 'warning' },
    neighborStop: { icon: 'walk' },
    partCancelled: { icon: 'alert-outline', color: 'warning' },
    notice: { icon: 'information-outline' },
    followed: { icon: 'broadcast', color: 'primary' },
    alert: { icon: 'bell-ring-outline', color: 'primary' },
};

/** Returns the clock times that the row's main time does not show already. */
function listClockTimes(departure, timeMode) {
    const times = isOffSchedule(departure)
        ? [departure.scheduledTime, departure.predictedTime]
        : [departure.scheduledTime];
    return timeMode === 'clock' || isCancelled(departure) ? times.slice(0, -1) : times;
}

/** The second line of a departure row: clock time, delay, platform and flags. */
export default function RowDetails({ departure, context, isGrouped }) {
    const translate = useTranslator();
    const platform =
        !isGrouped && !hasPlatformChanged(departure) && formatPlatform(departure, translate);
    const flags = listRowFlags(departure, context, translate);

    return (
        <WrappingRow>
            {listClockTimes(departure, context.timeMode).map((timeMs, index) => (
                <AppText
                    key={timeMs}
                    variant="caption"
                    color="onSurfaceVariant"
                    isStruck={index === 0 && isOffSchedule(departure)}
                >
                    {formatClockTime(timeMs)}
                </AppText>
            ))}
            <PunctualityLabel departure={departure} freshness={context.freshness} />
            {platform && (
                <AppText variant="caption" color="onSurfaceVariant">
                    {platform}
                </AppText>
            )}
            {flags.map(({ kind, text }) => (
                <IconLabel key={kind} text={text} {...FLAG_STYLES[kind]} />
            ))}
        </WrappingRow>
    );
}
