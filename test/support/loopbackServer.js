import { once } from 'node:events';
import { createServer } from 'node:http';

export function buildHandler(status, body) {
    return (response) => response.writeHead(status).end(body);
}

/** Runs `httpServer` on loopback for a test file. The result has its `url` once it listens. */
export function serveDuringTests(httpServer) {
    const server = { url: null };
    beforeAll(async () => {
        await once(httpServer.listen(0, '127.0.0.1'), 'listening');
        server.url = `http://127.0.0.1:${httpServer.address().port}`;
    });
    afterAll(() => {
        httpServer.close();
        httpServer.closeAllConnections();
    });
    return server;
}

/** Returns a server that answers with its `handleRequest(response)` and records its `lastUrl`. */
export function createLoopbackServer() {
    const server = serveDuringTests(
        createServer((request, response) => {
            server.lastUrl = request.url;
            server.handleRequest(response);
        }),
    );
    return server;
}
