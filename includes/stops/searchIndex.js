import { yieldToEventLoop } from '../tasks.js';
import { getNicknames, getStopByIndex, getTrafficWeight, STOP_COUNT } from './catalogue.js';
import { foldCompleteWords, isGenericWord } from './folding.js';
import { memoizeByArgument } from '../memoize.js';
import { STATION_PREFIX } from './names.js';

const STOPS_PER_BLOCK = 32;
const BLOCKS_PER_TASK = 8;
const BLOCK_COUNT = Math.ceil(STOP_COUNT / STOPS_PER_BLOCK);
const RAIL_MODES = ['ubahn', 'sbahn', 'regional'];

/** A scan ends at this many entries. It runs in traffic order, so it keeps the busiest stops. */
export const MAX_CANDIDATE_COUNT = 250;

// Each block has the concatenated text of its entries, so a scan skips it with one comparison.
const blocks = [];
const entriesByCoreText = new Map();
const vocabulary = new Set();

const foldMunicipality = memoizeByArgument(foldCompleteWords);

/** Returns the words that identify a stop: "maxbornstrasse" for "Potsdam, Max-Born-Str.". */
function getCoreText(name, nameWords, municipalityWords) {
    const unqualifiedWords = name.includes('(')
        ? foldCompleteWords(name.replace(/\(.*?\)/g, ''))
        : nameWords;
    const words = unqualifiedWords.filter((word) => !isGenericWord(word));
    return words.filter((word) => !municipalityWords.includes(word)).join('') || words.join('');
}

function buildEntry(stop, stopIndex, name) {
    const nameWords = foldCompleteWords(name);
    const municipalityWords = foldMunicipality(stop.municipality);
    const isStation =
        STATION_PREFIX.test(stop.name) || stop.modes.some((mode) => RAIL_MODES.includes(mode));
    const words = nameWords.concat(municipalityWords, isStation ? ['bahnhof'] : []);
    return {
        stopIndex,
        name,
        words,
        isStation,
        spacedText: ` ${words.join(' ')} `,
        joinedText: words.join(''),
        nameText: nameWords.join(''),
        localityWord: name.includes(',') ? nameWords[0] : '',
        coreText: getCoreText(name, nameWords, municipalityWords),
        trafficScore: Math.log10(getTrafficWeight(stopIndex) + 1),
    };
}

function registerEntry(entry) {
    if (!entriesByCoreText.has(entry.coreText)) {
        entriesByCoreText.set(entry.coreText, []);
    }
    entriesByCoreText.get(entry.coreText).push(entry);
    entry.words.forEach((word) => vocabulary.add(word));
    if (entry.isStation) {
        vocabulary.add(entry.coreText);
    }
}

function appendBlocks(blockCount) {
    const endIndex = Math.min(blocks.length + blockCount, BLOCK_COUNT);
    while (blocks.length < endIndex) {
        const firstStopIndex = blocks.length * STOPS_PER_BLOCK;
        const endStopIndex = Math.min(firstStopIndex + STOPS_PER_BLOCK, STOP_COUNT);
        const entries = [];
        for (let stopIndex = firstStopIndex; stopIndex < endStopIndex; stopIndex += 1) {
            const stop = getStopByIndex(stopIndex);
            for (const name of [stop.name, ...getNicknames(stop.id)]) {
                entries.push(buildEntry(stop, stopIndex, name));
            }
        }
        entries.forEach(registerEntry);
        blocks.push({ entries, text: entries.map((entry) => entry.joinedText).join(' ') });
    }
}

export function isSearchIndexBuilt() {
    return blocks.length === BLOCK_COUNT;
}

/** Builds the rest of the index synchronously. */
export function completeSearchIndex() {
    appendBlocks(BLOCK_COUNT);
}

/** Builds the index in short tasks, so that typing stays responsive meanwhile. */
export async function buildSearchIndex() {
    while (!isSearchIndexBuilt()) {
        await yieldToEventLoop();
        appendBlocks(BLOCKS_PER_TASK);
    }
}

/** Returns the entries that contain each of `terms`, which must not be empty. */
export function scanEntries(terms) {
    const longestTerm = terms.reduce((longest, term) =>
        term.length > longest.length ? term : longest,
    );
    const hasAllTerms = (text) =>
        text.includes(longestTerm) && terms.every((term) => text.includes(term));
    const entries = [];
    for (const block of blocks) {
        if (hasAllTerms(block.text)) {
            entries.push(...block.entries.filter((entry) => hasAllTerms(entry.joinedText)));
            if (entries.length >= MAX_CANDIDATE_COUNT) {
                break;
            }
        }
    }
    return entries;
}

export function getEntriesByCoreText(coreText) {
    return entriesByCoreText.get(coreText) ?? [];
}

export function getVocabulary() {
    return [...vocabulary];
}
