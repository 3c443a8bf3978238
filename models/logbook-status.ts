import {getProject} from './catalog';
import type {ConflictCode} from './entry';
import type {Position} from './geometry';
import type {LogbookItem, RecordItem} from './logbook-item';

export type ItemProblem = ConflictCode | 'refused' | 'upload_failed';

export type Visibility =
  'unsent' | 'rejected' | 'removed' | 'suspended' | 'count_only' | 'public';

/** The cause of `item.needsAttention`. */
export function getProblem(item: LogbookItem): ItemProblem | null {
  if (!item.needsAttention) {
    return null;
  }
  return (
    item.conflict ?? (item.fieldErrors.length > 0 ? 'refused' : 'upload_failed')
  );
}

/** What the public sees of the server's copy. The most restrictive cause wins. */
export function getVisibility(
  {serverRecord}: RecordItem,
  isUserSuspended: boolean,
): Visibility {
  if (serverRecord === null) {
    return 'unsent';
  }
  if (serverRecord.state === 'rejected') {
    return 'rejected';
  }
  if (serverRecord.isRemovedFromPublic) {
    return 'removed';
  }
  if (isUserSuspended) {
    return 'suspended';
  }
  const isCountOnly =
    serverRecord.isCountOnly || getProject(serverRecord.projectId).isCountOnly;
  return isCountOnly ? 'count_only' : 'public';
}

export function getRejectReason(item: LogbookItem): string | null {
  return item.kind === 'record' && item.badge === 'rejected'
    ? (item.serverRecord?.rejectReason ?? null)
    : null;
}

/** False for a draft without a location. */
export function hasPosition<Item extends Pick<LogbookItem, 'lat' | 'lng'>>(
  item: Item,
): item is Item & Position {
  return item.lat !== null && item.lng !== null;
}

export function getSurveyId(item: LogbookItem): string | null {
  return item.kind === 'survey' ? item.id : item.surveyId;
}

/** The others of `items` in the same survey as `item`, with the survey itself first. */
export function findRelatedItems(
  item: LogbookItem,
  items: readonly LogbookItem[],
): LogbookItem[] {
  const surveyId = getSurveyId(item);
  if (surveyId === null) {
    return [];
  }
  return items
    .filter(other => other.id !== item.id && getSurveyId(other) === surveyId)
    .sort(
      (first, second) =>
        Number(second.id === surveyId) - Number(first.id === surveyId),
    );
}
