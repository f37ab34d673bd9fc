// Compiles the iOS bundle and generates the native project, then checks both. Needs no Apple SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

import plist from 'plist';

import { EXPO_ENVIRONMENT } from './expoEnvironment.js';

const MAX_EXPORT_BYTES = 7_390_000;
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': ['group.app.kieztakt'] };

function runExpo(...commandArguments) {
    execFileSync(
        process.execPath,
        ['node_modules/expo/bin/cli', ...commandArguments, '--platform', 'ios'],
        { stdio: 'inherit', env: EXPO_ENVIRONMENT },
    );
}

function readPlist(path) {
    return plist.parse(readFileSync(`ios/${path}`, 'utf8'));
}

runExpo('export', '--source-maps');
runExpo('prebuild', '--no-install');

const exportPaths = readdirSync('dist', { recursive: true })
    .map((path) => `dist/${path}`)
    .filter((path) => statSync(path).isFile());
const infoPlist = readPlist('Kieztakt/Info.plist');

test('the bytecode and assets are below the size limit', (context) => {
    const shippedPaths = exportPaths.filter((path) => /\.hbc$|^dist\/assets\//.test(path));
    const totalBytes = shippedPaths.reduce((total, path) => total + statSync(path).size, 0);
    context.diagnostic(`${totalBytes} bytes`);
    assert.ok(totalBytes < MAX_EXPORT_BYTES);
});

test('the bundle has no development code', () => {
    const { sources } = JSON.parse(
        readFileSync(
            exportPaths.find((path) => path.endsWith('.map')),
            'utf8',
        ),
    );
    assert.ok(sources.includes('/App.js'));
    assert.deepEqual(
        sources.filter((path) => /^\/(dev|test|scripts)\//.test(path)),
        [],
    );
});

test('Live Activities are enabled', () => {
    assert.equal(infoPlist.NSSupportsLiveActivities, true);
});

test('the URL scheme is registered', () => {
    assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('kieztakt'));
});

test('the background task is declared', () => {
    // The config plugin of expo-task-manager always adds 'fetch'.
    assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing']);
    assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
        'com.expo.modules.backgroundtask.processing',
    ]);
});

test('the five languages are declared', () => {
    assert.deepEqual(infoPlist.CFBundleLocalizations, ['en', 'de', 'fr', 'es', 'tr']);
});

test('dark mode follows the system', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
});

test('no location permission is declared', () => {
    assert.deepEqual(
        Object.keys(infoPlist).filter((key) => key.includes('Location')),
        [],
    );
});

test('the app group is the only entitlement of the app and the extension', () => {
    assert.deepEqual(readPlist('Kieztakt/Kieztakt.entitlements'), APP_GROUP_ENTITLEMENT);
    assert.deepEqual(
        readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'),
        APP_GROUP_ENTITLEMENT,
    );
});

test('the privacy manifest declares no tracking and no collected data', () => {
    const manifest = readPlist('Kieztakt/PrivacyInfo.xcprivacy');
    assert.deepEqual(
        [manifest.NSPrivacyTracking, manifest.NSPrivacyCollectedDataTypes],
        [false, []],
    );
});
