import { addEventListener as addNetworkListener, configure } from '@react-native-community/netinfo';

import { device } from '../../../includes/platform/device.js';

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}));

jest.mock('expo-linking', () => {
    let initialUrl = 'kieztakt://widgets';
    return {
        getLinkingURL: () => initialUrl,
        clearInitialURL: () => (initialUrl = null),
        addEventListener: jest.fn(),
    };
});

test('reports the link that launched the app only once', () => {
    const listener = jest.fn();

    device.addUrlListener(listener);
    device.addUrlListener(listener);

    expect(listener.mock.calls).toEqual([['kieztakt://widgets']]);
});

test("turns off NetInfo's reachability requests", () => {
    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('does not report an unknown network state as offline', () => {
    const listener = jest.fn();
    device.addConnectivityListener(listener);
    const [emitState] = addNetworkListener.mock.lastCall;

    [null, false, true].forEach((isConnected) => emitState({ isConnected }));

    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
