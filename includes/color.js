import { memoizeByArgument } from './memoize.js';

const BLACK = '#000000';
const WHITE = '#FFFFFF';

function getRelativeLuminance(colorHex) {
    const [red, green, blue] = [1, 3, 5].map((offset) => {
        const channel = parseInt(colorHex.slice(offset, offset + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio of two "#RRGGBB" colours, from 1 to 21. */
export function getContrastRatio(firstHex, secondHex) {
    const luminances = [getRelativeLuminance(firstHex), getRelativeLuminance(secondHex)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const getTextColor = memoizeByArgument((colorHex) =>
    getContrastRatio(colorHex, WHITE) >= getContrastRatio(colorHex, BLACK) ? WHITE : BLACK,
);

/** Returns the look of a line badge, as on Berlin's signs: a pill for S-Bahn, else a rectangle. */
export function getBadgeStyle({ mode, colorHex }) {
    return { fillColor: colorHex, textColor: getTextColor(colorHex), isPill: mode === 'sbahn' };
}
