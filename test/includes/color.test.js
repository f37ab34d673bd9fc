import { assert, nat, property } from 'fast-check';

import { getBadgeStyle, getContrastRatio } from '../../includes/color.js';
import { PALETTE, TONES } from '../../includes/theme.js';

// Planned and stale data are dimmed to onSurfaceVariant.
const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'live', 'warning', 'error'];
const ROLE_PAIRS = [
    ...TEXT_ROLES.flatMap((text) => [
        [text, 'background'],
        [text, 'card'],
    ]),
    ...Object.values(TONES).map(({ text, container }) => [text, container]),
    ['onSurface', 'surfaceVariant'],
    ['primary', 'warningContainer'],
    ['onPrimary', 'primary'],
    ['onSecondaryContainer', 'secondaryContainer'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
];

test.each([
    ['#000000', 21],
    ['#767676', 4.54],
])('computes the contrast of %s on white as %d', (colorHex, expectedRatio) => {
    expect(getContrastRatio(colorHex, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

test.each(['light', 'dark'])('each text colour of the %s theme has a contrast of 4.5', (scheme) => {
    const colors = PALETTE[scheme];

    expect(
        ROLE_PAIRS.filter(
            ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
        ),
    ).toEqual([]);
});

test('a badge of any colour has a contrast of 4.5', () => {
    assert(
        property(nat(0xffffff), (rgb) => {
            const { fillColor, textColor } = getBadgeStyle({
                colorHex: `#${rgb.toString(16).padStart(6, '0')}`,
            });

            expect(getContrastRatio(fillColor, textColor)).toBeGreaterThanOrEqual(4.5);
        }),
    );
});

test('the S5 has a pill with black text', () => {
    expect(getBadgeStyle({ mode: 'sbahn', colorHex: '#eb7405' })).toEqual({
        fillColor: '#eb7405',
        textColor: '#000000',
        isPill: true,
    });
});
