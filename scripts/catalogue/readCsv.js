import { createReadStream, statSync } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { parse } from 'csv-parse';

const PROGRESS_STEP_BYTES = 20_000_000;

async function* readTextChunks(filePath) {
    const totalBytes = statSync(filePath).size;
    // Removes a BOM, and throws on input that is not UTF-8, the encoding that GTFS requires.
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const stream = createReadStream(filePath);
    let reportedBytes = 0;
    for await (const chunk of stream) {
        yield decoder.decode(chunk, { stream: true });
        if (stream.bytesRead - reportedBytes >= PROGRESS_STEP_BYTES) {
            reportedBytes = stream.bytesRead;
            console.error(`  ${Math.floor((100 * reportedBytes) / totalBytes)}%`);
        }
    }
}

function findColumnIndexes(header, columnNames) {
    return columnNames.map((columnName) => {
        if (!header.includes(columnName)) {
            throw new Error(`column "${columnName}" is missing from the comma-separated header.`);
        }
        return header.indexOf(columnName);
    });
}

/** Streams a CSV file, and calls `handleRow` with each row's values for `columnNames`. */
export async function readCsv(filePath, columnNames, handleRow) {
    console.error(`Reading ${basename(filePath)}`);
    let columnIndexes = null;
    const parser = parse({
        record_delimiter: ['\r\n', '\n', '\r'],
        skip_empty_lines: true,
        skip_records_with_empty_values: true,
        trim: true,
    });
    try {
        await pipeline(readTextChunks(filePath), parser, async (records) => {
            for await (const record of records.iterator({ destroyOnReturn: false })) {
                if (columnIndexes === null) {
                    columnIndexes = findColumnIndexes(record, columnNames);
                } else {
                    handleRow(columnIndexes.map((index) => record[index]));
                }
            }
        });
    } catch (error) {
        throw new Error(`${basename(filePath)}: ${error.message}`);
    }
    if (parser.info.records < 2) {
        throw new Error(`${basename(filePath)}: the file has no data rows.`);
    }
}
