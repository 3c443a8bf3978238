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
  /** Where the user's last gesture left the map, or null if the app has moved it since. */
  gestureViewport: Viewport | null;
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
  const [gestureViewport, setGestureViewport] = useState<Viewport | null>(null);
  const index = useMemo(() => createClusterIndex(points), [points]);
  const clusters = useMemo(
    () => index.getClusters(visibleViewport),
    [index, visibleViewport],
  );
  // The map moves only for a new object, and the user may have panned since the last one.
  const moveMap = useCallback((viewport: Viewport) => {
    setRequestedViewport({...viewport});
    setGestureViewport(null);
  }, []);

  function handleViewportChange(viewport: Viewport, isGesture: boolean): void {
    setVisibleViewport(viewport);
    if (isGesture) {
      setGestureViewport(viewport);
    }
  }

  function selectPin({position, getPoints}: Cluster<Point>): void {
    onSelect(getPoints());
    // A selection's card covers the lower part of the map.
    if (position.lat < visibleViewport.lat) {
      moveMap({...visibleViewport, lat: position.lat});
    }
  }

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
        expansionViewport ? moveMap(expansionViewport) : selectPin(cluster),
    };
  }

  return {
    mapProps: {
      viewport: requestedViewport,
      markers: clusters.map(createMarker),
      onViewportChange: handleViewportChange,
    },
    moveMap,
    gestureViewport,
  };
}
