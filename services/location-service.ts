import {isFreshFix} from '../models/location';
import type {LocationAdapter} from './adapters';
import type {SettingsService} from './settings-service';

/** Like the adapter, but it remembers the permission request and drops stale fixes. */
export type LocationService = LocationAdapter;

export function createLocationService(
  location: LocationAdapter,
  settings: SettingsService,
): LocationService {
  return {
    async requestPermission() {
      const isGranted = await location.requestPermission();
      settings.updateSettings({hasRequestedLocation: true});
      return isGranted;
    },
    watchPosition: (onFix, onError) =>
      location.watchPosition(fix => {
        if (isFreshFix(fix, Date.now())) {
          onFix(fix);
        }
      }, onError),
  };
}
