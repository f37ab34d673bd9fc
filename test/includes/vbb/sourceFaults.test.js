import { refreshStops } from '../../../includes/departures/refreshStops.js';
import { useFeedMetaStore } from '../../../includes/stores/feedMetaStore.js';
import { getRequest } from '../../../includes/stores/pollingStore.js';
import { createVbbSource } from '../../../includes/vbb/source.js';
import { createFakeServices } from '../../fakes/services.js';
import { ALEXANDERPLATZ, buildRow } from '../../fixtures/vbb.js';
import { getBoard } from '../../support/headless.js';
import { buildHandler, createLoopbackServer } from '../../support/loopbackServer.js';
import { resetStores } from '../../support/stores.js';

const server = createLoopbackServer();

function buildBoardHandler(line, padding = '') {
    return buildHandler(200, JSON.stringify({ Departure: [buildRow({ line })], padding }));
}

function refreshWithHandler(handleRequest) {
    server.handleRequest = handleRequest;
    const departuresSource = createVbbSource({ baseUrl: server.url });
    return refreshStops({ ...createFakeServices(), departuresSource }, [ALEXANDERPLATZ]);
}

function sendEndlessBody(response) {
    const timer = setInterval(() => response.write(' '), 1000);
    response.on('close', () => clearInterval(timer));
}

beforeEach(resetStores);

test.each([
    ['a timeout', 'network', sendEndlessBody],
    ['a connection reset', 'network', (response) => response.socket.resetAndDestroy()],
    [
        'a connection that closes within the body',
        'network',
        (response) => response.write('{"Dep', () => response.destroy()),
    ],
    ['a truncated body', 'malformed', buildHandler(200, '{"Departure": [{"na')],
    ['an oversized body', 'malformed', buildBoardHandler('U5', 'x'.repeat(5_000_000))],
    ['HTTP 429', 'quotaExceeded', buildHandler(429, '')],
    ['HTTP 503 without a body', 'network', buildHandler(503, '')],
])('reports %s as %s, keeps the rows and recovers', async (_, expectedCode, handleRequest) => {
    await refreshWithHandler(buildBoardHandler('U8'));

    await refreshWithHandler(handleRequest);
    expect(getBoard().departures).toMatchObject([{ shortName: 'U8' }]);
    expect(getRequest(ALEXANDERPLATZ).errorCode).toBe(expectedCode);
    expect(useFeedMetaStore.getState().lastError.code).toBe(expectedCode);

    await refreshWithHandler(buildBoardHandler('U2'));
    expect(getBoard().departures).toMatchObject([{ shortName: 'U2' }]);
    expect(getRequest(ALEXANDERPLATZ).errorCode).toBeNull();
});
