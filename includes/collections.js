/** Partitions `items` by `getKey(item)`. Groups and their items keep the input order. */
export function groupItems(items, getKey) {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groups.has(key)) {
            groups.set(key, []);
        }
        groups.get(key).push(item);
    }
    return [...groups.values()];
}

export function removeDuplicates(values) {
    return [...new Set(values)];
}
