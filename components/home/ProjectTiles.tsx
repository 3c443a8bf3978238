import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PROJECT_IDS} from '../../models/catalog';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {ProjectTile} from '../generic/ProjectTile';
import {Touchable} from '../generic/Touchable';

export function ProjectTiles(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      {PROJECT_IDS.map(projectId => (
        <Touchable
          key={projectId}
          onPress={() => navigation.navigate('ProjectDetail', {projectId})}
          style={styles.tile}>
          <ProjectTile projectId={projectId} />
          <AppText variant="caption" isCentered>
            {t(`projects.${projectId}.shortName`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    columnGap: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
    rowGap: spacing.md,
  },
  tile: {alignItems: 'center', flexGrow: 1, gap: 6},
});
