import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import type {Cluster} from '../../models/clustering';
import type {CommunityPoint} from '../../models/community';
import {lightTheme, radii} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {
  abbreviateCount,
  createClusterAppearance,
} from '../generic/ClusterMarker';
import type {MarkerAppearance} from '../generic/ClusterMarker';
import {projectIcons} from '../generic/project-icons';

const GRID_CELL_SIZE = 46;
const USER_MARKER_SIZE = 32;

// Like pins, these markers keep the light palette in both themes.
const {colors, tints} = lightTheme;

const styles = StyleSheet.create({
  gridCell: {
    alignItems: 'center',
    borderRadius: 8,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    columnGap: 3,
    height: GRID_CELL_SIZE,
    justifyContent: 'center',
    width: GRID_CELL_SIZE,
  },
  horizontal: {flexDirection: 'row'},
  selected: {borderStyle: 'solid', borderWidth: 3},
  userHalo: {
    alignItems: 'center',
    backgroundColor: `${colors.primary}40`,
    borderRadius: radii.round,
    height: USER_MARKER_SIZE,
    justifyContent: 'center',
    width: USER_MARKER_SIZE,
  },
  userDot: {
    backgroundColor: colors.primary,
    borderColor: colors.background,
    borderRadius: radii.round,
    borderWidth: 3,
    height: 18,
    width: 18,
  },
});

export const USER_APPEARANCE: MarkerAppearance = {
  anchor: 'center',
  appearanceKey: 'user',
  content: (
    <View style={styles.userHalo}>
      <View style={styles.userDot} />
    </View>
  ),
  height: USER_MARKER_SIZE,
  width: USER_MARKER_SIZE,
};

interface GridCellProps {
  projectId: ProjectId;
  recordCount: number;
  isSelected: boolean;
}

function GridCell({
  projectId,
  recordCount,
  isSelected,
}: GridCellProps): ReactElement {
  const ProjectIcon = projectIcons[projectId];
  const color = colors[projectId];
  return (
    <View
      style={[
        styles.gridCell,
        recordCount < 10 && styles.horizontal,
        isSelected && styles.selected,
        {backgroundColor: tints[projectId], borderColor: color},
      ]}>
      <ProjectIcon width={16} height={16} color={color} />
      <AppText
        variant="label"
        font="bold"
        allowFontScaling={false}
        style={{color}}>
        {abbreviateCount(recordCount)}
      </AppText>
    </View>
  );
}

export function isGridCell(cluster: Cluster<CommunityPoint>): boolean {
  return (
    cluster.expansionViewport === null &&
    cluster.getPoints().every(point => point.isCountOnly)
  );
}

export function createMarkerAppearance(
  cluster: Cluster<CommunityPoint>,
  isSelected: boolean,
): MarkerAppearance {
  if (!isGridCell(cluster)) {
    return createClusterAppearance(cluster, isSelected);
  }
  const {mainProjectId: projectId, recordCount} = cluster;
  return {
    anchor: 'center',
    appearanceKey: `grid-${projectId}-${recordCount}-${isSelected}`,
    content: (
      <GridCell
        projectId={projectId}
        recordCount={recordCount}
        isSelected={isSelected}
      />
    ),
    height: GRID_CELL_SIZE,
    width: GRID_CELL_SIZE,
  };
}
