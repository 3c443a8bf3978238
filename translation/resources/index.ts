import type {Language} from '../../models/api-types';
import {en} from './en';

export type Translation = typeof en;

// Metro evaluates a module at its first use, so unused languages cost nothing at start-up.
const TRANSLATION_LOADERS: Partial<Record<Language, () => Translation>> = {
  en: () => en,
};

export function loadTranslation(language: Language): Translation {
  return TRANSLATION_LOADERS[language]?.() ?? en;
}
