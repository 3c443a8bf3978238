import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {findReviewConflict} from '../../models/verification';
import type {ReviewConflict, ReviewRecord} from '../../models/verification';
import type {QueryError} from '../../store/api';
import {useGetReviewRecordQuery} from '../../store/verification-api';
import {useToast} from '../generic/ToastProvider';
import {useRecordName} from '../generic/use-record-name';
import {useInputDelay} from './use-input-delay';
import {useReviewActions} from './use-review-actions';
import type {ReviewAction} from './use-review-actions';
import type {ReviewQueue} from './use-review-queue';

export interface RecordReview {
  record: ReviewRecord;
  conflict: ReviewConflict | null;
  hasFailed: boolean;
  pendingAction: ReviewAction['type'] | null;
  /** True during a request, and briefly after the record or its buttons changed. */
  isLocked: boolean;
  performAction(action: ReviewAction): void;
}

/** Sends actions for the queue's current record, and watches the server's copy for conflicts. */
export function useRecordReview({
  record,
  updateRecord,
}: ReviewQueue): RecordReview | null {
  const {t} = useTranslation();
  const showToast = useToast();
  const getRecordName = useRecordName();
  const sendAction = useReviewActions();
  const serverCopy = useGetReviewRecordQuery(record?.id ?? skipToken);
  const [pendingAction, setPendingAction] =
    useState<RecordReview['pendingAction']>(null);
  const [failure, setFailure] = useState<{
    record: ReviewRecord;
    error: QueryError;
  }>();
  const error = failure?.record === record ? failure?.error : undefined;

  function findConflict(shownRecord: ReviewRecord): ReviewConflict | null {
    return serverCopy.error?.code === 'not_found'
      ? {type: 'deleted'}
      : (findReviewConflict(shownRecord, serverCopy.currentData) ??
          findReviewConflict(shownRecord, error?.response?.body.currentRecord));
  }

  async function performAction(
    shownRecord: ReviewRecord,
    action: ReviewAction,
  ): Promise<void> {
    setPendingAction(action.type);
    setFailure(undefined);
    try {
      const result = {
        ...shownRecord,
        ...(await sendAction(shownRecord, action)),
      };
      updateRecord(shownRecord, result);
      showToast(
        t(`verification.done.${action.type}`, {name: getRecordName(result)}),
      );
    } catch (cause) {
      setFailure({record: shownRecord, error: cause as QueryError});
    }
    setPendingAction(null);
  }

  // A live update can report the verifier's own action before its response arrives.
  const conflict = record && !pendingAction ? findConflict(record) : null;
  const isDelayed = useInputDelay(conflict?.type ?? record);
  if (!record) {
    return null;
  }
  return {
    record,
    conflict,
    hasFailed: error !== undefined && conflict === null,
    pendingAction,
    isLocked: isDelayed || pendingAction !== null,
    performAction: action => performAction(record, action),
  };
}
