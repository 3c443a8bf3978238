import type {
  AppStateAdapter,
  DeviceAdapters,
  LocaleAdapter,
} from '../../../services/adapters';
import {authorization} from './authorization';
import {files} from './files';
import {imageCache} from './image-cache';
import {simulatedLocation} from './location';
import {connectivity, network} from './network';
import {photoPicker, photoResizer} from './photos';
import {keychain, storage} from './storage';
import {upload} from './upload';

const IMPERIAL_REGION_CODES = ['US', 'LR', 'MM'];

const appState: AppStateAdapter = {
  subscribe(listener) {
    const notifyListener = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    return () =>
      document.removeEventListener('visibilitychange', notifyListener);
  },
};

const locale: LocaleAdapter = {
  getLanguageTags: () => [...navigator.languages],
  usesMetricSystem: () =>
    !IMPERIAL_REGION_CODES.includes(
      new Intl.Locale(navigator.language).region ?? '',
    ),
};

export const browserAdapters: DeviceAdapters = {
  appState,
  authorization,
  connectivity,
  files,
  imageCache,
  keychain,
  locale,
  location: simulatedLocation,
  network,
  photoPicker,
  photoResizer,
  storage,
  upload,
};
