// Smoke tests of `npm run dev` in Chromium.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';

import { launchChromium } from '../../scripts/chromium.js';

let devProcess;
let browser;
let previewUrl;
let page;
let pageErrors;

async function findFreePort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    server.close();
    return port;
}

async function startPreview() {
    const port = await findFreePort();
    // EXPO_NO_DOTENV and the empty access ID keep the tests on the simulated feed.
    const env = {
        ...process.env,
        PREVIEW_PORT: port,
        FEED_PORT: 0,
        EXPO_NO_DOTENV: 1,
        EXPO_PUBLIC_VBB_ACCESS_ID: '',
    };
    devProcess = spawn(process.execPath, ['dev/start.js'], {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    await new Promise((resolve, reject) => {
        devProcess.stdout.on('data', (chunk) => chunk.includes('Waiting on') && resolve());
        devProcess.on('exit', (exitCode) =>
            reject(new Error(`dev/start.js exited with ${exitCode}.`)),
        );
    });
    return `http://localhost:${port}`;
}

function getButton(name) {
    return page.getByRole('button', { name, exact: true }).first();
}

async function pinStop(query, stopName) {
    await getButton('Add a stop').click();
    await page.getByRole('searchbox').fill(query);
    await getButton(`Pin ${stopName}`).click();
    await page.getByRole('heading', { name: stopName }).waitFor();
}

async function dragCard(stopName, { holdMs, deltaX, deltaY }) {
    const { x, y } = await page.getByRole('heading', { name: stopName }).boundingBox();
    await page.mouse.move(x + 250, y + 10);
    await page.mouse.down();
    await page.waitForTimeout(holdMs);
    await page.mouse.move(x + 250 + deltaX, y + 10 + deltaY, { steps: 25 });
    await page.mouse.up();
}

describe('the preview', () => {
    before(async () => {
        previewUrl = await startPreview();
        browser = await launchChromium();
    });

    after(async () => {
        devProcess.kill();
        await browser?.close();
    });

    beforeEach(async () => {
        page = await browser.newPage({ viewport: { width: 1280, height: 900 }, locale: 'en-GB' });
        pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error));
        await page.goto(previewUrl, { timeout: 300_000 });
        await pinStop('kotti', 'U Kottbusser Tor');
    });

    afterEach(async () => {
        await page.close();
        assert.deepEqual(pageErrors, []);
    });

    test('keeps a pin and its departures across a reload', async () => {
        await page.reload();

        const rows = page.getByRole('main').getByRole('button', { name: / to .*,/ });
        await rows.first().waitFor();
        assert.equal(await rows.count(), 3);
    });

    test('deletes a card with a swipe', async () => {
        await dragCard('U Kottbusser Tor', { holdMs: 0, deltaX: -200, deltaY: 0 });
        await page.getByText('Delete', { exact: true }).click();

        await page.getByText('No stops yet').waitFor();
        assert.equal(await getButton('Undo').innerText(), 'Undo');
    });

    test('reorders cards with a drag', async () => {
        await pinStop('ostkreuz', 'S Ostkreuz');

        await dragCard('S Ostkreuz', { holdMs: 1200, deltaX: 0, deltaY: -270 });

        await page
            .getByRole('main')
            .filter({ hasText: /Stops.*?S Ostkreuz.*U Kottbusser Tor/ })
            .waitFor();
        assert.deepEqual(await page.getByRole('main').getByRole('heading').allInnerTexts(), [
            'Stops',
            'S Ostkreuz',
            'U Kottbusser Tor',
        ]);
    });

    test('shows the delay and cancellation of a followed trip in the Dynamic Island', async () => {
        await getButton(/^U Kottbusser Tor/).click();
        await getButton(/ to .*, \d+ minutes, on time/).click();
        await getButton('Follow live').click();
        const island = page.locator('.expanded');

        await getButton('Raise delay').click();
        await island.getByText(/[45] minutes late/).waitFor();
        await getButton('Cancel trip').click();
        await island.getByText('Cancelled').waitFor();

        assert.match(await island.innerText(), /Next \d\d:\d\d/);
    });

    test('shows the offline banner when the feed fails', async () => {
        await getButton(/ to .*,/).waitFor();

        await page.getByLabel('Feed').selectOption('server');

        assert.match(await page.getByRole('alert').innerText(), /^Offline – updated \d\d:\d\d$/);
    });
});
