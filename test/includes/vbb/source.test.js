import { inspect } from 'node:util';

import { createVbbSource } from '../../../includes/vbb/source.js';
import { ALEXANDERPLATZ, buildRow, buildTripStop } from '../../fixtures/vbb.js';
import { buildHandler, createLoopbackServer } from '../../support/loopbackServer.js';

const ACCESS_ID = crypto.randomUUID();
const server = createLoopbackServer();

function getDepartures(options, fromMs = Date.now()) {
    return createVbbSource({ baseUrl: server.url, accessId: ACCESS_ID, ...options }).getDepartures(
        ALEXANDERPLATZ,
        fromMs,
        90,
    );
}

beforeEach(() => {
    server.handleRequest = buildHandler(200, JSON.stringify({ Departure: [buildRow()] }));
});

test('requests a board that starts now without a date and time', async () => {
    await getDepartures();

    expect(server.lastUrl).toBe(
        `/departureBoard?accessId=${ACCESS_ID}&id=900100003&duration=90&products=95&format=json`,
    );
});

test('requests a later board in Berlin wall time', async () => {
    await getDepartures({}, Date.parse('2037-07-01T22:30Z'));

    expect(decodeURIComponent(server.lastUrl)).toContain('date=2037-07-02&time=00:30');
});

test('sends no access ID to a proxy', async () => {
    await getDepartures({ accessId: '' });

    expect(server.lastUrl).toBe('/departureBoard?id=900100003&duration=90&products=95&format=json');
});

test('accepts settings with surrounding spaces and a trailing slash', async () => {
    await getDepartures({ baseUrl: ` ${server.url}/ `, accessId: ` ${ACCESS_ID}\r` });

    expect(server.lastUrl).toMatch(`/departureBoard?accessId=${ACCESS_ID}&`);
});

test('encodes the trip ID as one parameter', async () => {
    server.handleRequest = buildHandler(
        200,
        JSON.stringify({ Stops: { Stop: [buildTripStop('A', '12:00')] } }),
    );

    await createVbbSource({ baseUrl: server.url }).getTrip('1|2#3&x=4', Date.now());

    expect(server.lastUrl).toBe('/journeyDetail?id=1%7C2%233%26x%3D4&format=json');
});

test.each([
    [401, '{"errorCode": "API_AUTH"}', 'accessDenied'],
    [200, '{"errorCode": "API_AUTH"}', 'accessDenied'],
    [400, '<Error errorCode="API_PARAM" errorText="no accessId"/>', 'accessDenied'],
    [400, '{"errorCode": "API_PARAM"}', 'badRequest'],
    [400, '{"errorCode": "API_QUOTA"}', 'quotaExceeded'],
    [400, '{"errorCode": "SVC_LOC"}', 'unknownStop'],
    [400, '{"errorCode": "SVC_PARAM"}', 'expiredTrip'],
    [404, '<html></html>', 'wrongBaseUrl'],
    [500, '<html></html>', 'network'],
    [200, '<html></html>', 'malformed'],
])('maps HTTP %i with %s to %s', async (status, body, code) => {
    server.handleRequest = buildHandler(status, body);

    await expect(getDepartures()).rejects.toMatchObject({ name: 'FeedError', code });
});

test.each([
    [{ baseUrl: undefined, accessId: undefined }, 'notConfigured'],
    [{ baseUrl: 'not a URL' }, 'wrongBaseUrl'],
])('rejects the settings %j as %s', async (options, code) => {
    await expect(getDepartures(options)).rejects.toMatchObject({ code });
});

test.each([
    [
        'a response that repeats it',
        buildHandler(401, `{"errorCode": "API_AUTH", "errorText": "${ACCESS_ID}"}`),
    ],
    ['a malformed body that repeats it', buildHandler(200, ACCESS_ID)],
    ['a connection reset', (response) => response.destroy()],
])('keeps the access ID out of the error for %s', async (_, handleRequest) => {
    server.handleRequest = handleRequest;

    const error = await getDepartures().catch((reason) => reason);

    expect(error.name).toBe('FeedError');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(ACCESS_ID);
});
