import commonPlaces from 'vbb-common-places';

import { foldCompleteWords, isGenericWord } from '../../includes/stops/folding.js';

function getComparisonKey(name) {
    return foldCompleteWords(name)
        .filter((word) => !isGenericWord(word))
        .join('');
}

/** Returns the nicknames by stop ID, without those that name a stop of the same municipality. */
export function buildNicknames(stations) {
    const nameKeys = new Set(
        stations.map(({ municipality, name }) => `${municipality}:${getComparisonKey(name)}`),
    );
    const nicknames = {};
    for (const [nickname, formerId] of Object.entries(commonPlaces.stations)) {
        // The package uses 12-digit IDs: 900000013102 is station number 900013102.
        const station = stations.find(({ id }) => id.endsWith(`:900${formerId.slice(-6)}`));
        if (station && !nameKeys.has(`${station.municipality}:${getComparisonKey(nickname)}`)) {
            nicknames[station.id] = [...(nicknames[station.id] ?? []), nickname];
        }
    }
    return nicknames;
}
