import { memoizeByArgument } from '../memoize.js';
import { MODE_STYLES } from '../modes.js';
import { readText } from './fields.js';

const MODE_BY_PRODUCT_CLASS = new Map([
    ['1', 'sbahn'],
    ['2', 'ubahn'],
    ['4', 'tram'],
    ['8', 'bus'],
    ['16', 'ferry'],
    ['64', 'regional'],
]);

/** The `products` request parameter: every mode except long-distance trains. */
export const PRODUCT_MASK = [...MODE_BY_PRODUCT_CLASS.keys()].reduce(
    (mask, productClass) => mask + Number(productClass),
    0,
);

// MetroTram numbers are disjoint from MetroBus numbers. Other tram numbers are not: Brandenburg
// has buses with the same numbers.
const RAIL_LINE_PATTERNS = [
    { mode: 'sbahn', pattern: /^S ?\d{1,2}$/ },
    { mode: 'ubahn', pattern: /^U ?\d{1,2}$/ },
    { mode: 'tram', pattern: /^M(1|2|4|5|6|8|10|13|17)$/ },
    { mode: 'regional', pattern: /^(R[BE] ?\d{1,2}|FEX)$/ },
];

const findRailMode = memoizeByArgument(
    (shortName) => RAIL_LINE_PATTERNS.find(({ pattern }) => pattern.test(shortName))?.mode ?? null,
);

const parseColor = memoizeByArgument((text) => (/^#[\da-f]{6}$/i.test(text) ? text : null));

/** Parses the line of a `Departure` row. Returns null without a name or a known product class. */
export function parseRoute(row) {
    const product = row.ProductAtStop ?? row.Product?.[0];
    const mode = MODE_BY_PRODUCT_CLASS.get(product?.cls);
    const shortName = readText(product?.line) ?? readText(product?.name) ?? readText(row.name);
    if (mode === undefined || shortName === null) {
        return null;
    }
    return {
        id: `${mode}:${shortName}`,
        shortName,
        mode,
        colorHex:
            parseColor(readText(product.icon?.backgroundColor?.hex)) ?? MODE_STYLES[mode].colorHex,
        replacedMode: mode === 'bus' ? findRailMode(shortName) : null,
    };
}
