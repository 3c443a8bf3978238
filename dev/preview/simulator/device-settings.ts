import type {Position} from '../../../models/geometry';
import {POSITIONS} from '../../positions';

/** The state of the simulated phone. */
export interface DeviceSettings {
  /** Null when the GPS has no fix. */
  position: Position | null;
  /** The GPS reports neither a fix nor an error. */
  isGpsSearching: boolean;
  isLocationPermitted: boolean;
  isCameraPermitted: boolean;
  isConnected: boolean;
  /** Answers every photo upload with status 500. */
  shouldFailUploads: boolean;
  isKeyboardOpen: boolean;
  /** Changing it restarts the app. */
  fontScale: number;
  /** Changing it restarts the app. */
  hasMapsKey: boolean;
}

declare global {
  interface Window {
    /** Controls the simulated phone from a test or the browser's console. */
    updateDeviceSettings(changes: Partial<DeviceSettings>): void;
  }
}

export const SETTINGS_STORAGE_KEY = 'device-settings';

export const DEFAULT_SETTINGS: DeviceSettings = {
  position: POSITIONS.cornwall,
  isGpsSearching: false,
  isLocationPermitted: true,
  isCameraPermitted: true,
  isConnected: true,
  shouldFailUploads: false,
  isKeyboardOpen: false,
  fontScale: 1,
  hasMapsKey: true,
};
