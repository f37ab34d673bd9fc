import Fuse from 'fuse.js/basic';

import { removeDuplicates } from '../collections.js';
import { foldCompleteWords, isGenericWord } from './folding.js';
import { getVocabulary, MAX_CANDIDATE_COUNT, scanEntries } from './searchIndex.js';

const MIN_TERM_LENGTH = 3;
// Fuse splits a longer pattern into chunks, and its score no longer counts edits.
const MAX_TERM_LENGTH = 32;
const MAX_EDIT_COUNT = 2;
// A transposition changes three bigrams, and any other single edit at most two.
const MAX_MISSING_BIGRAM_COUNT = 3;
const MAX_FUSE_WORD_COUNT = 24;
const MAX_CORRECTION_COUNT = 4;
const LENGTH_MISMATCH_EDIT_COUNT = 2;

function countMissingBigrams(word, bigrams) {
    let missingCount = 0;
    for (const bigram of bigrams) {
        missingCount += word.includes(bigram) ? 0 : 1;
        if (missingCount > MAX_MISSING_BIGRAM_COUNT) {
            break;
        }
    }
    return missingCount;
}

function sortLetters(word) {
    return [...word].sort().join('');
}

function isAnagram(word, term) {
    return word.length === term.length && sortLetters(word) === sortLetters(term);
}

/** One deletion can shorten a term by two letters: "roseneck" without its "s" folds to "roneck". */
function hasSimilarLength(word, term) {
    return word.length >= term.length - 1 && word.length <= term.length + 2;
}

function getLengthPenalty(word, term) {
    return hasSimilarLength(word, term) ? 0 : LENGTH_MISMATCH_EDIT_COUNT;
}

/** Fuse counts a transposition as two edits, and characters outside the match as none. */
function countEdits(word, term, fuseScore) {
    if (isAnagram(word, term)) {
        return 1;
    }
    const editCount = Math.round(fuseScore * term.length);
    return hasSimilarLength(word, term)
        ? Math.max(editCount, word.length - term.length)
        : editCount + LENGTH_MISMATCH_EDIT_COUNT;
}

/** Narrows `words` to the few that are worth the cost of Fuse. */
function selectSimilarWords(words, term) {
    // One edit leaves the text before or after the middle character intact. The middle excludes
    // "strasse", a suffix of thousands of words.
    const middleIndex = Math.floor(term.replace(/\Bstrasse$/, '').length / 2);
    const prefix = term.slice(0, middleIndex);
    const suffix = term.slice(middleIndex + 1);
    const bigrams = Array.from(term.slice(1), (_, index) => term.slice(index, index + 2));
    return words
        .filter(
            (word) =>
                word.startsWith(prefix) || (word.endsWith(suffix) && hasSimilarLength(word, term)),
        )
        .map((word) => ({ word, missingCount: countMissingBigrams(word, bigrams) }))
        .filter(({ missingCount }) => missingCount <= MAX_MISSING_BIGRAM_COUNT)
        .map(({ word, missingCount }) => ({
            word,
            distance: isAnagram(word, term) ? 0 : missingCount + getLengthPenalty(word, term),
        }))
        .sort((first, second) => first.distance - second.distance)
        .slice(0, MAX_FUSE_WORD_COUNT)
        .map(({ word }) => word);
}

function findSpellings(words, term) {
    if (term.length < MIN_TERM_LENGTH || term.length > MAX_TERM_LENGTH) {
        return [];
    }
    // With these options a score is the edit count divided by the length of `term`.
    const fuse = new Fuse(selectSimilarWords(words, term), {
        includeScore: true,
        ignoreLocation: true,
        ignoreFieldNorm: true,
        threshold: Math.min(MAX_EDIT_COUNT / term.length, 0.5),
    });
    return fuse
        .search(term)
        .filter(({ item }) => item !== term)
        .map(({ item: word, score }) => ({ word, editCount: countEdits(word, term, score) }))
        .sort((first, second) => first.editCount - second.editCount)
        .slice(0, MAX_CORRECTION_COUNT);
}

/** Returns the words that can occur in one name together with `otherTerms`. */
function getContextWords(otherTerms) {
    const specificTerms = otherTerms.filter((term) => !isGenericWord(term));
    if (specificTerms.length === 0) {
        return getVocabulary();
    }
    const entries = scanEntries(specificTerms);
    return entries.length >= MAX_CANDIDATE_COUNT
        ? getVocabulary()
        : removeDuplicates(entries.flatMap((entry) => entry.words));
}

/** Returns `{ terms, editCount }` for each plausible respelling of one of `terms`. */
export function findCorrections(terms) {
    return terms.flatMap((term, index) => {
        const termsBefore = terms.slice(0, index);
        const termsAfter = terms.slice(index + 1);
        const words = getContextWords([...termsBefore, ...termsAfter]);
        return findSpellings(words, foldCompleteWords(term)[0]).map(({ word, editCount }) => ({
            terms: [...termsBefore, word, ...termsAfter],
            editCount,
        }));
    });
}
