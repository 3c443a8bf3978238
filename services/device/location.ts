import Geolocation from 'react-native-geolocation-service';
import type {
  GeoError,
  GeoPosition,
  GeoWatchOptions,
} from 'react-native-geolocation-service';

import type {LocationFix} from '../../models/geometry';
import type {LocationAdapter, LocationErrorCode} from '../adapters';
import {requestLocationPermission} from './permissions';

const PERMISSION_DENIED_CODE = 1;
/** Android starts GPS after an asynchronous check. A stop before then leaves it on for good. */
const START_TIMEOUT_MS = 5000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'best'},
  // The default, 100 m, would withhold a better fix from someone who stands still.
  distanceFilter: 0,
  interval: 2000,
  fastestInterval: 1000,
  // GPS alone is enough: Android must not insist on Google's network location.
  forceRequestLocation: true,
  showLocationDialog: false,
};

interface Watcher {
  onFix: (fix: LocationFix) => void;
  onError: (code: LocationErrorCode) => void;
}

export function createLocationAdapter(): LocationAdapter {
  const watchers = new Set<Watcher>();
  let watchId: number | null = null;
  let watchStatus: 'starting' | 'active' | 'failed' = 'starting';
  let pendingPermission: Promise<boolean> | null = null;

  function publishFix({coords, timestamp}: GeoPosition): void {
    watchStatus = 'active';
    // Core Location marks invalid coordinates with a negative accuracy.
    if (coords.accuracy < 0) {
      return;
    }
    const fix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    };
    [...watchers].forEach(watcher => watcher.onFix(fix));
  }

  function publishError(error: GeoError): void {
    watchStatus = 'failed';
    const code =
      error.code === PERMISSION_DENIED_CODE
        ? 'permission_denied'
        : 'unavailable';
    [...watchers].forEach(watcher => watcher.onError(code));
  }

  function stopWatch(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
    }
    watchId = null;
    watchStatus = 'starting';
  }

  function stopUnusedWatch(): void {
    if (watchers.size === 0) {
      stopWatch();
    }
  }

  return {
    requestPermission() {
      // Android answers a second request as denied while the first prompt is open.
      pendingPermission ??= requestLocationPermission().finally(() => {
        pendingPermission = null;
      });
      return pendingPermission;
    },
    watchPosition(onFix, onError) {
      const watcher = {onFix, onError};
      watchers.add(watcher);
      // The library shares one native watch and never restarts it, so a watcher
      // that joined a failed watch would receive neither a fix nor an error.
      if (watchStatus === 'failed') {
        stopWatch();
      }
      watchId ??= Geolocation.watchPosition(
        publishFix,
        publishError,
        WATCH_OPTIONS,
      );
      return () => {
        watchers.delete(watcher);
        if (watchStatus === 'starting') {
          setTimeout(stopUnusedWatch, START_TIMEOUT_MS);
        } else {
          stopUnusedWatch();
        }
      };
    },
  };
}
