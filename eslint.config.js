import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING = {
    regex: '^[./]+/(dev|test|scripts)/',
    message: 'Production code must not import from dev/, test/ or scripts/.',
};
const ADAPTERS = {
    regex: '^\\..*/platform/',
    message: 'Platform adapters are passed in through `services`.',
};
const USER_INTERFACE = {
    regex: '^[./]+/(components/|App\\.js)',
    message: 'includes/ must not import components.',
};
const NATIVE_MODULES = {
    regex: '^(@?react-native|@?expo|@react-navigation)',
    message: 'includes/ runs in plain Node. Import native modules in includes/platform/.',
};
const NON_WIDGET_MODULES = {
    regex: '^(?!expo-widgets$|@expo/ui/)',
    message: 'A layout runs in the widget extension, which has only expo-widgets and @expo/ui.',
};

function restrictImports(files, patterns) {
    return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
    globalIgnores(['dist/', 'ios/', 'coverage/', '**/.expo/']),
    expoConfig,
    {
        languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
        rules: { curly: 'error', 'no-shadow': 'error', 'prefer-const': 'error' },
    },
    { files: ['dev/**', 'scripts/**', '*.cjs'], languageOptions: { globals: globals.node } },
    { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
    restrictImports(['index.js'], [TOOLING]),
    restrictImports(['App.js', 'components/**'], [TOOLING, ADAPTERS]),
    restrictImports(['includes/**'], [TOOLING, ADAPTERS, USER_INTERFACE, NATIVE_MODULES]),
    restrictImports(['includes/platform/**'], [TOOLING, USER_INTERFACE]),
    restrictImports(['widgets/**'], [NON_WIDGET_MODULES]),
    {
        files: ['index.js', 'App.js', 'components/**', 'includes/**', 'widgets/**'],
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        { target: ['App.js', 'components'], from: 'widgets' },
                        { target: ['includes/*.js', 'includes/!(platform)/**'], from: 'widgets' },
                        { target: 'includes/platform', from: 'includes', except: ['platform'] },
                    ],
                },
            ],
            'no-restricted-globals': ['error', '__DEV__'],
            'no-restricted-properties': [
                'error',
                { object: 'Platform', property: 'OS', message: 'The app targets iOS only.' },
                { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
                { object: 'Object', property: 'groupBy', message: 'Node 20 lacks Object.groupBy.' },
            ],
        },
    },
]);
