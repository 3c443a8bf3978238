import {useTranslation} from 'react-i18next';

import type {ReviewRecord} from '../../models/verification';

export function useRecorderName(): (
  recorder: ReviewRecord['recorder'],
) => string {
  const {t} = useTranslation();
  return recorder =>
    recorder
      ? (recorder.alias ?? t('common.anonymous'))
      : t('verification.record.deletedAccount');
}
