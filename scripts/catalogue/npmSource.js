import lines from 'vbb-lines/data.json' with { type: 'json' };
import stationsById from 'vbb-stations/full.json' with { type: 'json' };
import stationsPackage from 'vbb-stations/package.json' with { type: 'json' };

import { getStationId } from './stations.js';

const MODE_BY_PRODUCT = {
    subway: 'ubahn',
    suburban: 'sbahn',
    tram: 'tram',
    bus: 'bus',
    regional: 'regional',
    ferry: 'ferry',
};

function collectModesByStationId() {
    const parentIds = new Map(
        Object.values(stationsById).flatMap(({ id, stops }) => stops.map((stop) => [stop.id, id])),
    );
    const modesByStationId = new Map();
    for (const line of lines) {
        for (const stopId of line.variants.flatMap((variant) => variant.stops)) {
            const stationId = getStationId(parentIds.get(stopId) ?? stopId);
            const modes = modesByStationId.get(stationId) ?? new Set();
            modesByStationId.set(stationId, modes.add(MODE_BY_PRODUCT[line.product]));
        }
    }
    return modesByStationId;
}

/** Reads the input of buildStations from vbb-stations and vbb-lines. */
export function readNpmSource() {
    const modesByStationId = collectModesByStationId();
    const stopPoints = Object.values(stationsById).map(({ id, name, location, weight }) => ({
        id,
        stationId: getStationId(id),
        name,
        lat: location.latitude,
        lon: location.longitude,
        weight,
        modes: [...(modesByStationId.get(getStationId(id)) ?? [])],
    }));
    return { version: stationsPackage.version, stopPoints };
}
