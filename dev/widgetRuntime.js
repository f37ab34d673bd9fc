// Evaluates the layouts in widgets/ as the widget extension does: compiled by Babel, and run in
// expo-widgets' own JavaScript runtime.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';

import { transformSync } from '@babel/core';

import { memoizeByArgument } from '../includes/memoize.js';
import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment.js';

const LAYOUT_PATHS = {
    activity: 'widgets/DepartureActivity.js',
    widget: 'widgets/DeparturesWidget.js',
};
const VERSIONS = ['expo-widgets', '@expo/ui'].map(
    (name) => JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).version,
);
const RUNTIME_PATH = resolve(`node_modules/.cache/kieztakt/widgets-${VERSIONS.join('-')}.bundle`);

export function buildWidgetRuntime() {
    if (!existsSync(RUNTIME_PATH)) {
        const scriptPath = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
        execFileSync(process.execPath, [scriptPath, process.cwd(), 'ios', RUNTIME_PATH], {
            env: EXPO_ENVIRONMENT,
        });
    }
}

/** Returns the `layout` string and `initialProps` that a module passes to expo-widgets. */
function compileLayout(source) {
    const { code } = transformSync(source, {
        filename: 'widgets/layout.js',
        envName: 'production',
        caller: { name: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
    });
    const captureLayout = (name, layout, initialProps) => ({ layout, initialProps });
    const moduleScope = {
        exports: {},
        require: () => ({ createWidget: captureLayout, createLiveActivity: captureLayout }),
    };
    runInNewContext(code, moduleScope);
    return moduleScope.exports.default;
}

const loadLayout = memoizeByArgument((source) => {
    const { layout, initialProps } = compileLayout(source);
    const context = createContext({});
    runInContext(readFileSync(RUNTIME_PATH, 'utf8'), context);
    runInContext(`globalThis.__expoWidgetLayout = (${layout});`, context);
    return { context, initialProps };
});

/** Returns the node tree that SwiftUI draws. `name` is 'activity' or 'widget'. */
export function renderLayout(name, props, environment) {
    const { context, initialProps } = loadLayout(readFileSync(LAYOUT_PATHS[name], 'utf8'));
    return JSON.parse(
        JSON.stringify(context.__expoWidgetRender(props ?? initialProps, environment)),
    );
}
