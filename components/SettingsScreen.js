import Constants from 'expo-constants';

import { formatPastTime, joinDetails } from '../includes/departures/labels.js';
import { LANGUAGE_NAMES } from '../includes/lang/translator.js';
import { CATALOGUE_VERSION } from '../includes/stops/catalogue.js';
import { useFeedMetaStore } from '../includes/stores/feedMetaStore.js';
import { SETTING_OPTIONS, updateSettings, useUserStore } from '../includes/stores/userStore.js';
import { useNow } from './hooks/useNow.js';
import { useTranslator } from './hooks/useTranslator.js';
import ListRow from './layout/ListRow.js';
import OptionList from './layout/OptionList.js';
import Paragraph from './layout/Paragraph.js';
import ScrollScreen from './layout/ScrollScreen.js';
import Section from './layout/Section.js';

function SettingSection({ name, formatOption }) {
    const translate = useTranslator();
    const value = useUserStore((state) => state.settings[name]);
    return (
        <Section title={translate(`settings.${name}`)}>
            <OptionList
                options={SETTING_OPTIONS[name]}
                value={value}
                formatOption={formatOption}
                onChange={(option) => updateSettings({ [name]: option })}
            />
        </Section>
    );
}

function DataSourceSection() {
    const translate = useTranslator();
    const nowMs = useNow();
    const { lastFeedTimestamp, lastError } = useFeedMetaStore();
    const formatTime = (timestamp) =>
        timestamp ? formatPastTime(timestamp, nowMs, translate) : translate('settings.none');
    const errorText = joinDetails([
        formatTime(lastError?.timestamp),
        lastError && translate(`feedErrors.${lastError.code}`),
    ]);
    return (
        <Section title={translate('settings.dataSource')}>
            <Paragraph>{translate('settings.credit')}</Paragraph>
            <ListRow
                title={translate('settings.lastFeedTime')}
                subtitle={formatTime(lastFeedTimestamp)}
            />
            <ListRow title={translate('settings.lastError')} subtitle={errorText} />
        </Section>
    );
}

export default function SettingsScreen() {
    const translate = useTranslator();
    return (
        <ScrollScreen>
            <SettingSection
                name="language"
                formatOption={(language) =>
                    LANGUAGE_NAMES[language] ?? translate('settings.systemLanguage')
                }
            />
            <SettingSection
                name="refreshSec"
                formatOption={(count) => translate('settings.seconds', { count })}
            />
            <SettingSection
                name="timeMode"
                formatOption={(timeMode) => translate(`settings.${timeMode}`)}
            />
            <DataSourceSection />
            <Section title={translate('settings.privacy')}>
                <Paragraph>{translate('settings.privacyText')}</Paragraph>
            </Section>
            <Section title={translate('settings.about')}>
                <ListRow
                    title={translate('settings.appVersion')}
                    subtitle={Constants.expoConfig.version}
                />
                <ListRow
                    title={translate('settings.catalogueVersion')}
                    subtitle={CATALOGUE_VERSION}
                />
            </Section>
        </ScrollScreen>
    );
}
