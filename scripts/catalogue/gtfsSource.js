import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { formatBerlinDate } from '../../includes/time.js';
import { readCsv } from './readCsv.js';
import { getStationId } from './stations.js';

const FILE_NAMES = ['stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt'];
const MODE_BY_ROUTE_TYPE = new Map([
    ['2', 'regional'],
    ['3', 'bus'],
    ['100', 'regional'],
    ['106', 'regional'],
    ['109', 'sbahn'],
    ['400', 'ubahn'],
    ['700', 'bus'],
    ['900', 'tram'],
    ['1000', 'ferry'],
]);
// Traffic weight of one stop time, in rough proportion to vehicle capacity.
const WEIGHT_BY_MODE = { regional: 4, sbahn: 4, ubahn: 3, tram: 1.5, bus: 1, ferry: 1 };

function getRequiredValue(valuesByKey, columnName, key) {
    if (!valuesByKey.has(key)) {
        throw new Error(`unknown ${columnName} "${key}".`);
    }
    return valuesByKey.get(key);
}

function parseCoordinate(text, columnName, stopId) {
    if (text === '' || !(Math.abs(Number(text)) <= 180)) {
        throw new Error(`${columnName} "${text}" of stop "${stopId}" is not in decimal degrees.`);
    }
    return Number(text);
}

async function readStopRows(filePath) {
    const rowsById = new Map();
    const columnNames = ['stop_id', 'stop_name', 'stop_lat', 'stop_lon', 'parent_station'];
    await readCsv(filePath, columnNames, ([id, name, lat, lon, parentId]) => {
        // GTFS allows pathway nodes within a station to have no position. No trip calls at them.
        if (parentId !== '' && lat === '' && lon === '') {
            return;
        }
        if (parentId === '' && name === '') {
            throw new Error(`stop_name of stop "${id}" is empty.`);
        }
        rowsById.set(id, {
            id,
            stationId: getStationId(parentId || id),
            name: name.normalize('NFC'),
            lat: parseCoordinate(lat, 'stop_lat', id),
            lon: parseCoordinate(lon, 'stop_lon', id),
            weight: 0,
            modes: [],
        });
    });
    return rowsById;
}

async function readModesByTripId(routesPath, tripsPath) {
    const modesByRouteId = new Map();
    await readCsv(routesPath, ['route_id', 'route_type'], ([routeId, routeType]) => {
        modesByRouteId.set(routeId, getRequiredValue(MODE_BY_ROUTE_TYPE, 'route_type', routeType));
    });
    const modesByTripId = new Map();
    await readCsv(tripsPath, ['trip_id', 'route_id'], ([tripId, routeId]) => {
        modesByTripId.set(tripId, getRequiredValue(modesByRouteId, 'route_id', routeId));
    });
    return modesByTripId;
}

/** Reads the input of buildStations from the unpacked GTFS archive in `inputDirectory`. */
export async function readGtfsSource(inputDirectory) {
    const filePaths = FILE_NAMES.map((fileName) => join(inputDirectory, fileName));
    const missingPaths = filePaths.filter((filePath) => !existsSync(filePath));
    if (missingPaths.length > 0) {
        throw new Error(`Missing GTFS file: ${missingPaths.join(', ')}`);
    }
    const [stopsPath, routesPath, tripsPath, stopTimesPath] = filePaths;
    const stopPointsById = await readStopRows(stopsPath);
    const modesByTripId = await readModesByTripId(routesPath, tripsPath);
    await readCsv(stopTimesPath, ['trip_id', 'stop_id'], ([tripId, stopId]) => {
        const mode = getRequiredValue(modesByTripId, 'trip_id', tripId);
        const stopPoint = getRequiredValue(stopPointsById, 'stop_id', stopId);
        stopPoint.weight += WEIGHT_BY_MODE[mode];
        if (!stopPoint.modes.includes(mode)) {
            stopPoint.modes.push(mode);
        }
    });
    return { version: formatBerlinDate(Date.now()), stopPoints: [...stopPointsById.values()] };
}
