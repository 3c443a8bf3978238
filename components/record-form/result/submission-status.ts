import type {RootState} from '../../../store';
import {
  selectIsSending,
  selectLogbookItem,
} from '../../../store/logbook-selectors';
import {selectSessionStatus} from '../../../store/selectors';

export type SubmissionStatus =
  'sending' | 'submitted' | 'queued' | 'refused' | 'signedOut';

/** Null if the entry has been deleted. */
export function selectSubmissionStatus(
  state: RootState,
  entryId: string,
): SubmissionStatus | null {
  if (selectSessionStatus(state) === 'signed_out') {
    return 'signedOut';
  }
  switch (selectLogbookItem(state, entryId)?.badge) {
    case undefined:
      return null;
    case 'draft':
      return 'refused';
    case 'queued':
      return selectIsSending(state, entryId) ? 'sending' : 'queued';
    default:
      return 'submitted';
  }
}
