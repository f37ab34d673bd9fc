import { memoizeByArgument } from '../memoize.js';
import { findStopByNumber } from '../stops/catalogue.js';
import { cleanStopName } from '../stops/names.js';
import { isRecord, readText } from './fields.js';
import { parseRoute } from './parseRoute.js';
import { parseTimes } from './parseTimes.js';

const cleanHeadsign = memoizeByArgument(cleanStopName);

function parseStatus(row, times) {
    if (row.cancelled === true) {
        return row.partCancelled === true ? 'skipped' : 'cancelled';
    }
    return times.predictedTime === null ? 'scheduled' : 'realtime';
}

function parsePlatform(track, platform, isTrackHidden) {
    const isHidden = isTrackHidden === true || platform?.hidden === true;
    return isHidden ? null : readText(track ?? platform?.text);
}

/**
 * Parses a `Departure` row. Returns null without a usable time or line. `stopId` is null if the
 * row's station is not in the catalogue.
 */
export function parseDeparture(row, { stationNumber, earliestMs, fetchedAt, collectNotices }) {
    if (!isRecord(row)) {
        return null;
    }
    const route = parseRoute(row);
    const times = parseTimes(row, earliestMs);
    if (route === null || times === null) {
        return null;
    }
    const stop = findStopByNumber(readText(row.mainMastExtId ?? row.stopExtId) ?? stationNumber);
    const headsign = cleanHeadsign(readText(row.direction) ?? '');
    const isRunning = row.cancelled !== true;
    const scheduledPlatform = parsePlatform(row.track, row.platform, row.trackHidden);
    const currentPlatform = isRunning
        ? parsePlatform(row.rtTrack, row.rtPlatform, row.rtTrackHidden)
        : null;
    return {
        tripId: readText(row.JourneyDetailRef?.ref),
        routeId: route.id,
        stopId: stop?.id ?? null,
        headsign,
        scheduledTime: times.scheduledTime,
        predictedTime: times.predictedTime,
        delaySec: times.delaySec,
        platform: currentPlatform ?? scheduledPlatform,
        status: parseStatus(row, times),
        fetchedAt,
        shortName: route.shortName,
        mode: route.mode,
        colorHex: route.colorHex,
        replacedMode: route.replacedMode,
        direction: readText(row.directionFlag) ?? headsign,
        scheduledPlatform,
        isPartCancelled: isRunning && row.partCancelled === true,
        noticeIndexes: collectNotices(row),
    };
}
