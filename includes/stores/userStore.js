import { create } from 'zustand';

import { LANGUAGES } from '../lang/translator.js';

export const SETTING_OPTIONS = {
    language: ['system', ...LANGUAGES],
    refreshSec: [30, 60],
    timeMode: ['minutes', 'clock'],
    defaultThresholdMin: [2, 3, 5, 10],
};

/** The user's data. The stored format is described in docs/architecture.md. */
export const useUserStore = create(() => ({
    pins: [],
    alerts: [],
    sessions: [],
    widgetConfigs: [],
    settings: { language: 'system', refreshSec: 30, timeMode: 'minutes', defaultThresholdMin: 3 },
}));

export function updateSettings(changes) {
    useUserStore.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

/** Replaces one list of the store if its content differs, which avoids a render and a write. */
export function replaceRecords(listName, records) {
    if (JSON.stringify(records) !== JSON.stringify(useUserStore.getState()[listName])) {
        useUserStore.setState({ [listName]: records });
    }
}

/** Chooses the pin that widgets of `family` show. `pinnedStopId` is a pin's ID, or null. */
export function setWidgetPin(family, pinnedStopId) {
    useUserStore.setState(({ widgetConfigs }) => ({
        widgetConfigs: [
            ...widgetConfigs.filter((config) => config.family !== family),
            { family, pinnedStopId },
        ],
    }));
}
