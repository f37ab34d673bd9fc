import { getBadgeStyle } from '../color.js';
import { getFreshness, getStatusTone } from '../departures/display.js';
import {
    formatFullStatus,
    formatHeadsign,
    formatMainTime,
    formatStatus,
    formatUpdatedTime,
    joinMainTime,
} from '../departures/labels.js';
import { getEmptyReason } from '../departures/selection.js';
import { memoizeByArgument } from '../memoize.js';
import { getPinName } from '../stops/catalogue.js';

/** A row is an array, because keys would double the size of the timeline. */
function buildRow(departure, { nowMs, timeMode, freshness }, translate) {
    const { fillColor, textColor, isPill } = getBadgeStyle(departure);
    const mainTime = formatMainTime(departure, { nowMs, timeMode }, translate);
    return [
        departure.shortName,
        formatHeadsign(departure, translate),
        joinMainTime(mainTime),
        formatStatus(departure, translate),
        `${mainTime.fullText}, ${formatFullStatus(departure, translate)}`,
        getStatusTone(departure, freshness),
        fillColor,
        textColor,
        isPill,
    ];
}

/** Returns the content of a pin that has no cached board. */
export function buildUncachedContent(pin, translate) {
    return { name: getPinName(pin), rows: [], message: translate('widgets.outdated') };
}

/** Returns what widgets show for one pin in each of `periods`, which are `{ startMs, endMs }`. */
export function buildStopContents({ pin, board, schedule }, { periods, timeMode }, translate) {
    const name = getPinName(pin);
    const buildPlannedRow = memoizeByArgument((departure) =>
        buildRow(departure, { timeMode: 'clock', freshness: 'expired' }, translate),
    );

    return periods.map((period) => {
        // An entry is displayed until `endMs`, so it has the freshness of that instant.
        const freshness = getFreshness(board.feedTimestamp, period.endMs);
        const isLive = freshness === 'live';
        const rows = schedule
            .selectRows(period)
            .map((departure) =>
                freshness === 'expired' || !board.departures.includes(departure)
                    ? buildPlannedRow(departure)
                    : buildRow(
                          departure,
                          { nowMs: period.startMs, timeMode, freshness },
                          translate,
                      ),
            );
        const updatedText = formatUpdatedTime(board.feedTimestamp, period.endMs, translate);
        if (rows.length > 0) {
            return { name, updatedText, isLive, rows };
        }
        const message = translate(`widgets.${getEmptyReason(board, period.endMs)}`);
        return { name, updatedText, rows, message };
    });
}
