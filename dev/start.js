// `npm run dev`: starts the simulated feed and the browser preview.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment.js';
import { createDevServer } from './server.js';
import { buildWidgetRuntime } from './widgetRuntime.js';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
const FEED_PORT = process.env.FEED_PORT ?? '8090';

console.log('Preparing the widget runtime…');
buildWidgetRuntime();

const server = createDevServer().listen(Number(FEED_PORT), '127.0.0.1');
await once(server, 'listening').catch((error) => {
    console.error(`${error.message}. Set FEED_PORT to a free port.`);
    process.exit(1);
});
const serverUrl = `http://127.0.0.1:${server.address().port}`;
console.log(`Simulated feed: ${serverUrl}\nPreview:        http://localhost:${PREVIEW_PORT}`);

// The Expo dev server calls Promise.withResolvers, which Node 20 lacks.
const nodeArguments = ['-r', 'core-js/actual/promise/with-resolvers', 'node_modules/expo/bin/cli'];
// --localhost keeps the bundle, which can contain an access ID, off the local network.
const expo = spawn(
    process.execPath,
    [...nodeArguments, 'start', 'dev', '--web', '--localhost', '--port', PREVIEW_PORT],
    {
        stdio: 'inherit',
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_SERVER_URL: serverUrl },
    },
);
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGINT', () => expo.kill());
process.on('SIGTERM', () => expo.kill());
