import type {ReviewRecord} from '../../models/verification';
import {
  useChangeSpeciesMutation,
  useDismissAbuseReportsMutation,
  useRejectRecordMutation,
  useRemoveFromPublicMutation,
  useSuspendAuthorMutation,
  useVerifyRecordMutation,
} from '../../store/verification-api';

export type ReviewAction =
  | {type: 'verify' | 'dismiss' | 'remove' | 'suspend'}
  | {type: 'reject'; reason: string}
  | {type: 'changeSpecies'; speciesId: string | null};

/** Resolves to the fields that the action changed, or rejects with a `QueryError`. */
type SendAction = (
  record: ReviewRecord,
  action: ReviewAction,
) => Promise<Partial<ReviewRecord>>;

export function useReviewActions(): SendAction {
  const [verifyRecord] = useVerifyRecordMutation();
  const [rejectRecord] = useRejectRecordMutation();
  const [changeSpecies] = useChangeSpeciesMutation();
  const [dismissAbuseReports] = useDismissAbuseReportsMutation();
  const [removeFromPublic] = useRemoveFromPublicMutation();
  const [suspendAuthor] = useSuspendAuthorMutation();

  return async ({id, version, recorder}, action) => {
    switch (action.type) {
      case 'verify':
        return (await verifyRecord({id, version}).unwrap()).record;
      case 'reject':
        return (
          await rejectRecord({id, version, reason: action.reason}).unwrap()
        ).record;
      case 'changeSpecies':
        return (
          await changeSpecies({
            id,
            version,
            speciesId: action.speciesId,
          }).unwrap()
        ).record;
      case 'dismiss':
        await dismissAbuseReports({id, version}).unwrap();
        return {abuseReasons: []};
      case 'remove':
        await removeFromPublic(id).unwrap();
        // Only the removal's own increment is adopted, so an unseen edit remains a conflict.
        return {
          abuseReasons: [],
          isRemovedFromPublic: true,
          version: version + 1,
        };
      case 'suspend':
        await suspendAuthor(id).unwrap();
        return {
          abuseReasons: [],
          recorder: recorder && {...recorder, isSuspended: true},
        };
    }
  };
}
