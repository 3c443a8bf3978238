import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EggCase} from '../../models/identification-characters';
import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {ValueGrid} from '../generic/ValueGrid';
import {useSizeText} from './use-size-text';

export function EggCaseSummary({eggCase}: {eggCase: EggCase}): ReactElement {
  const {t} = useTranslation();
  const {formatLengthRange} = useSizeText();
  const {speciesId, minLengthMm, maxLengthMm, keels, tendrils} = eggCase;
  return (
    <Column gap="sm">
      <Column>
        <AppText variant="label">
          {t(`eggCases.${speciesId}.distinction`, {defaultValue: ''})}
        </AppText>
        <AppText variant="small" color="muted">
          {t(`eggCases.${speciesId}.description`, {defaultValue: ''})}
        </AppText>
      </Column>
      <ValueGrid
        values={[
          {
            label: t('speciesGuide.eggCase.capsule'),
            value: formatLengthRange(minLengthMm, maxLengthMm),
          },
          {
            label: t('speciesGuide.eggCase.keels'),
            value: t(
              keels
                ? `speciesGuide.eggCase.keelValues.${keels}`
                : 'speciesGuide.undocumented',
            ),
          },
          {
            label: t('speciesGuide.eggCase.tendrils'),
            value: t(
              tendrils
                ? `identify.options.tendrils.${tendrils}.label`
                : 'speciesGuide.undocumented',
            ),
          },
        ]}
      />
    </Column>
  );
}
