// The screen reader's text for a departure.
import { hasPlatformChanged, isPredictionStale } from './display.js';
import {
    formatFullStatus,
    formatMainTime,
    formatNeighborStop,
    formatPlatformWithChange,
    formatTripName,
} from './labels.js';

/** Replaces the Ringbahn's direction symbols, which VoiceOver does not pronounce. */
export function expandSymbols(text, translate) {
    return text
        .replace(/[⟳↻]/g, translate('departures.clockwise'))
        .replace(/[⟲↺]/g, translate('departures.anticlockwise'));
}

export function joinSpokenParts(parts, translate) {
    return expandSymbols(parts.filter(Boolean).join(', '), translate);
}

/** Lists the exceptional facts of a row as `{ kind, text }`, for display and for speech. */
export function listRowFlags(departure, { boardStopId, isFollowed, hasAlert }, translate) {
    const flags = {
        platformChanged:
            hasPlatformChanged(departure) && formatPlatformWithChange(departure, translate),
        replacement: departure.replacedMode !== null && translate('departures.replacementBus'),
        neighborStop: formatNeighborStop(departure, boardStopId, translate),
        partCancelled: departure.isPartCancelled && translate('departures.partCancelled'),
        notice: departure.noticeIndexes.length > 0 && translate('departures.notice'),
        followed: isFollowed && translate('activities.following'),
        alert: hasAlert && !isFollowed && translate('alerts.armed'),
    };
    return Object.entries(flags)
        .filter(([, text]) => text)
        .map(([kind, text]) => ({ kind, text }));
}

/** Formats "U8 to Wittenau, 4 minutes, 2 minutes late", followed by the row's flags. */
export function formatSpokenRow(departure, context, translate) {
    return joinSpokenParts(
        [
            formatTripName(departure, translate),
            formatMainTime(departure, context, translate).fullText,
            formatFullStatus(departure, translate),
            isPredictionStale(departure, context.freshness) && translate('status.notLive'),
            ...listRowFlags(departure, context, translate).map(({ text }) => text),
        ],
        translate,
    );
}
