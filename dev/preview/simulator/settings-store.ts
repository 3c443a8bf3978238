import {useSyncExternalStore} from 'react';

import type {Unsubscribe} from '../../../services/adapters';
import {DEFAULT_SETTINGS, SETTINGS_STORAGE_KEY} from './device-settings';
import type {DeviceSettings} from './device-settings';

const listeners = new Set<() => void>();
let settings = readSettings();

function readSettings(): DeviceSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
  };
}

function reloadSettings(): void {
  settings = readSettings();
  [...listeners].forEach(listener => listener());
}

// `storage` carries changes from the controls to the iframe. The others affect `isOnline`.
for (const eventName of ['storage', 'online', 'offline']) {
  window.addEventListener(eventName, reloadSettings);
}

export function getSettings(): DeviceSettings {
  return settings;
}

export function updateSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify({...settings, ...changes}),
  );
  reloadSettings();
}

export function subscribeToSettings(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSettings(): DeviceSettings {
  return useSyncExternalStore(subscribeToSettings, getSettings);
}

export function isOnline(): boolean {
  return settings.isConnected && navigator.onLine;
}
