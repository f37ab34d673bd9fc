import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { buildBoardResponse, buildTripResponse } from './feed/responses.js';
import { changeTrip } from './feed/simulation.js';
import { renderLayout } from './widgetRuntime.js';

const FAILURES = {
    server: { status: 503, body: {} },
    malformed: { status: 200, body: {} },
    quota: { status: 400, body: { errorCode: 'API_QUOTA' } },
    access: { status: 401, body: { errorCode: 'API_AUTH' } },
};

/** Serves VBB's two services, the preview panel's controls, and rendered widget layouts. */
export function createDevServer() {
    let failure;
    const handlers = {
        '/departureBoard': (query) => failure ?? buildBoardResponse(query, Date.now()),
        '/journeyDetail': (query) => failure ?? buildTripResponse(query, Date.now()),
        '/trip': ({ tripId, action }) => ({ status: 200, body: changeTrip(tripId, action) }),
        '/render': ({ name, props, environment }) => ({
            status: 200,
            body: renderLayout(name, props, environment),
        }),
        '/failure': ({ name }) => {
            failure = FAILURES[name];
            return { status: 200, body: {} };
        },
    };

    async function handleRequest(request) {
        const { pathname, searchParams } = new URL(request.url, 'http://localhost');
        const input =
            request.method === 'POST' ? await readJson(request) : Object.fromEntries(searchParams);
        return handlers[pathname]?.(input) ?? { status: 404, body: {} };
    }

    return createServer(async (request, response) => {
        const { status, body } = await handleRequest(request).catch((error) => {
            console.error(error);
            return { status: 500, body: {} };
        });
        response.writeHead(status, {
            'Content-Type': 'application/json',
            'Access-Control-Allow-Origin': '*',
        });
        response.end(JSON.stringify(body));
    });
}
