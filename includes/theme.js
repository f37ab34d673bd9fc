import palette from '../assets/palette.json' with { type: 'json' };

export const PALETTE = palette;
export const FONTS = {
    regular: 'Figtree-Regular',
    semibold: 'Figtree-SemiBold',
    bold: 'Figtree-Bold',
};
export const CARD_RADIUS = 28;
export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;

/** By tone: the palette roles of its text and of its background. */
export const TONES = {
    neutral: { text: 'onSurfaceVariant', container: 'surfaceVariant' },
    live: { text: 'live', container: 'liveContainer' },
    warning: { text: 'warning', container: 'warningContainer' },
    error: { text: 'error', container: 'errorContainer' },
};
