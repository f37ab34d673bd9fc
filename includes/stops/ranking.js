import { foldCompleteWords, isGenericWord } from './folding.js';

// Scores add to the base-10 logarithm of the traffic weight: 1 point equals 10 times the traffic.
const CORE_NAME_SCORE = 7;
const CORE_NAME_WITHOUT_LOCALITY_SCORE = 4.2;
const WHOLE_WORD_SCORE = 3;
const WORD_PREFIX_SCORE = 2;
const FULL_NAME_SCORE = 0.4;
const LITERAL_NAME_SCORE = 0.6;
const NAME_PREFIX_SCORE = 0.3;
const STATION_SCORE = 0.5;
const MISSING_GENERIC_WORD_SCORE = -5;

/** Precomputes what scoreEntry needs of the query `text`, whose folded words are `terms`. */
export function buildQuery(text, terms) {
    const specificTerms = terms.filter((term) => !isGenericWord(term));
    const requiredTerms = specificTerms.length > 0 ? specificTerms : terms;
    const completeTerms = foldCompleteWords(terms.join(' '));
    return {
        literalText: text.trim().toLowerCase(),
        requiredTerms,
        requiredText: requiredTerms.join(''),
        genericTerms: terms.filter(isGenericWord),
        completeText: completeTerms.join(''),
        termsByLength: [...completeTerms].sort((first, second) => second.length - first.length),
    };
}

/** Whether the terms spell the core name, in any order and spacing, plus other whole words. */
function matchesCoreName(entry, query) {
    if (query.completeText.length < entry.coreText.length) {
        return false;
    }
    let remainder = entry.coreText;
    for (const term of query.termsByLength) {
        const isWholeWord = entry.words.includes(term);
        if (remainder.includes(term)) {
            remainder = remainder.replace(term, '');
        } else if (!isWholeWord && !isGenericWord(term)) {
            return false;
        }
    }
    return remainder === '';
}

function scorePartialMatch(entry, query) {
    const isNamePrefix = entry.coreText.startsWith(query.requiredText);
    let total = 0;
    for (const term of query.requiredTerms) {
        if (entry.words.includes(term)) {
            total += WHOLE_WORD_SCORE;
        } else if (isNamePrefix || entry.spacedText.includes(` ${term}`)) {
            total += WORD_PREFIX_SCORE;
        }
    }
    return total / query.requiredTerms.length + (isNamePrefix ? NAME_PREFIX_SCORE : 0);
}

function scoreMatch(entry, query) {
    if (entry.nameText !== query.completeText && !matchesCoreName(entry, query)) {
        return scorePartialMatch(entry, query);
    }
    // "ost" is more likely the start of "Ostkreuz" than all of "Peitz, Ost".
    if (!query.completeText.includes(entry.localityWord)) {
        return CORE_NAME_WITHOUT_LOCALITY_SCORE;
    }
    return (
        CORE_NAME_SCORE +
        (entry.nameText.length === query.completeText.length ? FULL_NAME_SCORE : 0) +
        (entry.name.toLowerCase().endsWith(query.literalText) ? LITERAL_NAME_SCORE : 0)
    );
}

/** Scores an index entry. `isStrong` is false if a term matches only inside a word. */
export function scoreEntry(entry, query) {
    const matchScore = scoreMatch(entry, query);
    const lacksGenericWord = query.genericTerms.some(
        (term) => !entry.spacedText.includes(` ${term}`),
    );
    return {
        stopIndex: entry.stopIndex,
        isStrong: matchScore >= WORD_PREFIX_SCORE,
        score:
            matchScore +
            entry.trafficScore +
            (entry.isStation ? STATION_SCORE : 0) +
            (lacksGenericWord ? MISSING_GENERIC_WORD_SCORE : 0),
    };
}
