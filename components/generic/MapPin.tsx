import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {ProjectId} from '../../models/catalog';
import {lightTheme} from '../../stylesheets';
import type {MapMarker} from '../platform-components';
import {projectIcons} from './project-icons';

const PIN_ASPECT_RATIO = 36 / 44;

interface MapPinProps {
  projectId: ProjectId;
  width: number;
  height: number;
}

// Pins keep the light palette in both themes, so that their white icon stays legible.
function MapPin({projectId, width, height}: MapPinProps): ReactElement {
  const {colors} = lightTheme;
  const ProjectIcon = projectIcons[projectId];
  return (
    <View style={{height, width}}>
      <Svg width={width} height={height} viewBox="0 0 36 44">
        <Path
          d="M18 42C12 35 2 28 2 18a16 16 0 0 1 32 0c0 10-10 17-16 24z"
          fill={colors[projectId]}
          stroke={colors.background}
          strokeLinejoin="round"
          strokeWidth={2}
        />
      </Svg>
      <View style={[styles.icon, {height: width, width}]}>
        <ProjectIcon
          width={width / 2}
          height={width / 2}
          color={colors.background}
        />
      </View>
    </View>
  );
}

type MarkerAppearance = Pick<
  MapMarker,
  'anchor' | 'appearanceKey' | 'content' | 'height' | 'width'
>;

/** The marker fields that draw a pin in a project's colour. */
export function createPinAppearance(
  projectId: ProjectId,
  isLarge: boolean = false,
): MarkerAppearance {
  const width = isLarge ? 48 : 36;
  const height = Math.round(width / PIN_ASPECT_RATIO);
  return {
    anchor: 'bottom',
    appearanceKey: `${projectId}-${width}`,
    content: <MapPin projectId={projectId} width={width} height={height} />,
    height,
    width,
  };
}

const styles = StyleSheet.create({
  icon: {alignItems: 'center', justifyContent: 'center', position: 'absolute'},
});
