import { MODE_STYLES } from '../modes.js';
import { SETTING_OPTIONS } from './userStore.js';

const FORMAT_VERSION = 1;

const isString = (value) => typeof value === 'string';
const isNumber = Number.isFinite;
const allowNull = (isValid) => (value) => value === null || isValid(value);
const requireOneOf = (options) => (value) => options.includes(value);
const requireList = (isValid) => (value) => Array.isArray(value) && value.every(isValid);

function requireFields(validators) {
    const names = Object.keys(validators);
    return (value) => Boolean(value) && names.every((name) => validators[name](value[name]));
}

const DEPARTURE_FIELDS = {
    routeId: isString,
    stopId: isString,
    headsign: isString,
    shortName: isString,
    colorHex: isString,
    direction: isString,
    mode: requireOneOf(Object.keys(MODE_STYLES)),
    scheduledTime: isNumber,
    predictedTime: allowNull(isNumber),
    delaySec: allowNull(isNumber),
    platform: allowNull(isString),
    noticeIndexes: Array.isArray,
};
const isDepartureList = requireList(requireFields(DEPARTURE_FIELDS));
const isSnapshotList = requireList(
    requireFields({
        ...DEPARTURE_FIELDS,
        id: isString,
        boardStopId: isString,
        feedTimestamp: isNumber,
    }),
);

const VALIDATORS = {
    user: requireFields({
        pins: requireList(
            requireFields({
                id: isString,
                stopId: isString,
                stopName: isString,
                position: isNumber,
                excludedRouteIds: requireList(isString),
                excludedDirections: requireList(
                    requireFields({
                        routeId: isString,
                        direction: isString,
                        headsigns: requireList(isString),
                    }),
                ),
            }),
        ),
        alerts: isSnapshotList,
        sessions: isSnapshotList,
        widgetConfigs: requireList(requireFields({ family: isString })),
        settings: requireFields(
            Object.fromEntries(
                Object.entries(SETTING_OPTIONS).map(([name, options]) => [
                    name,
                    requireOneOf(options),
                ]),
            ),
        ),
    }),
    boards: requireFields({
        stopId: isString,
        departures: isDepartureList,
        notices: requireList(requireFields({ title: isString, text: isString })),
        feedTimestamp: isNumber,
        fetchedAt: isNumber,
    }),
    timetables: requireFields({
        stopId: isString,
        departures: isDepartureList,
        fromMs: isNumber,
        fetchedAt: isNumber,
    }),
    feedMeta: requireFields({
        lastFeedTimestamp: allowNull(isNumber),
        lastError: allowNull(
            requireFields({ code: isString, message: isString, timestamp: isNumber }),
        ),
    }),
};

export function encodeState(state) {
    return JSON.stringify({ version: FORMAT_VERSION, state });
}

/** Returns the state in `text`, or null unless it is a valid `kind` (a key of VALIDATORS). */
export function decodeState(kind, text) {
    try {
        const { version, state } = JSON.parse(text);
        return version === FORMAT_VERSION && VALIDATORS[kind](state) ? state : null;
    } catch {
        return null;
    }
}
