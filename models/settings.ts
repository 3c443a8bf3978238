import type {Language} from './api-types';
import type {Position} from './geometry';

export const LANGUAGES = [
  'en',
  'fr',
  'es',
  'pt',
  'nl',
  'de',
] as const satisfies readonly Language[];

export type UnitSystem = 'metric' | 'imperial';

/** Preferences of this phone, shared by everyone who uses it. */
export interface Settings {
  /** Null follows the device language. */
  languageOverride: Language | null;
  units: UnitSystem;
  hasSeenWelcome: boolean;
  hasRequestedLocation: boolean;
  lastMapCenter: Position | null;
}

export function createDefaultSettings(usesMetricSystem: boolean): Settings {
  return {
    languageOverride: null,
    units: usesMetricSystem ? 'metric' : 'imperial',
    hasSeenWelcome: false,
    hasRequestedLocation: false,
    lastMapCenter: null,
  };
}

/** Returns the first supported language in `languageTags`, or English. */
export function findSupportedLanguage(languageTags: string[]): Language {
  const [language = 'en'] = languageTags.flatMap(tag =>
    LANGUAGES.filter(
      candidate => candidate === tag.toLowerCase().split('-')[0],
    ),
  );
  return language;
}
