import type {LocationAdapter} from '../../../services/adapters';
import {getSettings, subscribeToSettings} from '../simulator/settings-store';

const ACCURACY_M = 8;
const FIX_INTERVAL_MS = 5000;

export const simulatedLocation: LocationAdapter = {
  requestPermission: async () => getSettings().isLocationPermitted,
  watchPosition(onFix, onError) {
    function reportPosition(): void {
      const {isGpsSearching, isLocationPermitted, position} = getSettings();
      if (isGpsSearching) {
        return;
      }
      if (!isLocationPermitted) {
        onError('permission_denied');
      } else if (position === null) {
        onError('unavailable');
      } else {
        onFix({...position, accuracyM: ACCURACY_M, timestampMs: Date.now()});
      }
    }

    const firstFixTimer = setTimeout(reportPosition);
    const nextFixTimer = setInterval(reportPosition, FIX_INTERVAL_MS);
    const unsubscribe = subscribeToSettings(reportPosition);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(nextFixTimer);
      unsubscribe();
    };
  },
};
