import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Cluster} from '../../models/clustering';
import {isSamePosition, showsUnsearchedArea} from '../../models/community';
import type {CommunityPoint} from '../../models/community';
import type {Position} from '../../models/geometry';
import {createViewport} from '../../models/viewport';
import {useTheme} from '../../stylesheets';
import {useClusteredMap} from '../generic/use-clustered-map';
import type {MapMarker, MapProps} from '../platform-components';
import {USER_APPEARANCE, createMarkerAppearance, isGridCell} from './markers';
import type {CommunitySearch} from './use-community-search';

const VIEWPORT_SPAN_IN_RADII = 2.3;

interface CommunityMapState {
  mapProps: Pick<
    MapProps,
    'circle' | 'markers' | 'onPress' | 'onViewportChange' | 'viewport'
  >;
  /** Empty unless a pin or grid cell is selected and still on the map. */
  selectedPoints: CommunityPoint[];
  clearSelection: () => void;
  /** The map's centre, once the user has panned away from the searched area. */
  pannedCenter: Position | null;
  showSearchArea: () => void;
}

function useMarkerLabel(): (cluster: Cluster<CommunityPoint>) => string {
  const {t} = useTranslation();
  return cluster => {
    const count = cluster.recordCount;
    if (cluster.expansionViewport !== null) {
      return t('community.markers.cluster', {count});
    }
    const project = cluster.projectCounts
      .map(({projectId}) => t(`projects.${projectId}.name`))
      .join(', ');
    const kind = isGridCell(cluster) ? 'gridCell' : 'pin';
    return t(`community.markers.${kind}`, {count, project});
  };
}

function useUserMarkers(position: Position | null): MapMarker[] {
  const {t} = useTranslation();
  const accessibilityLabel = t('community.markers.user');
  return position
    ? [{...USER_APPEARANCE, id: 'user', position, accessibilityLabel}]
    : [];
}

export function useCommunityMap({
  area: {center, radiusKm, userPosition},
  pointsResult: {points},
}: CommunitySearch): CommunityMapState {
  const color = useTheme().colors.primary;
  const circle = useMemo(
    () => ({center, radiusM: radiusKm * 1000, color}),
    [center, color, radiusKm],
  );
  const areaViewport = useMemo(
    () => createViewport(center, radiusKm * VIEWPORT_SPAN_IN_RADII),
    [center, radiusKm],
  );
  const [selectedPosition, setSelectedPosition] = useState<Position | null>(
    null,
  );
  const isSelected = (point: Position): boolean =>
    isSamePosition(point, selectedPosition);
  const clearSelection = (): void => setSelectedPosition(null);
  const userMarkers = useUserMarkers(userPosition);
  const {mapProps, moveMap, gestureViewport} = useClusteredMap({
    points,
    initialViewport: areaViewport,
    isSelected,
    onSelect: ([point = null]) => setSelectedPosition(point),
    getLabel: useMarkerLabel(),
    getAppearance: createMarkerAppearance,
  });

  useEffect(() => {
    setSelectedPosition(null);
    moveMap(areaViewport);
  }, [areaViewport, moveMap]);

  const hasPanned =
    gestureViewport !== null &&
    showsUnsearchedArea(gestureViewport, center, radiusKm);
  return {
    mapProps: {
      ...mapProps,
      circle,
      markers: [...userMarkers, ...mapProps.markers],
      onPress: clearSelection,
    },
    selectedPoints: points.filter(isSelected),
    clearSelection,
    pannedCenter: hasPanned ? gestureViewport : null,
    showSearchArea: () => moveMap(areaViewport),
  };
}
