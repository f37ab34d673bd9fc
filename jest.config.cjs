// These tests open sockets or start processes, which React Native's environment replaces.
const NODE_TESTS = [
    '<rootDir>/test/includes/vbb/source',
    '<rootDir>/test/scripts/',
    '<rootDir>/test/dev/',
];
const TIME_TESTS = ['**/(time|parseTimes|parseTrip|display|selection|timeline).test.js'];

const SHARED_OPTIONS = {
    roots: ['<rootDir>/test'],
    // These packages ship only JSX, Flow or ES modules.
    transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|entities))',
    ],
};

function buildIosProject(timeZone, options) {
    return {
        ...SHARED_OPTIONS,
        displayName: timeZone,
        preset: 'jest-expo/ios',
        resolver: 'react-native-reanimated/jest/resolver',
        testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.cjs',
        testEnvironmentOptions: { customExportConditions: ['react-native'], timeZone },
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
        ...options,
    };
}

module.exports = {
    globalSetup: '<rootDir>/test/support/globalSetup.cjs',
    // With an empty cache, the first test that renders also compiles React Native.
    testTimeout: 240_000,
    projects: [
        buildIosProject('America/Los_Angeles', {
            testPathIgnorePatterns: ['<rootDir>/test/browser/', ...NODE_TESTS],
        }),
        buildIosProject('Asia/Kolkata', { testMatch: TIME_TESTS }),
        buildIosProject('UTC', { testMatch: TIME_TESTS }),
        {
            ...SHARED_OPTIONS,
            displayName: 'Node',
            testMatch: NODE_TESTS.map((path) => `${path}*.test.js`),
        },
    ],
};
