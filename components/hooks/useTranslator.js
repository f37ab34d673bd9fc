import { getTranslator } from '../../includes/lang/translator.js';
import { resolveLanguage, useDeviceStore } from '../../includes/stores/deviceStore.js';
import { useUserStore } from '../../includes/stores/userStore.js';

export function useLanguage() {
    const languageSetting = useUserStore((state) => state.settings.language);
    const systemLanguage = useDeviceStore((state) => state.systemLanguage);
    return resolveLanguage(languageSetting, systemLanguage);
}

export function useTranslator() {
    return getTranslator(useLanguage());
}
