import { buildDepartureUrl, parseAppUrl } from '../../includes/links.js';
import { ALEXANDERPLATZ, NOW_MS } from '../fixtures/vbb.js';

const REFERENCE = {
    boardStopId: ALEXANDERPLATZ,
    stopId: 'de:11000:900100026',
    tripId: '2|#VN#1 &x=?%',
    routeId: 'tram:M4',
    direction: 'S+U Möckern/brücke',
    scheduledTime: NOW_MS,
};

test('a departure link preserves reserved characters', () => {
    expect(parseAppUrl(buildDepartureUrl(REFERENCE))).toEqual({
        name: 'Departure',
        params: REFERENCE,
    });
});

test.each([
    'kieztakt://stop',
    'kieztakt://stop?stopId=de:11000:900999999',
    'kieztakt://stop?stopId=%E0%A4%A',
    'kieztakt://departure',
    'kieztakt://constructor',
    buildDepartureUrl({ ...REFERENCE, scheduledTime: 'soon' }),
    buildDepartureUrl({ ...REFERENCE, boardStopId: 'unknown' }),
])('rejects %s', (url) => {
    expect(parseAppUrl(url)).toBeNull();
});
