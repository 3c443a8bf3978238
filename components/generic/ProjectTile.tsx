import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import {radii, useTheme} from '../../stylesheets';
import {Icon} from './Icon';
import {projectIcons} from './project-icons';
import {useIsNarrow} from './use-is-narrow';

export function ProjectTile({projectId}: {projectId: ProjectId}): ReactElement {
  const {tints} = useTheme();
  // Home shows five in a row.
  const width = useIsNarrow() ? 48 : 64;
  return (
    <View style={[styles.tile, {backgroundColor: tints[projectId], width}]}>
      <Icon
        source={projectIcons[projectId]}
        size={width / 2}
        color={projectId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    aspectRatio: 1,
    borderRadius: radii.panel,
    justifyContent: 'center',
    maxWidth: '100%',
  },
});
