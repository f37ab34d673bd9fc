import { groupItems, removeDuplicates } from '../collections.js';
import { MODE_STYLES, sortModes } from '../modes.js';
import { isSameDirection } from './identity.js';

/** Each of `excludedDirections` is `{ routeId, direction, headsigns }`. */
export const NO_FILTERS = { excludedRouteIds: [], excludedDirections: [] };

export function countFilters({ excludedRouteIds, excludedDirections }) {
    return excludedRouteIds.length + excludedDirections.length;
}

export function isExcluded(departure, { excludedRouteIds, excludedDirections }) {
    return (
        excludedRouteIds.includes(departure.routeId) ||
        excludedDirections.some((excluded) => isSameDirection(excluded, departure))
    );
}

/** Returns the modes whose chips show `departure`: two for a replacement bus. */
export function getDepartureModes({ mode, replacedMode }) {
    return replacedMode === null ? [mode] : [mode, replacedMode];
}

/** Excludes or includes a whole line. Either way its direction filters are removed. */
export function toggleRoute({ excludedRouteIds, excludedDirections }, routeId) {
    return {
        excludedRouteIds: excludedRouteIds.includes(routeId)
            ? excludedRouteIds.filter((excludedId) => excludedId !== routeId)
            : [...excludedRouteIds, routeId],
        excludedDirections: excludedDirections.filter((excluded) => excluded.routeId !== routeId),
    };
}

export function toggleDirection({ excludedRouteIds, excludedDirections }, direction) {
    const others = excludedDirections.filter((excluded) => !isSameDirection(excluded, direction));
    const wasExcluded = others.length < excludedDirections.length;
    return { excludedRouteIds, excludedDirections: wasExcluded ? others : [...others, direction] };
}

export function listHeadsigns(departures) {
    return removeDuplicates(departures.map(({ headsign }) => headsign));
}

function buildRouteOption(routeId, allDepartures, filters) {
    const departures = allDepartures.filter((departure) => departure.routeId === routeId);
    const runningDirections = groupItems(departures, ({ direction }) => direction).map((group) => ({
        routeId,
        direction: group[0].direction,
        headsigns: listHeadsigns(group),
    }));
    const inactiveDirections = filters.excludedDirections.filter(
        (excluded) =>
            excluded.routeId === routeId &&
            !runningDirections.some((running) => isSameDirection(running, excluded)),
    );
    const [mode] = routeId.split(':');
    return {
        routeId,
        mode,
        shortName: routeId.slice(mode.length + 1),
        colorHex: departures[0]?.colorHex ?? MODE_STYLES[mode].colorHex,
        isRunning: departures.length > 0,
        directions: [...runningDirections, ...inactiveDirections].sort((first, second) =>
            first.direction.localeCompare(second.direction),
        ),
    };
}

/** Lists the lines in `departures` and the excluded lines, ordered by mode and line number. */
export function listRouteOptions(departures, filters) {
    const routeIds = removeDuplicates([
        ...[...departures, ...filters.excludedDirections].map(({ routeId }) => routeId),
        ...filters.excludedRouteIds,
    ]).sort(new Intl.Collator('en', { numeric: true }).compare);
    const options = routeIds.map((routeId) => buildRouteOption(routeId, departures, filters));
    return sortModes(options.map(({ mode }) => mode)).flatMap((mode) =>
        options.filter((option) => option.mode === mode),
    );
}
