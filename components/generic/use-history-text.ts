import {useTranslation} from 'react-i18next';

import type {HistoryEntry} from '../../models/api-types';
import {useSpeciesName} from '../species-guide/use-species-name';
import {useReasonText} from './use-reason-text';

export function useHistoryText(): (entry: HistoryEntry) => string {
  const {t} = useTranslation();
  const getReasonText = useReasonText();
  const getSpeciesName = useSpeciesName();

  return entry => {
    switch (entry.action) {
      case 'verified':
        return t('logbook.history.verified');
      case 'rejected':
        return t('logbook.history.rejected', {
          reason: getReasonText(entry.reason),
        });
      case 'species_changed':
        return t('logbook.history.speciesChanged', {
          previous: getSpeciesName(entry.previousSpeciesId),
          species: getSpeciesName(entry.speciesId),
        });
      case 'undone':
        return t('logbook.history.undone');
    }
  };
}
