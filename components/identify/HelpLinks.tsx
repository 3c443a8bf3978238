import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Shell from 'lucide-react-native/icons/shell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RegionId} from '../../models/catalog';
import {Column} from '../generic/Column';
import {Divider} from '../generic/Divider';
import {LinkRow} from '../generic/LinkRow';

export function HelpLinks({regionId}: {regionId?: RegionId}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <LinkRow
        icon={BookOpen}
        label={t('speciesGuide.title')}
        onPress={() => navigation.navigate('SpeciesGuide', {regionId})}
      />
      <Divider />
      <LinkRow
        icon={Shell}
        label={t('identify.notEggCase.title')}
        onPress={() => navigation.navigate('NotEggCase')}
      />
      <Divider />
      <LinkRow
        icon={HeartPulse}
        label={t('identify.liveEmbryo.title')}
        onPress={() => navigation.navigate('LiveEmbryo')}
      />
    </Column>
  );
}
