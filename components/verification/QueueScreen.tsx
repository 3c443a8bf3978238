import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {countQueuedRecords, isReported} from '../../models/verification';
import type {QueueFilter} from '../../models/verification';
import {useCountQueueQuery} from '../../store/verification-api';
import {Chip} from '../generic/Chip';
import {Column} from '../generic/Column';
import {ErrorState} from '../generic/ErrorState';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useIsCompact} from '../generic/use-is-compact';
import type {ScreenProps} from '../navigation/routes';
import {EmptyQueue} from './EmptyQueue';
import {ErrorBanner} from './ErrorBanner';
import {LoadingCard} from './LoadingCard';
import {PhotoPreloader} from './PhotoPreloader';
import {QueueFilters} from './QueueFilters';
import {RestrictionButtons} from './RestrictionButtons';
import {ReviewCard} from './ReviewCard';
import {ReviewFooter} from './ReviewFooter';
import {StaffScreen} from './StaffScreen';
import {UpcomingRecords} from './UpcomingRecords';
import {useRecordReview} from './use-record-review';
import {useReviewQueue} from './use-review-queue';

export function QueueScreen({
  navigation,
}: ScreenProps<'VerificationQueue'>): ReactElement {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<QueueFilter>({});
  const {data: counts} = useCountQueueQuery();
  const queue = useReviewQueue(filter);
  const review = useRecordReview(queue);
  const isCompact = useIsCompact();
  const scrollViewRef = useRef<ScrollView>(null);

  const recordId = review?.record.id;
  // A species change or an edit can add a warning above the visible details.
  const version = review?.record.version;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [recordId, version]);

  return (
    <StaffScreen
      scrollViewRef={scrollViewRef}
      banner={
        review?.hasFailed && <ErrorBanner message={t('verification.failed')} />
      }
      footer={
        review && <ReviewFooter key={recordId} review={review} queue={queue} />
      }>
      <Column>
        <ScreenTitle
          title={t('verification.title')}
          count={counts && countQueuedRecords(counts.groups)}
        />
        <QueueFilters filter={filter} onChange={setFilter}>
          <Chip
            icon={LayoutGrid}
            label={t('verification.batch.title')}
            onPress={() => navigation.navigate('BatchVerification', {filter})}
          />
          <Chip
            icon={Undo2}
            label={t('verification.decisions.shortTitle')}
            accessibilityLabel={t('verification.decisions.title')}
            onPress={() => navigation.navigate('RecentDecisions')}
          />
          <Chip
            icon={EyeOff}
            label={t('verification.restrictions.shortTitle')}
            accessibilityLabel={t('verification.restrictions.title')}
            onPress={() => navigation.navigate('Restrictions')}
          />
        </QueueFilters>
      </Column>
      {review && (
        <ReviewCard key={recordId} record={review.record}>
          {!isReported(review.record) && !review.conflict && (
            <RestrictionButtons review={review} variant="dangerText" />
          )}
        </ReviewCard>
      )}
      {/* In the compact layout the footer scrolls, and it must follow the card directly. */}
      {review && !isCompact && (
        <UpcomingRecords
          records={queue.upcomingRecords}
          onSelect={queue.showRecord}
        />
      )}
      {!review && queue.status === 'loading' && <LoadingCard />}
      {!review && queue.status === 'failed' && (
        <ErrorState onRetry={queue.reloadQueue} />
      )}
      {!review && queue.status === 'loaded' && (
        <EmptyQueue filter={filter} onChangeFilter={setFilter} />
      )}
      <PhotoPreloader photoIds={queue.upcomingRecords[0]?.photoIds ?? []} />
    </StaffScreen>
  );
}
