import {useTranslation} from 'react-i18next';

import {LIMITS} from '../../models/catalog';
import {NO_FILTERS} from '../../models/community';
import type {ButtonProps} from '../generic/Button';
import {useStartRecord} from '../onboarding/use-start-record';
import type {MapMessageProps} from './MapMessage';
import type {CommunitySearch} from './use-community-search';
import {useDistanceFormatter} from './use-distance-text';

/** What to say and offer when a search finds nothing. */
export function useEmptyArea({
  area,
  filters,
  setFilters,
}: CommunitySearch): MapMessageProps {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const startRecord = useStartRecord();
  const isFiltered = filters.projectId !== null || filters.speciesId !== null;
  const widerRadiusKm = LIMITS.radiusChoicesKm.find(
    radiusKm => radiusKm > area.radiusKm,
  );
  const actions: ButtonProps[] = [];
  if (widerRadiusKm !== undefined) {
    actions.push({
      label: t('community.empty.widenRadius', {
        distance: formatDistance(widerRadiusKm),
      }),
      onPress: () => area.setRadiusKm(widerRadiusKm),
    });
  }
  if (isFiltered) {
    actions.push({
      label: t('community.empty.clearFilters'),
      onPress: () => setFilters(NO_FILTERS),
    });
  }
  return {
    title: t('community.empty.title', {
      distance: formatDistance(area.radiusKm),
    }),
    message: t(
      isFiltered
        ? 'community.empty.filteredMessage'
        : 'community.empty.message',
    ),
    primary: actions[0] ?? {label: t('home.recordFind'), onPress: startRecord},
    secondary: actions[1],
  };
}
