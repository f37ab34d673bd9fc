import { configureGlobal } from 'fast-check';

import { NOW_MS } from '../fixtures/vbb.js';
import { resetStores } from './stores.js';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));

configureGlobal({ seed: 20270107, numRuns: 200 });

const TIMER_OPTIONS = { now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] };
jest.useFakeTimers(TIMER_OPTIONS);

beforeEach(async () => {
    // A widget sync of the previous test would block its queue if its timer were discarded.
    await jest.advanceTimersByTimeAsync(500);
    jest.useFakeTimers(TIMER_OPTIONS);
    resetStores();
});

afterEach(() => jest.restoreAllMocks());
