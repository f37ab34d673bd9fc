// Formats simulated trips as VBB's ReST API does.
import { findStopByNumber, getStationNumber } from '../../includes/stops/catalogue.js';
import {
    formatBerlinDate,
    formatClockTime,
    MINUTE_MS,
    parseWallTime,
    resolveWallTime,
} from '../../includes/time.js';
import { listBoardPatterns } from './patterns.js';
import { getScheduledMin, getTripState, listTrips, PRODUCTS } from './simulation.js';

const RING_HEADSIGNS = { S41: 'Ringbahn S41 ⟳', S42: 'Ringbahn S42 ⟲' };
const CANCELLATION_MESSAGE = {
    act: true,
    head: 'Einzelne Fahrtausfälle',
    text: 'Wegen einer <b>technischen Störung</b> fallen einzelne Fahrten aus (simuliert).',
};

function buildSuccess(fields, nowMs) {
    return {
        status: 200,
        body: { ...fields, serverVersion: '2.53.2', planRtTs: new Date(nowMs).toISOString() },
    };
}

function formatTimes(trip, stopIndex) {
    const scheduledMs = getScheduledMin(trip, stopIndex) * MINUTE_MS;
    const predictedMs = scheduledMs + trip.delayMin * MINUTE_MS;
    return {
        date: formatBerlinDate(scheduledMs),
        time: `${formatClockTime(scheduledMs)}:00`,
        ...(trip.delayMin !== null && {
            rtDate: formatBerlinDate(predictedMs),
            rtTime: `${formatClockTime(predictedMs)}:00`,
        }),
    };
}

function formatDeparture(trip, stopIndex) {
    const { name, product, stops, directionFlag } = trip.pattern;
    const tracks = {
        subway: `${directionFlag} (${name})`,
        regional: directionFlag,
        suburban: String(Number(directionFlag) + 2),
    };
    return {
        JourneyDetailRef: { ref: trip.tripId },
        ProductAtStop: { name, line: name, cls: PRODUCTS[product].productClass },
        stop: stops[stopIndex].name,
        mainMastExtId: getStationNumber(stops[stopIndex].id),
        direction: RING_HEADSIGNS[name] ?? stops.at(-1).name.replace(/( \(|\/)[^,]*$/, ''),
        directionFlag,
        track: tracks[product],
        ...formatTimes(trip, stopIndex),
        ...(trip.isCancelled && { cancelled: true, Messages: { Message: [CANCELLATION_MESSAGE] } }),
    };
}

export function buildBoardResponse({ id, date, time, duration = 60, maxJourneys }, nowMs) {
    const stop = findStopByNumber(id);
    if (stop === null) {
        return { status: 400, body: { errorCode: 'SVC_LOC' } };
    }
    const fromMs = date ? resolveWallTime(parseWallTime(date, time), nowMs) : nowMs;
    const fromMin = Math.floor(fromMs / MINUTE_MS);
    const period = { fromMin, toMin: fromMin + Number(duration), nowMin: nowMs / MINUTE_MS };
    const rows = listBoardPatterns(stop)
        .flatMap((boardPattern) =>
            listTrips(boardPattern, period).map((trip) =>
                formatDeparture(trip, boardPattern.stopIndex),
            ),
        )
        .sort((first, second) => (first.date + first.time).localeCompare(second.date + second.time))
        .slice(0, maxJourneys);
    return buildSuccess(rows.length > 0 ? { Departure: rows } : {}, nowMs);
}

export function buildTripResponse({ id = '' }, nowMs) {
    const trip = getTripState(id, nowMs / MINUTE_MS);
    if (trip === null) {
        return { status: 400, body: { errorCode: 'SVC_PARAM' } };
    }
    const rows = trip.pattern.stops.map((stop, routeIdx) => {
        const { date, time, rtDate, rtTime } = formatTimes(trip, routeIdx);
        return {
            name: stop.name,
            mainMastExtId: getStationNumber(stop.id),
            routeIdx,
            ...(routeIdx > 0 && {
                arrDate: date,
                arrTime: time,
                rtArrDate: rtDate,
                rtArrTime: rtTime,
            }),
            ...(routeIdx < trip.pattern.stops.length - 1 && {
                depDate: date,
                depTime: time,
                rtDepDate: rtDate,
                rtDepTime: rtTime,
            }),
            ...(trip.isCancelled && { cancelled: true }),
        };
    });
    return buildSuccess({ Stops: { Stop: rows } }, nowMs);
}
