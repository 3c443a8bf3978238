import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueueFilter} from '../../models/verification';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';

interface EmptyQueueProps {
  filter: QueueFilter;
  onChangeFilter: (filter: QueueFilter) => void;
}

export function EmptyQueue({
  filter,
  onChangeFilter,
}: EmptyQueueProps): ReactElement {
  const {t} = useTranslation();
  const isFiltered = Boolean(filter.project ?? filter.species);
  return (
    <EmptyState
      scene="all-done"
      title={t('verification.queue.emptyTitle')}
      message={t(
        isFiltered
          ? 'verification.queue.emptyFilterMessage'
          : 'verification.queue.emptyMessage',
      )}>
      {isFiltered && (
        <Button
          variant="outline"
          label={t('verification.queue.showAll')}
          onPress={() => onChangeFilter({})}
        />
      )}
    </EmptyState>
  );
}
