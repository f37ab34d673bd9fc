// Every field of a response is optional, and a malformed response can hold any JSON type.

/** Returns a trimmed, non-empty string, or null. */
export function readText(value) {
    return (typeof value === 'string' && value.trim()) || null;
}

export function isRecord(value) {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}
