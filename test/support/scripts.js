import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const temporaryDirectories = [];

afterAll(() => temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Runs a script in a new `directory` that holds `files`, an object of texts by file name. */
export function runScript(scriptName, scriptArguments, files) {
    const directory = mkdtempSync(join(tmpdir(), 'kieztakt-'));
    temporaryDirectories.push(directory);
    Object.entries(files)
        .filter(([, text]) => text !== undefined)
        .forEach(([fileName, text]) => writeFileSync(join(directory, fileName), text));
    // The empty environment keeps a developer's feed settings out of the test.
    const result = spawnSync(
        process.execPath,
        [resolve('scripts', scriptName), ...scriptArguments],
        { cwd: directory, encoding: 'utf8', env: {} },
    );
    return { ...result, directory };
}
