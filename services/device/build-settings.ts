import {Platform} from 'react-native';
import {Config} from 'react-native-config';

import type {AppConfig} from '../adapters';

export interface BuildSettings {
  config: AppConfig;
  hasMapsKey: boolean;
}

/** Reads the values that the native build took from `.env`. */
export function readBuildSettings(): BuildSettings {
  const apiBaseUrl = Config.API_BASE_URL?.trim().replace(/\/+$/, '');
  if (!apiBaseUrl) {
    throw new Error(
      'API_BASE_URL is not set: copy .env.example to .env and rebuild the app',
    );
  }
  const mapsKey =
    Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_IOS_API_KEY
      : Config.GOOGLE_MAPS_ANDROID_API_KEY;
  return {config: {apiBaseUrl}, hasMapsKey: Boolean(mapsKey?.trim())};
}
