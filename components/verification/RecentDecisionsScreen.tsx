import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {HistoryEntry} from '../../models/api-types';
import type {RecentDecision} from '../../models/verification';
import {
  useListDecisionsInfiniteQuery,
  useUndoDecisionMutation,
} from '../../store/verification-api';
import {AppText} from '../generic/AppText';
import {Divider} from '../generic/Divider';
import {EmptyState} from '../generic/EmptyState';
import {Row} from '../generic/Row';
import {StateBadge} from '../generic/StateBadge';
import {useToast} from '../generic/ToastProvider';
import {useHistoryText} from '../generic/use-history-text';
import {useReasonText} from '../generic/use-reason-text';
import {ErrorBanner} from './ErrorBanner';
import {ListHeading} from './ListHeading';
import {PagedList} from './PagedList';
import {RecordLinkRow} from './RecordLinkRow';
import {ReversibleRow} from './ReversibleRow';
import {StaffScreen} from './StaffScreen';
import {Timestamp} from './Timestamp';
import {useInputDelay} from './use-input-delay';

function DecisionSummary({entry}: {entry: HistoryEntry}): ReactElement {
  const describeEntry = useHistoryText();
  const getReasonText = useReasonText();
  return (
    <>
      <Row isWrapping>
        {entry.action === 'verified' || entry.action === 'rejected' ? (
          <StateBadge state={entry.action} />
        ) : (
          <AppText variant="small">{describeEntry(entry)}</AppText>
        )}
        <Timestamp instant={entry.createdAt} />
      </Row>
      {entry.reason !== null && (
        <AppText variant="small" color="danger">
          {getReasonText(entry.reason)}
        </AppText>
      )}
    </>
  );
}

export function RecentDecisionsScreen(): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const query = useListDecisionsInfiniteQuery();
  const [sendUndo, {error, isLoading}] = useUndoDecisionMutation();
  const isDelayed = useInputDelay(isLoading || query.data);
  const isRefused =
    error?.code === 'version_conflict' || error?.code === 'not_found';

  async function undoDecision({record}: RecentDecision): Promise<void> {
    if ((await sendUndo(record)).data) {
      showToast(t('verification.decisions.undone'));
    }
  }

  return (
    <StaffScreen
      layout="fixed"
      banner={
        error && (
          <ErrorBanner
            message={t(
              isRefused
                ? 'verification.decisions.undoRefused'
                : 'verification.failed',
            )}
          />
        )
      }>
      <PagedList
        query={query}
        items={query.data?.pages.flatMap(page => page.decisions)}
        header={
          <ListHeading
            title={t('verification.decisions.title')}
            hint={t('verification.decisions.hint')}
          />
        }
        emptyState={
          <EmptyState
            scene="empty-logbook"
            title={t('verification.decisions.emptyTitle')}
            message={t('verification.decisions.emptyMessage')}
          />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({item}) => (
          <ReversibleRow
            actionLabel={t('verification.decisions.undo')}
            isDisabled={isLoading || isDelayed}
            onReverse={item.canUndo ? () => undoDecision(item) : undefined}>
            <RecordLinkRow record={item.record}>
              <DecisionSummary entry={item.entry} />
            </RecordLinkRow>
          </ReversibleRow>
        )}
      />
    </StaffScreen>
  );
}
