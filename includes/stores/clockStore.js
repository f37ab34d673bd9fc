import { create } from 'zustand';

import { SECOND_MS } from '../time.js';

// A divisor of one minute, so that a step falls on each minute boundary.
export const CLOCK_STEP_MS = 5 * SECOND_MS;

/** The one clock from which every screen computes its times. */
export const useClockStore = create(() => ({ nowMs: Date.now() }));

export function advanceClock() {
    useClockStore.setState({ nowMs: Date.now() });
}
