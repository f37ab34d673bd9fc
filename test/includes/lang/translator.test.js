import { readdirSync, readFileSync } from 'node:fs';

import { getTranslator, STRINGS } from '../../../includes/lang/translator.js';

const ENTRIES = Object.entries(STRINGS).flatMap(([area, strings]) =>
    Object.entries(strings).map(([key, texts]) => ({ key: `${area}.${key}`, texts })),
);

function listPlaceholderSets(texts) {
    const forms = Object.values(texts).flatMap((text) =>
        typeof text === 'string' ? text : [text.one, text.other],
    );
    return new Set(forms.map((form) => String(form.match(/%\{\w+\}/g)?.sort())));
}

test('each string exists in the five languages', () => {
    const incompleteEntries = ENTRIES.filter(
        ({ texts }) => !['en', 'de', 'fr', 'es', 'tr'].every((language) => texts[language]),
    );

    expect(incompleteEntries).toEqual([]);
});

test('each string has the same placeholders in every language and plural form', () => {
    expect(ENTRIES.filter(({ texts }) => listPlaceholderSets(texts).size > 1)).toEqual([]);
});

test('each key in the source code exists', () => {
    const source = ['components', 'includes']
        .flatMap((directory) =>
            readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`),
        )
        .filter((path) => path.endsWith('.js'))
        .map((path) => readFileSync(path, 'utf8'))
        .join('\n');
    const usedKeys = source.match(
        new RegExp(`(?<=')(${Object.keys(STRINGS).join('|')})\\.\\w+(?=')`, 'g'),
    );

    expect(usedKeys.filter((usedKey) => !ENTRIES.some(({ key }) => key === usedKey))).toEqual([]);
});

test.each([
    ['en', '1 minute', '2 minutes'],
    ['de', '1 Minute', '2 Minuten'],
    ['fr', '1 minute', '2 minutes'],
    ['es', '1 minuto', '2 minutos'],
    ['tr', '1 dakika', '2 dakika'],
])('uses the plural forms of %s', (language, ...expectedTexts) => {
    expect([1, 2].map((count) => getTranslator(language)('departures.minutes', { count }))).toEqual(
        expectedTexts,
    );
});

test('inserts feed text literally', () => {
    expect(getTranslator('en')('departures.tripName', { line: '$&', destination: '%{line}' })).toBe(
        '$& to %{line}',
    );
});
