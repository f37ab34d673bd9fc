import { create } from 'zustand';

import { NO_FILTERS } from '../departures/filters.js';
import { useUserStore } from './userStore.js';

export const MAX_PIN_COUNT = 20;

/** The filters of stops that are not pinned, by stop ID. They persist once the stop is pinned. */
export const useDraftFilterStore = create(() => ({}));

export function findPin(pins, stopId) {
    return pins.find((pin) => pin.stopId === stopId);
}

function getPins() {
    return useUserStore.getState().pins;
}

function setPins(pins) {
    useUserStore.setState({
        pins: pins.map((pin, position) => (pin.position === position ? pin : { ...pin, position })),
    });
}

/** Inserts `pin` at its position, which also undoes a removal. Returns the result of pinStop. */
export function insertPin(pin) {
    const pins = getPins();
    if (findPin(pins, pin.stopId)) {
        return 'duplicate';
    }
    if (pins.length >= MAX_PIN_COUNT) {
        return 'limitReached';
    }
    setPins([...pins.slice(0, pin.position), pin, ...pins.slice(pin.position)]);
    return 'pinned';
}

/** Appends a pin for `stop`. Returns 'pinned', 'duplicate' or 'limitReached'. */
export function pinStop(stop, pinId) {
    return insertPin({
        id: pinId,
        stopId: stop.id,
        // Identifies the pin to the user if a later catalogue lacks the stop.
        stopName: stop.name,
        position: getPins().length,
        ...(useDraftFilterStore.getState()[stop.id] ?? NO_FILTERS),
        createdAt: new Date().toISOString(),
    });
}

/** Widget configs keep the pin's ID, so that undoing the removal restores the widget choice. */
export function removePin(pinId) {
    setPins(getPins().filter((pin) => pin.id !== pinId));
}

export function movePin(fromIndex, toIndex) {
    const pins = [...getPins()];
    if (fromIndex in pins && toIndex in pins) {
        pins.splice(toIndex, 0, ...pins.splice(fromIndex, 1));
        setPins(pins);
    }
}

export function setStopFilters(stopId, filters) {
    const isPinned = findPin(getPins(), stopId) !== undefined;
    useDraftFilterStore.setState({ [stopId]: isPinned ? undefined : filters });
    if (isPinned) {
        setPins(getPins().map((pin) => (pin.stopId === stopId ? { ...pin, ...filters } : pin)));
    }
}
