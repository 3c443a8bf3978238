// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import type {i18n} from 'i18next';

import type {Language} from '../models/api-types';
import {loadTranslation} from './resources';
import type {Translation} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

/** `languageTag` selects the number format, and `language` the text. */
export function createI18n(language: Language, languageTag: string): i18n {
  const instance = createInstance({
    lng: languageTag,
    fallbackLng: language,
    resources: {[language]: {translation: loadTranslation(language)}},
    initAsync: false,
    // React Native renders strings as text, so escaping would show entities.
    interpolation: {escapeValue: false},
  });
  void instance.init();
  return instance;
}
