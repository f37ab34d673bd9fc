import { I18n } from 'i18n-js';

import { memoizeByArgument } from '../memoize.js';
import activities from './activities.js';
import alerts from './alerts.js';
import board from './board.js';
import common from './common.js';
import departures from './departures.js';
import feed from './feed.js';
import feedErrors from './feedErrors.js';
import refusals from './refusals.js';
import search from './search.js';
import settings from './settings.js';
import status from './status.js';
import stops from './stops.js';
import trip from './trip.js';
import widgets from './widgets.js';

export const DEFAULT_LANGUAGE = 'en';
export const LANGUAGE_NAMES = {
    en: 'English',
    de: 'Deutsch',
    fr: 'Français',
    es: 'Español',
    tr: 'Türkçe',
};
export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** By area and key: the text in each language. */
export const STRINGS = {
    activities,
    alerts,
    board,
    common,
    departures,
    feed,
    feedErrors,
    refusals,
    search,
    settings,
    status,
    stops,
    trip,
    widgets,
};

function mapValues(object, mapValue) {
    return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

/** Returns `translate('area.key', values)` for `language`. */
export const getTranslator = memoizeByArgument((language) => {
    const strings = mapValues(STRINGS, (area) => mapValues(area, (texts) => texts[language]));
    const i18n = new I18n({ [language]: strings }, { locale: language });
    // A widget timeline repeats a few hundred texts thousands of times.
    const translateCall = memoizeByArgument((callJson) => i18n.t(...JSON.parse(callJson)));
    return (key, values = {}) => translateCall(JSON.stringify([key, values]));
});
