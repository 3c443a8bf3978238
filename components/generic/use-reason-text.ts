import {translateRejectReason} from '../../models/reject-reasons';
import {useAppSelector} from '../../store/hooks';
import {selectLanguage} from '../../store/selectors';

/** Returns a function that puts a common reject reason into the user's language. */
export function useReasonText(): (reason: string | null) => string {
  const language = useAppSelector(selectLanguage);
  return reason => translateRejectReason(reason ?? '', language);
}
