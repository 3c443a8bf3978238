import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ProjectId} from '../../models/catalog';
import {radii, useTheme} from '../../stylesheets';
import {Icon} from './Icon';
import {projectIcons} from './project-icons';

export function ProjectTile({projectId}: {projectId: ProjectId}): ReactElement {
  const {tints} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: tints[projectId]}]}>
      <Icon source={projectIcons[projectId]} size={32} color={projectId} />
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
    width: 64,
  },
});
