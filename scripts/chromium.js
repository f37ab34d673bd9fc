import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser at CHROMIUM_PATH, or else the first one on PATH. */
export function launchChromium() {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        process.env.PATH.split(delimiter)
            .flatMap((directory) => COMMAND_NAMES.map((name) => join(directory, name)))
            .find(existsSync);
    if (executablePath === undefined) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    }
    return chromium.launch({ executablePath });
}
