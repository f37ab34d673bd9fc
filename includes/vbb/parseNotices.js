import { decodeHTML } from 'entities/decode';

import { memoizeByArgument } from '../memoize.js';
import { readText } from './fields.js';

const LINE_BREAK_TAG = /<\/?(br|p|div|li)\b[^<>]*>/gi;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;

const convertToPlainText = memoizeByArgument((html) =>
    decodeHTML(html.replace(LINE_BREAK_TAG, ' ').replace(HTML_TAG, '')).replace(/\s+/g, ' ').trim(),
);

/**
 * Collects the distinct notices of one board in `notices`, each as `{ title, text }`.
 * `collectNotices(row)` adds the notices of a row and returns their indexes in `notices`.
 */
export function createNoticeCollector() {
    const notices = [];
    const indexesByText = new Map();

    function collectNotices(row) {
        const messages = row.Messages?.Message;
        if (!Array.isArray(messages)) {
            return [];
        }
        const indexes = new Set();
        for (const message of messages) {
            const title = convertToPlainText(readText(message?.head) ?? '');
            const text = convertToPlainText(readText(message?.text) ?? '');
            const key = text || title;
            if (key === '' || message.act === false) {
                continue;
            }
            if (!indexesByText.has(key)) {
                indexesByText.set(key, notices.length);
                notices.push({ title, text });
            }
            indexes.add(indexesByText.get(key));
        }
        return [...indexes];
    }

    return { notices, collectNotices };
}
