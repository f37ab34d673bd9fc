// Prints a stop's board through the production source.
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import {
    formatMainTime,
    formatPlatform,
    formatStatus,
    formatTripName,
    formatUpdatedTime,
    joinMainTime,
} from '../includes/departures/labels.js';
import { BOARD_DURATION_MIN, listUpcomingDepartures } from '../includes/departures/selection.js';
import { listRowFlags } from '../includes/departures/speech.js';
import { getTranslator } from '../includes/lang/translator.js';
import { searchStops } from '../includes/stops/search.js';
import { formatClockTime } from '../includes/time.js';
import { FeedError } from '../includes/vbb/FeedError.js';
import { parseBoard } from '../includes/vbb/parseBoard.js';
import { parseResponse } from '../includes/vbb/parseResponse.js';
import { createVbbSource } from '../includes/vbb/source.js';

const USAGE = 'Usage: npm run check:feed -- <stop name> [--file FILE --timestamp ISO_TIME]';
const translate = getTranslator('en');

function findNamedStop(query) {
    const [stop] = searchStops(query);
    if (stop === undefined) {
        throw new Error(`No stop matches "${query}". ${USAGE}`);
    }
    return stop;
}

function parseTimestamp(text = '') {
    if (!/\d:\d.*(Z|[+-]\d\d:?\d\d)$/i.test(text) || Number.isNaN(Date.parse(text))) {
        throw new Error(
            `--timestamp "${text}" is not an ISO time with an offset, such as 2024-01-14T17:17:04Z.`,
        );
    }
    return Date.parse(text);
}

function readSavedBoard(filePath, stopId, nowMs) {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
    return parseBoard(parseResponse(200, text), { stopId, fromMs: nowMs, fetchedAt: nowMs });
}

function requestBoard(stopId, nowMs) {
    if (existsSync('.env')) {
        process.loadEnvFile('.env');
    }
    const source = createVbbSource({
        baseUrl: process.env.EXPO_PUBLIC_VBB_BASE_URL,
        accessId: process.env.EXPO_PUBLIC_VBB_ACCESS_ID,
    });
    return source.getDepartures(stopId, nowMs, BOARD_DURATION_MIN);
}

function printBoard(board, stop, nowMs) {
    console.log(
        `${stop.name} at ${formatClockTime(nowMs)}, ${formatUpdatedTime(board.feedTimestamp, nowMs, translate)}`,
    );
    const lines = listUpcomingDepartures(board, nowMs).map((departure) =>
        [
            formatTripName(departure, translate),
            joinMainTime(formatMainTime(departure, { nowMs, timeMode: 'minutes' }, translate)),
            formatStatus(departure, translate),
            formatPlatform(departure, translate),
            ...listRowFlags(departure, { boardStopId: stop.id }, translate).map(({ text }) => text),
        ]
            .filter(Boolean)
            .join(', '),
    );
    console.log(lines.join('\n') || translate('board.noService'));
    board.notices.forEach(({ title, text }) => console.log(`Notice: ${title} ${text}`));
    if (board.invalidRowCount > 0) {
        console.log(`Dropped ${board.invalidRowCount} row(s) without a usable time or line.`);
    }
}

try {
    const { values: options, positionals } = parseArgs({
        allowPositionals: true,
        options: { file: { type: 'string' }, timestamp: { type: 'string' } },
    });
    const query = positionals.join(' ');
    if (options.file !== undefined) {
        const nowMs = parseTimestamp(options.timestamp);
        // Without a stop name, each row names its own stop.
        const stop = query === '' ? { id: '', name: 'Saved response' } : findNamedStop(query);
        printBoard(readSavedBoard(options.file, stop.id, nowMs), stop, nowMs);
    } else if (options.timestamp !== undefined) {
        throw new Error(`--timestamp requires --file. ${USAGE}`);
    } else {
        const stop = findNamedStop(query);
        printBoard(await requestBoard(stop.id, Date.now()), stop, Date.now());
    }
} catch (error) {
    console.error(error instanceof FeedError ? `${error.code}: ${error.message}` : error.message);
    if (error.code === 'notConfigured') {
        console.error('Set EXPO_PUBLIC_VBB_ACCESS_ID in .env. See .env.example.');
    }
    process.exitCode = 1;
}
