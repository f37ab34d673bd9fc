import { changeTrip } from '../../dev/feed/simulation.js';
import { createDevServer } from '../../dev/server.js';
import { findDeparture } from '../../includes/departures/identity.js';
import { selectLaterStops } from '../../includes/departures/trip.js';
import { createVbbSource } from '../../includes/vbb/source.js';
import { ALEXANDERPLATZ, NOW_MS } from '../fixtures/vbb.js';
import { serveDuringTests } from '../support/loopbackServer.js';

const server = serveDuringTests(createDevServer());
let source;

async function getDepartures() {
    return (await source.getDepartures(ALEXANDERPLATZ, NOW_MS, 90)).departures;
}

beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
    source = createVbbSource({ baseUrl: server.url });
});

test('returns the same trips to consecutive polls', async () => {
    const departures = await getDepartures();

    expect(departures.length).toBeGreaterThan(150);
    expect(await getDepartures()).toEqual(departures);
});

test("runs a trip along its line's real stops", async () => {
    const departure = (await getDepartures()).find(({ headsign }) => headsign === 'S+U Wittenau');

    const { stops } = await source.getTrip(departure.tripId, departure.scheduledTime);

    expect(selectLaterStops(stops, departure).slice(0, 2)).toMatchObject([
        { name: 'U Weinmeisterstr.' },
        { name: 'U Rosenthaler Platz' },
    ]);
});

test('cancels a trip on request', async () => {
    const [departure] = (await getDepartures()).slice(-50);

    changeTrip(departure.tripId, 'cancel');

    expect(findDeparture(await getDepartures(), departure).status).toBe('cancelled');
});
