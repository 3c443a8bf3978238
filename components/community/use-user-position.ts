import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';

import {computeDistanceKm} from '../../models/distance';
import type {Position} from '../../models/geometry';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';

const FIRST_FIX_TIMEOUT_MS = 3000;
/** GPS jitter at the edge of a cell would otherwise change the search and move the map. */
const MIN_MOVEMENT_KM = 0.1;

interface UserPosition {
  position: Position | null;
  /** True while it is worth waiting for the first fix before falling back. */
  isLocating: boolean;
  /** Prompts if necessary and takes a new fix. Resolves to whether access is granted. */
  requestPosition: () => Promise<boolean>;
}

/** Takes one fix each time the screen becomes visible. Only `requestPosition` prompts. */
export function useUserPosition(): UserPosition {
  const {isForeground, location} = useServices();
  const hasRequested = useAppSelector(
    state => selectSettings(state).hasRequestedLocation,
  );
  const isAppActive = useSyncExternalStore(
    isForeground.subscribe,
    isForeground.getValue,
  );
  const isVisible = useIsFocused() && isAppActive;
  const [position, setPosition] = useState<Position | null>(null);
  const [needsFix, setNeedsFix] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const [requestCount, setRequestCount] = useState(0);

  if (!isVisible && !needsFix) {
    setNeedsFix(true);
  }

  useEffect(() => {
    if (!hasRequested || !isVisible || !needsFix) {
      return;
    }
    const reportFailure = (): void => setHasFailed(true);
    const timer = setTimeout(reportFailure, FIRST_FIX_TIMEOUT_MS);
    const stopWatching = location.watchPosition(({lat, lng}) => {
      setPosition(previous =>
        previous && computeDistanceKm(previous, {lat, lng}) < MIN_MOVEMENT_KM
          ? previous
          : {lat, lng},
      );
      setNeedsFix(false);
    }, reportFailure);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [hasRequested, isVisible, location, needsFix, requestCount]);

  const requestPosition = useCallback(async () => {
    const isGranted = await location.requestPermission();
    setNeedsFix(true);
    // A watch that was refused does not resume by itself.
    setRequestCount(count => count + 1);
    return isGranted;
  }, [location]);

  return {
    position,
    isLocating: hasRequested && position === null && !hasFailed,
    requestPosition,
  };
}
