import {z} from 'zod';

import type {Language} from '../models/api-types';
import {createDefaultSettings, findSupportedLanguage} from '../models/settings';
import type {Settings} from '../models/settings';
import type {DeviceAdapters} from './adapters';
import {coalesceCalls, ignoreError} from './async-tasks';
import {createObservable} from './observable';
import type {Observable} from './observable';
import {
  defineFormat,
  encodeDocument,
  readCachedDocument,
} from './storage/stored-document';

const SETTINGS_KEY = 'settings';
const SETTINGS_FORMAT = defineFormat<Partial<Settings>>(z.object({}));

export interface SettingsState extends Settings {
  /** The override, or else the best match for the device's languages. */
  language: Language;
  /** `language` with the device's region, if it has one, for dates and numbers. */
  languageTag: string;
}

export interface SettingsService {
  state: Observable<SettingsState>;
  loadSettings(): Promise<void>;
  /** Applies at once. A change that could not be stored is stored with the next one. */
  updateSettings(changes: Partial<Settings>): void;
  refreshLocale(): void;
}

export function createSettingsService({
  locale,
  storage,
}: DeviceAdapters): SettingsService {
  // Only explicit choices are stored, so the rest keeps following the device.
  let choices: Partial<Settings> = {};

  function resolveState(): SettingsState {
    const settings = {
      ...createDefaultSettings(locale.usesMetricSystem()),
      ...choices,
    };
    const deviceTags = locale.getLanguageTags();
    const language =
      settings.languageOverride ?? findSupportedLanguage(deviceTags);
    const languageTag =
      deviceTags.find(tag => tag.startsWith(`${language}-`)) ?? language;
    return {...settings, language, languageTag};
  }

  const state = createObservable(resolveState());
  const publishState = (): void => state.setValue(resolveState());
  const writeChoices = coalesceCalls(() =>
    storage.setItem(SETTINGS_KEY, encodeDocument(SETTINGS_FORMAT, choices)),
  );

  return {
    state,
    refreshLocale: publishState,
    async loadSettings() {
      const storedChoices = await readCachedDocument(
        storage,
        SETTINGS_KEY,
        SETTINGS_FORMAT,
      );
      choices = {...storedChoices, ...choices};
      publishState();
    },
    updateSettings(changes) {
      choices = {...choices, ...changes};
      publishState();
      writeChoices().catch(ignoreError);
    },
  };
}
