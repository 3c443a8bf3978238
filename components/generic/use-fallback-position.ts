import type {Position} from '../../models/geometry';
import {getDefaultPosition} from '../../models/viewport';
import {useAppSelector} from '../../store/hooks';
import {selectSettings, selectUser} from '../../store/selectors';

/** Where a map opens without a GPS fix: the last map centre, or the home region's coast. */
export function useFallbackPosition(): Position {
  return useAppSelector(
    state =>
      selectSettings(state).lastMapCenter ??
      getDefaultPosition(selectUser(state)?.homeRegionId),
  );
}
