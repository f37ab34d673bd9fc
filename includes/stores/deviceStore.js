import { create } from 'zustand';

import { DEFAULT_LANGUAGE, getTranslator, LANGUAGES } from '../lang/translator.js';
import { useUserStore } from './userStore.js';

/** System settings. `permission` is the notification permission: granted, denied or undetermined. */
export const useDeviceStore = create(() => ({
    systemLanguage: DEFAULT_LANGUAGE,
    permission: 'undetermined',
}));

export function readSystemLanguage(device) {
    const systemLanguage = device.getLanguageCodes().find((code) => LANGUAGES.includes(code));
    useDeviceStore.setState({ systemLanguage: systemLanguage ?? DEFAULT_LANGUAGE });
}

export async function readDeviceState({ device, notifications }) {
    readSystemLanguage(device);
    useDeviceStore.setState({ permission: await notifications.getPermission() });
}

/** Shows the system prompt if the user has not decided yet. Resolves to whether it is granted. */
export async function requestPermission(notifications) {
    const permission = await notifications.requestPermission();
    useDeviceStore.setState({ permission });
    return permission === 'granted';
}

export function resolveLanguage(languageSetting, systemLanguage) {
    return languageSetting === 'system' ? systemLanguage : languageSetting;
}

export function getCurrentLanguage() {
    const { language } = useUserStore.getState().settings;
    return resolveLanguage(language, useDeviceStore.getState().systemLanguage);
}

export function getCurrentTranslator() {
    return getTranslator(getCurrentLanguage());
}
