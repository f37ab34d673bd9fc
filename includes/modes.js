/** The transport modes in display order, each with its icon name and VBB's product colour. */
export const MODE_STYLES = {
    ubahn: { icon: 'subway-variant', colorHex: '#003399' },
    sbahn: { icon: 'train-variant', colorHex: '#37874A' },
    tram: { icon: 'tram', colorHex: '#CC0000' },
    bus: { icon: 'bus', colorHex: '#993399' },
    regional: { icon: 'train', colorHex: '#E20019' },
    ferry: { icon: 'ferry', colorHex: '#0089C8' },
};

/** Returns the distinct values of `modes` in display order. */
export function sortModes(modes) {
    return Object.keys(MODE_STYLES).filter((mode) => modes.includes(mode));
}
