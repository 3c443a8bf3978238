import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {sumRecordCounts} from '../../models/clustering';
import type {Cluster, ProjectCount} from '../../models/clustering';
import {lightTheme, radii, spacing} from '../../stylesheets';
import type {MapMarker} from '../platform-components';
import {AppText} from './AppText';
import {createPinAppearance} from './MapPin';

const CLUSTER_SIZE = 48;
const CENTER = CLUSTER_SIZE / 2;
const RING_WIDTH = 5;
const RING_RADIUS = 17.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const BADGE_OVERHANG = 8;

// Like pins, clusters keep the light palette in both themes.
const {colors} = lightTheme;

export type MarkerAppearance = Pick<
  MapMarker,
  'anchor' | 'appearanceKey' | 'content' | 'height' | 'width'
>;

/** At most four characters below a million. */
export function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** A total inside a ring that shows each project's share. */
function ClusterMarker({
  projectCounts,
}: {
  projectCounts: ProjectCount[];
}): ReactElement {
  const totalCount = sumRecordCounts(projectCounts);
  const getArcLength = (count: number): number =>
    (RING_LENGTH * count) / totalCount;
  return (
    <View style={styles.cluster}>
      <View style={styles.ring}>
        <Svg width={CLUSTER_SIZE} height={CLUSTER_SIZE}>
          <Circle cx={CENTER} cy={CENTER} r={22} fill={colors.background} />
          {projectCounts.map(({projectId}, index) => (
            <Circle
              key={projectId}
              cx={CENTER}
              cy={CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={colors[projectId]}
              strokeWidth={RING_WIDTH}
              // Each arc is drawn over the start of the one before it.
              strokeDasharray={[
                getArcLength(sumRecordCounts(projectCounts.slice(index))),
                RING_LENGTH,
              ]}
            />
          ))}
        </Svg>
      </View>
      <AppText
        variant={totalCount < 100 ? 'label' : 'caption'}
        font="extraBold"
        color="onAccent"
        allowFontScaling={false}>
        {abbreviateCount(totalCount)}
      </AppText>
    </View>
  );
}

function addCountBadge(pin: MarkerAppearance, count: number): MarkerAppearance {
  const width = pin.width + 2 * BADGE_OVERHANG;
  const height = pin.height + BADGE_OVERHANG / 2;
  return {
    anchor: pin.anchor,
    appearanceKey: `${pin.appearanceKey}-${abbreviateCount(count)}`,
    content: (
      <View style={[styles.pin, {height, width}]}>
        {pin.content}
        <View style={styles.badge}>
          <AppText
            variant="caption"
            font="bold"
            color="onNavigation"
            allowFontScaling={false}>
            {abbreviateCount(count)}
          </AppText>
        </View>
      </View>
    ),
    height,
    width,
  };
}

/** A ring for points that zooming separates; otherwise a pin, with a count if it holds several. */
export function createClusterAppearance(
  {
    expansionViewport,
    mainProjectId,
    projectCounts,
    recordCount,
  }: Cluster<unknown>,
  isSelected: boolean,
): MarkerAppearance {
  if (expansionViewport === null) {
    const pin = createPinAppearance(mainProjectId, isSelected);
    return recordCount > 1 ? addCountBadge(pin, recordCount) : pin;
  }
  return {
    anchor: 'center',
    appearanceKey: JSON.stringify(projectCounts),
    content: <ClusterMarker projectCounts={projectCounts} />,
    height: CLUSTER_SIZE,
    width: CLUSTER_SIZE,
  };
}

const styles = StyleSheet.create({
  cluster: {
    alignItems: 'center',
    height: CLUSTER_SIZE,
    justifyContent: 'center',
    width: CLUSTER_SIZE,
  },
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  pin: {alignItems: 'center', justifyContent: 'flex-end'},
  badge: {
    alignItems: 'center',
    backgroundColor: colors.primaryDark,
    borderColor: colors.background,
    borderRadius: radii.round,
    borderWidth: 1.5,
    minWidth: 19,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
    right: 2,
    top: 0,
  },
});
