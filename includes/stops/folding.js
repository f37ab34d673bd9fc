/**
 * Splits `text` into lower-case ASCII words. Names and queries are folded alike, so "ö", "oe" and
 * "o" compare equal. A final "str" without a full stop is not expanded: it may be the start of
 * another word ("Strausberg").
 */
export function foldWords(text) {
    const foldedText = text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’`´]/g, '')
        .replace(/ß/g, 'ss')
        .replace(/ı/g, 'i')
        .replace(/([aou])e+/g, '$1')
        .replace(/str(?=[^a-z])/g, 'strasse')
        .replace(/hbf\b/g, 'hauptbahnhof')
        .replace(/bhf\b|\bbf\b/g, 'bahnhof')
        .replace(/\b([su])[ -]?bahn(hof)?\b/g, '$1');
    return foldedText.match(/[a-z0-9]+/g) ?? [];
}

/** Like foldWords, for a text whose last word is complete. */
export function foldCompleteWords(text) {
    return foldWords(`${text} `);
}

/** Whether `word` is one that riders add or omit freely, as in "S Bahnhof Ostkreuz". */
export function isGenericWord(word) {
    return word === 's' || word === 'u' || word === 'bahnhof';
}
