import { removeDuplicates } from '../collections.js';
import { getStopByIndex } from './catalogue.js';
import { foldWords, isGenericWord } from './folding.js';
import { buildQuery, scoreEntry } from './ranking.js';
import { completeSearchIndex, getEntriesByCoreText, scanEntries } from './searchIndex.js';
import { findCorrections } from './typos.js';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const MAX_RESULT_COUNT = 50;
const MAX_CORRECTED_TERM_COUNT = 8;
const SCORE_PER_EDIT = -2.5;

/** Removes line names and the word for "stop", as in "U8 Hermannplatz", if other terms remain. */
function removeNonNameTerms(terms) {
    const nameTerms = terms.filter((term) => !/^(([sumxn]|r[be])\d{1,2}|haltestelle)$/.test(term));
    return nameTerms.length > 0 ? nameTerms : terms;
}

function findMatches(text, terms) {
    const query = buildQuery(text, terms);
    // The scan keeps only the busiest candidates, so exact names are looked up separately.
    return scanEntries(query.requiredTerms)
        .concat(getEntriesByCoreText(query.requiredText))
        .map((entry) => scoreEntry(entry, query));
}

function findCorrectedMatches(text, terms) {
    return findCorrections(terms).flatMap((correction) =>
        findMatches(text, correction.terms).map(({ stopIndex, score }) => ({
            stopIndex,
            score: score + correction.editCount * SCORE_PER_EDIT,
        })),
    );
}

/** Tries `terms` as typed, then with one term respelled, then without the last term. */
function findTolerantMatches(text, terms) {
    const matches = findMatches(text, terms);
    if (matches.some((match) => match.isStrong) || terms.length > MAX_CORRECTED_TERM_COUNT) {
        return matches;
    }
    matches.push(...findCorrectedMatches(text, terms));
    const shorterTerms = terms.slice(0, -1);
    return matches.length > 0 || shorterTerms.every(isGenericWord)
        ? matches
        : findTolerantMatches(text, shorterTerms);
}

export function isValidQuery(query) {
    return query.length <= MAX_QUERY_LENGTH && query.trim().length >= MIN_QUERY_LENGTH;
}

/** Returns up to 50 catalogue stops for `query`, best match first. */
export function searchStops(query) {
    const terms = isValidQuery(query) ? foldWords(query) : [];
    if (terms.length === 0) {
        return [];
    }
    completeSearchIndex();
    const matches = findTolerantMatches(query, removeNonNameTerms(terms));
    matches.sort((first, second) => second.score - first.score);
    return removeDuplicates(matches.map((match) => match.stopIndex))
        .slice(0, MAX_RESULT_COUNT)
        .map(getStopByIndex);
}
