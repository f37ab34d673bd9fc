// Generates the stop catalogue from the npm data packages, or from VBB's GTFS.
// Usage: npm run build:catalogue -- [--gtfs DIRECTORY] [--output FILE]
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { readGtfsSource } from './catalogue/gtfsSource.js';
import { readNpmSource } from './catalogue/npmSource.js';
import { buildStations } from './catalogue/stations.js';
import { writeCatalogue } from './catalogue/writeCatalogue.js';

const DEFAULT_OUTPUT_PATH = fileURLToPath(new URL('../assets/catalogue.json', import.meta.url));

try {
    const { values: options } = parseArgs({
        options: {
            gtfs: { type: 'string' },
            output: { type: 'string', default: DEFAULT_OUTPUT_PATH },
        },
    });
    const { version, stopPoints } =
        options.gtfs === undefined ? readNpmSource() : await readGtfsSource(options.gtfs);
    const stations = buildStations(stopPoints);
    const { addedCount, removedCount } = writeCatalogue(options.output, version, stations);
    console.log(`Wrote ${stations.length} stops: ${addedCount} added, ${removedCount} removed.`);
} catch (error) {
    console.error(`${error.message}\nThe catalogue was not changed.`);
    process.exitCode = 1;
}
