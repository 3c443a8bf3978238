import {useTranslation} from 'react-i18next';

import type {Species} from '../../models/catalog';
import {convertFromMetric} from '../../models/units';
import {useAppSelector} from '../../store/hooks';
import {selectUnits} from '../../store/selectors';
import {useFormatters} from '../generic/use-formatters';
import type {LabelledValue} from '../generic/ValueGrid';

const MIN_LARGE_SIZE_CM = 200;
const LARGE_SIZE_UNITS = {
  metric: {symbol: 'm', lengthCm: 100, fractionDigits: 1},
  imperial: {symbol: 'ft', lengthCm: 30.48, fractionDigits: 0},
};

interface SizeText {
  describeMaxSize(species: Species): LabelledValue;
  /** A null bound is open; equal bounds are one typical value. */
  formatLengthRange(minMm: number | null, maxMm: number | null): string;
}

export function useSizeText(): SizeText {
  const {t} = useTranslation();
  const {formatMeasurement, formatNumber} = useFormatters();
  const units = useAppSelector(selectUnits);

  function formatSize(sizeCm: number): string {
    const {symbol, lengthCm, fractionDigits} = LARGE_SIZE_UNITS[units];
    return sizeCm < MIN_LARGE_SIZE_CM
      ? formatMeasurement(sizeCm, 'cm', 0)
      : `${formatNumber(sizeCm / lengthCm, fractionDigits)}\u00A0${symbol}`;
  }

  function formatLength(lengthMm: number): string {
    return formatMeasurement(lengthMm / 10, 'cm', 1);
  }

  return {
    describeMaxSize: ({lengthType, maxLengthCm}) => ({
      label: t(
        lengthType === 'disc_width'
          ? 'records.details.wingspan'
          : 'records.details.lengthCm',
      ),
      value: t('speciesGuide.sizes.upTo', {size: formatSize(maxLengthCm)}),
    }),
    formatLengthRange(minMm, maxMm) {
      if (maxMm === null) {
        return minMm === null
          ? t('speciesGuide.undocumented')
          : t('speciesGuide.sizes.over', {size: formatLength(minMm)});
      }
      if (minMm === null || minMm === maxMm) {
        return t(`speciesGuide.sizes.${minMm === null ? 'upTo' : 'about'}`, {
          size: formatLength(maxMm),
        });
      }
      return t('speciesGuide.sizes.between', {
        min: formatNumber(convertFromMetric(minMm / 10, 'cm', units), 1),
        max: formatLength(maxMm),
      });
    },
  };
}
