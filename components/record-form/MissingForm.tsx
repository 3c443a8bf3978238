import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {selectLoadStatus} from '../../store/logbook-selectors';
import {EmptyState} from '../generic/EmptyState';
import {LoadingRows} from '../generic/LoadingRows';
import {Screen} from '../generic/Screen';

export function MissingForm(): ReactElement {
  const {t} = useTranslation();
  const isLoading = useAppSelector(selectLoadStatus) === 'loading';
  return (
    <Screen>
      {isLoading ? (
        <LoadingRows />
      ) : (
        <EmptyState
          scene="empty-logbook"
          title={t('recordForm.missing.title')}
          message={t('recordForm.missing.message')}
        />
      )}
    </Screen>
  );
}
