// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { zh } from './zh';
import { declareLanguage, deviceLanguages } from '../../device/system/language';

const RESOURCES = { en: { translation: en }, zh: { translation: zh } };

/** @typedef {keyof typeof RESOURCES} Language */

export const LANGUAGES = /** @type {Language[]} */ (Object.keys(RESOURCES));

/** The first of the learner's languages that the app speaks. */
const deviceLanguage = () => deviceLanguages().find((code) => code && code in RESOURCES) ?? 'en';

i18next.on('languageChanged', () =>
  declareLanguage({ tag: i18next.t('language.tag'), appName: i18next.t('appName') }),
);

i18next.use(initReactI18next).init({
  resources: RESOURCES,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // Nothing is rendered as HTML.
  interpolation: { escapeValue: false },
});

/** @param {Language | null} chosen Null follows the device. */
export function speak(chosen) {
  const language = chosen ?? deviceLanguage();
  if (language !== i18next.language) {
    i18next.changeLanguage(language);
  }
}
