import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../generic/AppText';
import {Column} from '../generic/Column';
import {Icon} from '../generic/Icon';
import {SpeciesRow} from './SpeciesRow';

interface SimilarEggCasesProps {
  speciesIds: string[];
  onOpenSpecies: (speciesId: string) => void;
}

export function SimilarEggCases({
  speciesIds,
  onOpenSpecies,
}: SimilarEggCasesProps): ReactElement | null {
  const {t} = useTranslation();
  if (speciesIds.length === 0) {
    return null;
  }
  return (
    <Column>
      <AppText role="heading" variant="label" color="primary">
        {t('speciesGuide.eggCase.similar')}
      </AppText>
      {speciesIds.map(speciesId => (
        <SpeciesRow
          key={speciesId}
          speciesId={speciesId}
          projectId="eggcase"
          description={t(`eggCases.${speciesId}.distinction`, {
            defaultValue: '',
          })}
          accessory={<Icon source={ChevronRight} size={18} color="muted" />}
          onPress={onOpenSpecies}
        />
      ))}
    </Column>
  );
}
