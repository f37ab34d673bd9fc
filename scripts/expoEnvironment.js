/** Lets the Expo CLI run without a network, a display or TypeScript, and without analytics. */
export const EXPO_ENVIRONMENT = {
    ...process.env,
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
};
