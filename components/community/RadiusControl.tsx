import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {LIMITS} from '../../models/catalog';
import {SegmentedControl} from '../generic/SegmentedControl';
import {useDistanceFormatter} from './use-distance-text';
import type {SearchArea} from './use-search-area';

interface RadiusControlProps {
  area: SearchArea;
  style?: StyleProp<ViewStyle>;
}

export function RadiusControl({area, style}: RadiusControlProps): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  return (
    <SegmentedControl
      label={t('community.radius')}
      options={LIMITS.radiusChoicesKm.map(radiusKm => ({
        value: radiusKm,
        label: formatDistance(radiusKm),
      }))}
      value={area.radiusKm}
      onChange={area.setRadiusKm}
      style={style}
    />
  );
}
