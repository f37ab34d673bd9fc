// A pattern is one real stop sequence of a line, from vbb-lines.
import lines from 'vbb-lines/data.json' with { type: 'json' };

import { groupItems } from '../../includes/collections.js';
import { memoizeByArgument } from '../../includes/memoize.js';
import { getStationNumber, getStopByIndex, STOP_COUNT } from '../../includes/stops/catalogue.js';

const STOPS = Array.from({ length: STOP_COUNT }, (_, index) => getStopByIndex(index));
const STOPS_BY_NUMBER = new Map(STOPS.map((stop) => [getStationNumber(stop.id), stop]));

/** Returns '1' if `stops` run in the order of `referenceStops`, else '2'. */
function getDirectionFlag(stops, referenceStops) {
    const indexes = stops.map((stop) => referenceStops.indexOf(stop)).filter((index) => index >= 0);
    return indexes[0] > indexes.at(-1) ? '2' : '1';
}

function listLinePatterns(lineRecords) {
    const { name, product } = lineRecords[0];
    const sequences = lineRecords
        .flatMap((line) => line.variants)
        .sort(
            (first, second) =>
                second.trips * second.stops.length - first.trips * first.stops.length,
        )
        .map((variant) =>
            variant.stops.flatMap((id) => STOPS_BY_NUMBER.get(getStationNumber(id)) ?? []),
        );
    return sequences.map((stops) => ({
        name,
        product,
        stops,
        directionFlag: getDirectionFlag(stops, sequences[0]),
    }));
}

export const PATTERNS = groupItems(
    lines,
    ({ operator, product, name }) => `${operator}|${product}|${name}`,
)
    .flatMap(listLinePatterns)
    .map((pattern, index) => ({ ...pattern, index }));

/** Returns the main pattern of each line direction that departs from `stop`. */
function listStopPatterns(stop) {
    const patterns = PATTERNS.filter(({ stops }) => stops.slice(0, -1).includes(stop));
    // The data includes night buses and rail replacement buses, which seldom run by day.
    const dayPatterns = patterns.filter(
        ({ product, name }) => product !== 'bus' || !/^([NSU]\d|R[BE]|FEX)/.test(name),
    );
    return groupItems(
        dayPatterns.length > 0 ? dayPatterns : patterns,
        ({ name, directionFlag }) => `${name}|${directionFlag}`,
    ).map((group) => group.find(({ product }) => product !== 'bus') ?? group[0]);
}

/** Returns `{ pattern, stopIndex }` for `stop` and, as VBB does at a hub, for its neighbours. */
export const listBoardPatterns = memoizeByArgument((stop) =>
    STOPS.filter(
        ({ id, name }) =>
            id === stop.id || (/^[SU]\b/.test(name) && name.startsWith(`${stop.name}/`)),
    ).flatMap((boardStop) =>
        listStopPatterns(boardStop).map((pattern) => ({
            pattern,
            stopIndex: pattern.stops.indexOf(boardStop),
        })),
    ),
);
