import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetReviewRecordQuery} from '../../store/verification-api';
import {EmptyState} from '../generic/EmptyState';
import {ErrorState} from '../generic/ErrorState';
import type {ScreenProps} from '../navigation/routes';
import {LoadingCard} from './LoadingCard';
import {ReviewCard} from './ReviewCard';
import {StaffScreen} from './StaffScreen';

function RecordContent({recordId}: {recordId: string}): ReactElement {
  const {t} = useTranslation();
  const {currentData, error, isError, refetch} =
    useGetReviewRecordQuery(recordId);
  if (error?.code === 'not_found') {
    return (
      <EmptyState
        scene="empty-sea"
        title={t('verification.record.missingTitle')}
        message={t('verification.conflict.deleted')}
      />
    );
  }
  if (currentData) {
    return <ReviewCard record={currentData} />;
  }
  return isError ? <ErrorState onRetry={refetch} /> : <LoadingCard />;
}

export function ReviewRecordScreen({
  route,
}: ScreenProps<'ReviewRecord'>): ReactElement {
  return (
    <StaffScreen>
      <RecordContent recordId={route.params.recordId} />
    </StaffScreen>
  );
}
