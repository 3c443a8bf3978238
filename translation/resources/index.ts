import type {Language} from '../../models/api-types';
import {derivePluralForms} from '../plural-forms';
import {de} from './de';
import {en} from './en';
import {es} from './es';
import {fr} from './fr';
import {nl} from './nl';
import {pt} from './pt';

export type Translation = typeof en;

// Metro evaluates a module at its first use, so unused languages cost nothing at start-up.
const TRANSLATION_LOADERS: Record<Language, () => Translation> = {
  de: () => de,
  en: () => en,
  es: () => derivePluralForms(es, ['_many']),
  fr: () => derivePluralForms(fr, ['_many']),
  nl: () => nl,
  // The plural rules of `pt` are Brazil's, where 0 is singular. In Portugal it is plural.
  pt: () => derivePluralForms(pt, ['_zero', '_many']),
};

export function loadTranslation(language: Language): Translation {
  return TRANSLATION_LOADERS[language]();
}
