import rejectReasonsJson from '../catalog/reject-reasons.json';
import type {Language} from './api-types';

const REASON_TEXTS: readonly Record<Language, string>[] = rejectReasonsJson;

/** A common reason is stored as its English text, so that the API and exports stay readable. */
export const COMMON_REJECT_REASONS: readonly string[] = REASON_TEXTS.map(
  texts => texts.en,
);

/** Returns a reason that a verifier typed unchanged. */
export function translateRejectReason(
  reason: string,
  language: Language,
): string {
  return REASON_TEXTS.find(texts => texts.en === reason)?.[language] ?? reason;
}
