import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {LIMITS} from '../../models/catalog';
import {Chip} from '../generic/Chip';
import {OptionSheet} from '../generic/OptionSheet';
import {SegmentedControl} from '../generic/SegmentedControl';
import {useIsCompact} from '../generic/use-is-compact';
import {useDistanceFormatter} from './use-distance-text';
import type {SearchArea} from './use-search-area';

const TRACK_WIDTH = 200;

interface RadiusControlProps {
  area: SearchArea;
  style?: StyleProp<ViewStyle>;
}

/** Segments, or a menu where large text would wrap them over the map. */
export function RadiusControl({area, style}: RadiusControlProps): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const isCompact = useIsCompact();
  const {fontScale} = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const choiceProps = {
    label: t('community.radius'),
    options: LIMITS.radiusChoicesKm.map(value => ({
      value,
      label: formatDistance(value),
    })),
    value: area.radiusKm,
    onChange: area.setRadiusKm,
  };
  if (!isCompact) {
    // Without a width, Yoga stretches the track around its growing segments.
    const width = TRACK_WIDTH * Math.max(1, fontScale);
    return <SegmentedControl {...choiceProps} style={[{width}, style]} />;
  }
  return (
    <View>
      <Chip
        hasMenu
        label={formatDistance(area.radiusKm)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...choiceProps}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
