import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPECIES} from '../../models/catalog';
import {spacing} from '../../stylesheets';
import {Icon} from '../generic/Icon';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import type {ScreenProps} from '../navigation/routes';
import {SpeciesList} from './SpeciesList';
import {SpeciesRow} from './SpeciesRow';

export function SpeciesGuideScreen({
  navigation,
  route,
}: ScreenProps<'SpeciesGuide'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen layout="fixed">
      <View style={styles.title}>
        <ScreenTitle title={t('speciesGuide.title')} count={SPECIES.length} />
      </View>
      <SpeciesList
        regionId={route.params?.regionId}
        renderSpecies={speciesId => (
          <SpeciesRow
            speciesId={speciesId}
            accessory={<Icon source={ChevronRight} size={18} color="muted" />}
            onPress={() => navigation.navigate('SpeciesDetail', {speciesId})}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter},
});
