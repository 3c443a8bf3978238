import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import type {RegionId} from '../../models/catalog';
import type {Position} from '../../models/geometry';
import {findRegion} from '../../models/regions';
import type {LocationErrorCode, Unsubscribe} from '../../services/adapters';
import {useServices} from '../../store/hooks';

export type RegionState =
  | {status: 'selected'; regionId: RegionId}
  | {status: 'locating' | 'choosing' | 'unsupported' | LocationErrorCode};

export function resolveRegion({lat, lng}: Position): RegionState {
  const regionId = findRegion(lat, lng);
  return regionId === null
    ? {status: 'unsupported'}
    : {status: 'selected', regionId};
}

/** Without `initialPosition`, watches GPS until it gives a fix or the caller sets another state. */
export function useKeyRegion(
  initialPosition: Position | null,
): [RegionState, (state: RegionState) => void] {
  const {location} = useServices();
  const [state, setState] = useState<RegionState>(() =>
    initialPosition ? resolveRegion(initialPosition) : {status: 'locating'},
  );
  // A watch that has reported `unavailable` can still deliver a fix.
  const isWatching =
    state.status === 'locating' || state.status === 'unavailable';

  useFocusEffect(
    useCallback(() => {
      if (!isWatching) {
        return;
      }
      let isCancelled = false;
      let unsubscribe: Unsubscribe | undefined;
      void location.requestPermission().then(isGranted => {
        if (isCancelled) {
          return;
        }
        if (isGranted) {
          unsubscribe = location.watchPosition(
            fix => setState(resolveRegion(fix)),
            status => setState({status}),
          );
        } else {
          setState({status: 'permission_denied'});
        }
      });
      return () => {
        isCancelled = true;
        unsubscribe?.();
      };
    }, [isWatching, location]),
  );

  return [state, setState];
}
