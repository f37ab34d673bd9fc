// Above the 1,440 minutes of a day, the largest key set in regular use.
const MAX_ENTRY_COUNT = 2048;

/** Caches a one-argument function. The cache is cleared when it reaches MAX_ENTRY_COUNT. */
export function memoizeByArgument(computeValue) {
    const cache = new Map();
    return (argument) => {
        let value = cache.get(argument);
        if (value === undefined) {
            if (cache.size >= MAX_ENTRY_COUNT) {
                cache.clear();
            }
            value = computeValue(argument);
            cache.set(argument, value);
        }
        return value;
    };
}
