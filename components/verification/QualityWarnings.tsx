import Globe from 'lucide-react-native/icons/globe';
import ImageOff from 'lucide-react-native/icons/image-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Ruler from 'lucide-react-native/icons/ruler';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FindRecord} from '../../models/api-types';
import {findQualityWarnings} from '../../models/quality-warnings';
import type {QualityWarning} from '../../models/quality-warnings';
import {Banner} from '../generic/Banner';
import {Column} from '../generic/Column';
import type {IconSource} from '../generic/Icon';
import {useFormatters} from '../generic/use-formatters';

const ICONS: Record<QualityWarning['type'], IconSource> = {
  outside_regions: Globe,
  length_above_maximum: Ruler,
  poor_accuracy: LocateOff,
  no_photo: ImageOff,
};

export function QualityWarnings({
  record,
}: {
  record: FindRecord;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatMeasurement} = useFormatters();
  const warnings = findQualityWarnings(record);

  function describeWarning(warning: QualityWarning): string {
    switch (warning.type) {
      case 'outside_regions':
        return t('verification.warnings.outsideRegions');
      case 'length_above_maximum':
        return t('verification.warnings.lengthAboveMaximum', {
          length: formatMeasurement(warning.maxLengthCm, 'cm', 0),
        });
      case 'poor_accuracy':
        return t('verification.warnings.poorAccuracy', {
          distance: formatMeasurement(warning.accuracyM, 'm', 0),
        });
      case 'no_photo':
        return t('verification.warnings.noPhoto');
    }
  }

  return warnings.length === 0 ? null : (
    <Column gap="xs">
      {warnings.map(warning => (
        <Banner
          key={warning.type}
          icon={ICONS[warning.type]}
          message={describeWarning(warning)}
        />
      ))}
    </Column>
  );
}
