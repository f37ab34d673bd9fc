// Drives the real App with fake services.
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import App from '../../App.js';
import { flushStores, loadStores } from '../../includes/stores/persistence.js';
import { createFakeServices } from '../fakes/services.js';
import { ALEXANDERPLATZ } from '../fixtures/vbb.js';
import { pinStops, resetStores } from './stores.js';

const appStateListeners = new Set();

export function setFontScale(fontScale) {
    const size = { width: 393, height: 852, scale: 3, fontScale };
    Dimensions.set({ window: size, screen: size });
}

beforeEach(() => {
    setFontScale(1);
    AppState.currentState = 'active';
    AppState.addEventListener = (eventName, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    };
});

export function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(appState) {
    AppState.currentState = appState;
    await act(() => appStateListeners.forEach((listener) => listener(appState)));
    await advanceTime(100);
}

async function renderApp(services) {
    await flushStores();
    resetStores();
    await render(<App services={services} />);
    await advanceTime(100);
}

/** Launches the app with `stopIds` pinned in storage, and returns its services. */
export async function launchApp({
    stopIds = [ALEXANDERPLATZ],
    rows,
    services = createFakeServices(),
} = {}) {
    services.departuresSource.rows = rows ?? services.departuresSource.rows;
    await loadStores(services);
    pinStops(stopIds);
    await renderApp(services);
    return services;
}

export async function relaunchApp(services) {
    await screen.unmount();
    await advanceTime(100);
    await renderApp(services);
}

export async function pressControl(name, role = 'button') {
    await userEvent.press(screen.getAllByRole(role, { name })[0]);
    await advanceTime(600);
}

export async function openMenuItem(name) {
    await pressControl('More');
    await pressControl(name);
}

/** Opens the sheet of a departure from Alexanderplatz, starting on Stops. */
export async function openDeparture(name = /^U8 to/) {
    await pressControl(/^S\+U Alexanderplatz/);
    await pressControl(name);
}

export async function searchFor(query) {
    await pressControl('Add a stop');
    await fireEvent.changeText(screen.getByLabelText('Stop name'), query);
    await advanceTime(100);
}

function findLastElement(predicate) {
    return screen.container.queryAll(predicate).at(-1);
}

export async function swipeBack() {
    const nativeScreen = findLastElement(({ props }) => props.onDismissed);
    await fireEvent(nativeScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}

export function getRefreshableList() {
    return findLastElement(({ props }) => props.refreshControl);
}

export async function pullToRefresh() {
    await act(() => {
        getRefreshableList().props.refreshControl.props.onRefresh();
    });
    await advanceTime(100);
}

export async function runCardAction(cardName, actionName) {
    await fireEvent(screen.getByRole('button', { name: cardName }), 'accessibilityAction', {
        nativeEvent: { actionName },
    });
    await advanceTime(600);
}

export async function openLink(services, url) {
    await act(() => services.device.emitUrl(url));
    await advanceTime(100);
}

export function listHeadings() {
    return screen.getAllByRole('heading').map((heading) => heading.children.join(''));
}

export function listRowLabels() {
    return screen.queryAllByLabelText(/^\w+ to .*,/).map(({ props }) => props.accessibilityLabel);
}
