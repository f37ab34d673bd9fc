// Draws the app icons and splash images in assets/: a countdown ring around a "K".
import { fileURLToPath } from 'node:url';

import { PALETTE } from '../includes/theme.js';
import { launchChromium } from './chromium.js';

const SIZE = 1024;
const IMAGES = {
    'icon-light': { background: '#0B6670', color: '#FFFFFF' },
    'icon-dark': { background: PALETTE.dark.background, color: PALETTE.dark.primary },
    'splash-light': { background: 'transparent', color: PALETTE.light.primary },
    'splash-dark': { background: 'transparent', color: PALETTE.dark.primary },
};

function drawImage({ background, color }) {
    return `<body style="margin: 0; background: ${background}">
        <svg viewBox="0 0 100 100" display="block" fill="none" stroke="${color}" stroke-width="7"
            stroke-linecap="round" stroke-linejoin="round">
            <circle cx="50" cy="50" r="33" opacity="0.22" />
            <path d="M50 17 A33 33 0 1 1 17 50 M42 35 V65 M60 36 L45 50 L60 64" />
            <circle cx="26.7" cy="26.7" r="5.5" fill="#FFC178" stroke="none" />
        </svg>
    </body>`;
}

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, colors] of Object.entries(IMAGES)) {
    await page.setContent(drawImage(colors));
    const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
    await page.screenshot({ path, omitBackground: true });
}
await browser.close();
