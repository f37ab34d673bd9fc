import catalogue from '../../assets/catalogue.json' with { type: 'json' };
import { memoizeByArgument } from '../memoize.js';

// The catalogue holds one array per field, ordered by descending traffic. Loading it allocates no
// object per stop, and a lookup by ID needs no index.

export const CATALOGUE_VERSION = catalogue.version;
export const STOP_COUNT = catalogue.numbers.length;

/** Returns the nine-digit station number in a stop ID such as "de:11000:900100003". */
export function getStationNumber(stopId) {
    return stopId.split(':')[2];
}

export function getStopByIndex(index) {
    const modes = catalogue.modes[index];
    return {
        id: `${catalogue.idPrefixes[index]}:${catalogue.numbers[index]}`,
        name: catalogue.names[index],
        municipality: catalogue.municipalities[index],
        lat: catalogue.latitudes[index] / catalogue.coordinateScale,
        lon: catalogue.longitudes[index] / catalogue.coordinateScale,
        modes: modes === '' ? [] : modes.split(','),
    };
}

export function getTrafficWeight(index) {
    return catalogue.weights[index];
}

export function getNicknames(stopId) {
    return catalogue.nicknames[stopId] ?? [];
}

/** Returns the stop with `stationNumber`, or null. */
export const findStopByNumber = memoizeByArgument((stationNumber) => {
    const index = catalogue.numbers.indexOf(Number(stationNumber));
    return index === -1 ? null : getStopByIndex(index);
});

/** Returns the stop with `stopId`, or null. */
export function findStop(stopId) {
    const stop = findStopByNumber(getStationNumber(stopId));
    return stop?.id === stopId ? stop : null;
}

/** Returns the catalogue name of a pin's stop, or its stored name if the stop was removed. */
export function getPinName({ stopId, stopName }) {
    return findStop(stopId)?.name ?? stopName;
}
