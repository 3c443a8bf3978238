import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProjectId} from '../../models/catalog';

type GetSpeciesName = (
  speciesId: string | null,
  projectId?: ProjectId,
) => string;

/** A null `speciesId` is named as unidentified. The function changes only with the language. */
export function useSpeciesName(): GetSpeciesName {
  const {t} = useTranslation();
  return useCallback(
    (speciesId, projectId) => {
      if (speciesId !== null) {
        return t(`speciesNames.${speciesId}`, {defaultValue: speciesId});
      }
      return t(
        projectId === 'eggcase'
          ? 'records.unidentifiedEggCase'
          : 'records.unidentified',
      );
    },
    [t],
  );
}
