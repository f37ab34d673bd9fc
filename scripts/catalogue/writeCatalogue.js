import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import { buildNicknames } from './nicknames.js';

// Four decimal places. An integer takes half the bytecode size of a floating-point number.
const COORDINATE_SCALE = 10_000;

function buildCatalogue(version, stations) {
    return {
        version,
        coordinateScale: COORDINATE_SCALE,
        nicknames: buildNicknames(stations),
        idPrefixes: stations.map(({ id }) => id.slice(0, id.lastIndexOf(':'))),
        numbers: stations.map(({ id }) => Number(id.slice(id.lastIndexOf(':') + 1))),
        names: stations.map(({ name }) => name),
        municipalities: stations.map(({ municipality }) => municipality),
        latitudes: stations.map(({ lat }) => Math.round(lat * COORDINATE_SCALE)),
        longitudes: stations.map(({ lon }) => Math.round(lon * COORDINATE_SCALE)),
        modes: stations.map(({ modes }) => modes.join(',')),
        weights: stations.map(({ weight }) => weight),
    };
}

/** Replaces the catalogue at `outputPath` atomically, and counts the added and removed stops. */
export function writeCatalogue(outputPath, version, stations) {
    const previousNumbers = new Set(
        existsSync(outputPath) ? JSON.parse(readFileSync(outputPath, 'utf8')).numbers : [],
    );
    const catalogue = buildCatalogue(version, stations);
    const temporaryPath = `${outputPath}.tmp`;
    writeFileSync(temporaryPath, `${JSON.stringify(catalogue)}\n`);
    renameSync(temporaryPath, outputPath);

    const keptCount = catalogue.numbers.filter((number) => previousNumbers.has(number)).length;
    return {
        addedCount: stations.length - keptCount,
        removedCount: previousNumbers.size - keptCount,
    };
}
