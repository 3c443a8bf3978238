import {useCallback, useMemo, useState} from 'react';

import {createClusterIndex} from '../../models/clustering';
import type {Cluster, MapPoint} from '../../models/clustering';
import type {Viewport} from '../../models/geometry';
import type {MapMarker, MapProps} from '../platform-components';
import {createClusterAppearance} from './ClusterMarker';
import type {MarkerAppearance} from './ClusterMarker';

interface ClusteredMapOptions<Point> {
  /** Must be memoised: each new array rebuilds the index. */
  points: readonly Point[];
  initialViewport: Viewport;
  isSelected: (point: Point) => boolean;
  /** Receives the points of a pressed pin. A pressed ring zooms in instead. */
  onSelect: (points: Point[]) => void;
  getLabel: (cluster: Cluster<Point>) => string;
  getAppearance?: (
    cluster: Cluster<Point>,
    isSelected: boolean,
  ) => MarkerAppearance;
}

interface ClusteredMap {
  mapProps: Required<
    Pick<MapProps, 'markers' | 'onViewportChange' | 'viewport'>
  >;
  moveMap: (viewport: Viewport) => void;
}

/** Owns a map's viewport and turns any number of points into a bounded number of markers. */
export function useClusteredMap<Point extends MapPoint>({
  points,
  initialViewport,
  isSelected,
  onSelect,
  getLabel,
  getAppearance = createClusterAppearance,
}: ClusteredMapOptions<Point>): ClusteredMap {
  const [requestedViewport, setRequestedViewport] = useState(initialViewport);
  const [visibleViewport, setVisibleViewport] = useState(initialViewport);
  const index = useMemo(() => createClusterIndex(points), [points]);
  const clusters = useMemo(
    () => index.getClusters(visibleViewport),
    [index, visibleViewport],
  );
  // The map moves only for a new object, and the user may have panned since the last one.
  const moveMap = useCallback(
    (viewport: Viewport) => setRequestedViewport({...viewport}),
    [],
  );

  function createMarker(cluster: Cluster<Point>): MapMarker {
    const {position, expansionViewport, getPoints} = cluster;
    const hasSelection =
      expansionViewport === null && getPoints().some(isSelected);
    return {
      ...getAppearance(cluster, hasSelection),
      id: `${position.lat},${position.lng}`,
      position,
      accessibilityLabel: getLabel(cluster),
      zIndex: hasSelection ? 2 : 1,
      onPress: () =>
        expansionViewport ? moveMap(expansionViewport) : onSelect(getPoints()),
    };
  }

  return {
    mapProps: {
      viewport: requestedViewport,
      markers: clusters.map(createMarker),
      onViewportChange: viewport => setVisibleViewport(viewport),
    },
    moveMap,
  };
}
