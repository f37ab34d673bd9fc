/** Matches the "S ", "U " or "S+U " that starts the name of a rapid transit station. */
export const STATION_PREFIX = /^(S\+U|S|U) /;

/** Converts a VBB stop name or headsign to its display form. */
export function cleanStopName(sourceName) {
    const name = sourceName
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/ ?\(Berlin\)|^Berlin, /g, '')
        .replace(/\[([^[\]]*)\]/g, '($1)');
    // Without a station prefix, "Bhf" is all that distinguishes a station from a bus stop.
    return name.replace(/ Bhf\b\.?/g, STATION_PREFIX.test(name) ? '' : ' Bahnhof');
}
