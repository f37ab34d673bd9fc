// Generates assets/palette.json, so that the app does no colour computation at launch.
import { writeFileSync } from 'node:fs';

import { argbFromHex, Hct, hexFromArgb, TonalPalette } from '@material/material-color-utilities';

const seed = Hct.fromInt(argbFromHex('#0B6670'));
const primary = TonalPalette.fromHueAndChroma(seed.hue, seed.chroma);
const secondary = TonalPalette.fromHueAndChroma(seed.hue, 18);
const neutral = TonalPalette.fromHueAndChroma(seed.hue, 5);
const tinted = TonalPalette.fromHueAndChroma(seed.hue, 9);
const green = TonalPalette.fromHueAndChroma(155, 30);
const amber = TonalPalette.fromHueAndChroma(65, 36);
const red = TonalPalette.fromHueAndChroma(22, 50);

// By role: the palette, its tone in the light theme, and its tone in the dark theme.
const ROLES = {
    primary: [primary, 38, 80],
    onPrimary: [primary, 100, 15],
    secondaryContainer: [secondary, 88, 27],
    onSecondaryContainer: [secondary, 12, 92],
    background: [neutral, 98, 6],
    card: [tinted, 94, 14],
    surfaceVariant: [tinted, 88, 24],
    onSurface: [neutral, 10, 94],
    onSurfaceVariant: [tinted, 35, 76],
    outline: [tinted, 50, 58],
    outlineVariant: [tinted, 84, 27],
    inverseSurface: [neutral, 20, 90],
    inverseOnSurface: [neutral, 96, 15],
    inversePrimary: [primary, 82, 34],
    live: [green, 36, 80],
    liveContainer: [green, 92, 23],
    warning: [amber, 36, 80],
    warningContainer: [amber, 90, 23],
    error: [red, 36, 80],
    errorContainer: [red, 91, 22],
};

function buildScheme(toneIndex) {
    return Object.fromEntries(
        Object.entries(ROLES).map(([role, [palette, ...tones]]) => [
            role,
            hexFromArgb(palette.tone(tones[toneIndex])),
        ]),
    );
}

const schemes = { light: buildScheme(0), dark: buildScheme(1) };
writeFileSync(
    new URL('../assets/palette.json', import.meta.url),
    `${JSON.stringify(schemes, null, 4)}\n`,
);
