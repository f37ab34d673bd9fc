import { buildReference } from './departures/identity.js';
import { findStop } from './stops/catalogue.js';

const URL_PREFIX = 'kieztakt://';
export const STOP_URL_PREFIX = `${URL_PREFIX}stop?stopId=`;
export const WIDGET_SETUP_URL = `${URL_PREFIX}widgets`;

/** Returns the deep link to the sheet of an alert's or a session's departure. */
export function buildDepartureUrl(snapshot) {
    const reference = buildReference(snapshot);
    const query = new URLSearchParams({ ...reference, tripId: reference.tripId ?? '' });
    return `${URL_PREFIX}departure?${query}`;
}

function parseStopRoute(query) {
    const stopId = query.get('stopId') ?? '';
    return findStop(stopId) ? { name: 'StopDetail', params: { stopId } } : null;
}

function parseDepartureRoute(query) {
    const params = {
        boardStopId: query.get('boardStopId') ?? '',
        tripId: query.get('tripId') || null,
        routeId: query.get('routeId'),
        direction: query.get('direction'),
        stopId: query.get('stopId') ?? '',
        scheduledTime: Number(query.get('scheduledTime')),
    };
    const isValid =
        findStop(params.boardStopId) !== null &&
        findStop(params.stopId) !== null &&
        params.routeId !== null &&
        params.direction !== null &&
        /^\d{13}$/.test(query.get('scheduledTime'));
    return isValid ? { name: 'Departure', params } : null;
}

export function isAppUrl(url) {
    return url.toLowerCase().startsWith(URL_PREFIX);
}

/** Returns the `{ name, params }` route of an app URL, or null if the URL is invalid. */
export function parseAppUrl(url) {
    const [, path, queryText] = /^([^?]*)\??(.*)/.exec(url.slice(URL_PREFIX.length));
    const query = new URLSearchParams(queryText);
    switch (path.replaceAll('/', '').toLowerCase()) {
        case '':
            return { name: 'Stops' };
        case 'widgets':
            return { name: 'WidgetSetup' };
        case 'stop':
            return parseStopRoute(query);
        case 'departure':
            return parseDepartureRoute(query);
        default:
            return null;
    }
}
