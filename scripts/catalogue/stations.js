import { groupItems } from '../../includes/collections.js';
import { sortModes } from '../../includes/modes.js';
import { cleanStopName, STATION_PREFIX } from '../../includes/stops/names.js';

// The departures API accepts only VBB's own station numbers, which start with 900.
const VBB_STATION_ID = /^\w+:\d+:900\d{6}$/;
const CITY_BY_DISTRICT_CODE = {
    11000: 'Berlin',
    12051: 'Brandenburg an der Havel',
    12052: 'Cottbus',
    12053: 'Frankfurt (Oder)',
    12054: 'Potsdam',
};

/** Returns the station part of a platform ID such as "de:11000:900040151::1". */
export function getStationId(stopPointId) {
    return stopPointId.split(':').slice(0, 3).join(':');
}

function getMunicipality(stationId, name) {
    const locality = name.includes(',')
        ? name.split(',')[0]
        : name
              .replace(STATION_PREFIX, '')
              .replace(/\/(?![^(]*\)).*| Bahnhof.*| \((Tram|Bus)\)/, '');
    return CITY_BY_DISTRICT_CODE[stationId.split(':')[1]] ?? locality;
}

function mergeStopPoints(stopPoints) {
    const { stationId } = stopPoints[0];
    const mainPoint =
        stopPoints.find((stopPoint) => stopPoint.id === stationId) ??
        stopPoints.reduce((busiest, point) => (point.weight > busiest.weight ? point : busiest));
    const name = cleanStopName(mainPoint.name);
    return {
        id: stationId,
        name,
        municipality: getMunicipality(stationId, name),
        lat: mainPoint.lat,
        lon: mainPoint.lon,
        modes: sortModes(stopPoints.flatMap((stopPoint) => stopPoint.modes)),
        weight: Math.round(stopPoints.reduce((total, stopPoint) => total + stopPoint.weight, 0)),
    };
}

/**
 * Merges station and platform rows into stations, ordered by descending traffic weight.
 * Each of `stopPoints` is `{ id, stationId, name, lat, lon, weight, modes }`.
 */
export function buildStations(stopPoints) {
    const vbbPoints = stopPoints
        .filter((stopPoint) => VBB_STATION_ID.test(stopPoint.stationId))
        .sort((first, second) => first.id.localeCompare(second.id, 'en'));
    if (vbbPoints.length === 0) {
        throw new Error('No stop_id has the form of a VBB station ID, such as de:11000:900100003.');
    }
    return groupItems(vbbPoints, (stopPoint) => stopPoint.stationId)
        .map(mergeStopPoints)
        .sort((first, second) => second.weight - first.weight);
}
