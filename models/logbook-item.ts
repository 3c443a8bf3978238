import type {FindRecord} from './api-types';
import {isPhotoFlagged} from './entry';
import type {ConflictCode, Entry} from './entry';
import {canReturnToDraft} from './entry-actions';
import {parseRecordValues, parseSurveyValues} from './form-parsing';
import type {RecordContent, SurveyContent} from './form-types';
import {getFormPhotos} from './form-values';
import {createServerPhoto} from './photo';
import type {FormPhoto} from './photo';
import type {ValidationError} from './validation';

export type Badge = 'draft' | 'queued' | FindRecord['state'];

export interface LogbookPhoto extends FormPhoto {
  uploadFailed: boolean;
}

interface ItemStatus {
  id: string;
  badge: Badge;
  /** With a draft or queued badge, this means that the item shows an unsent edit. */
  isOnServer: boolean;
  conflict: ConflictCode | null;
  fieldErrors: ValidationError[];
  /** A conflict, a refusal or a flagged photo waits for the user. */
  needsAttention: boolean;
  canEdit: boolean;
  canReturnToDraft: boolean;
}

export interface RecordItem extends ItemStatus, RecordContent {
  kind: 'record';
  photos: LogbookPhoto[];
  /** Holds the verifier's decision and the history. */
  serverRecord: FindRecord | null;
}

export interface SurveyItem extends ItemStatus, SurveyContent {
  kind: 'survey';
}

/** An entry as screens show it: the user's unsent content if there is any, else the server's. */
export type LogbookItem = RecordItem | SurveyItem;

function getFindRecord({serverRecord}: Entry): FindRecord | null {
  return serverRecord && 'projectId' in serverRecord ? serverRecord : null;
}

function getBadge(entry: Entry): Badge {
  if (entry.draft) {
    return entry.pendingChange ? 'queued' : 'draft';
  }
  return getFindRecord(entry)?.state ?? 'submitted';
}

function getStatus(entry: Entry): ItemStatus {
  const {id, conflict, fieldErrors} = entry;
  const badge = getBadge(entry);
  const hasFlaggedPhoto = getFormPhotos(entry.draft).some(photo =>
    isPhotoFlagged(entry, photo.id),
  );
  return {
    id,
    badge,
    isOnServer: entry.serverRecord !== null,
    conflict,
    fieldErrors,
    needsAttention:
      conflict !== null || fieldErrors.length > 0 || hasFlaggedPhoto,
    canEdit: badge !== 'queued' && badge !== 'rejected' && conflict === null,
    canReturnToDraft: canReturnToDraft(entry),
  };
}

function createRecordItem(
  entry: Entry,
  content: RecordContent,
  photos: FormPhoto[],
): RecordItem {
  return {
    kind: 'record',
    ...content,
    ...getStatus(entry),
    photos: photos.map(photo => ({
      ...photo,
      uploadFailed: isPhotoFlagged(entry, photo.id),
    })),
    serverRecord: getFindRecord(entry),
  };
}

function createSurveyItem(entry: Entry, content: SurveyContent): SurveyItem {
  return {kind: 'survey', ...content, ...getStatus(entry)};
}

/** Returns null for an entry whose deletion is queued. */
export function createLogbookItem(entry: Entry): LogbookItem | null {
  const {draft, pendingChange, serverRecord} = entry;
  if (draft) {
    return draft.kind === 'record'
      ? createRecordItem(
          entry,
          parseRecordValues(draft.values).content,
          draft.values.photos,
        )
      : createSurveyItem(entry, parseSurveyValues(draft.values).content);
  }
  if (serverRecord === null || pendingChange?.type === 'delete') {
    return null;
  }
  return 'projectId' in serverRecord
    ? createRecordItem(
        entry,
        serverRecord,
        serverRecord.photoIds.map(createServerPhoto),
      )
    : createSurveyItem(entry, serverRecord);
}

/** Whether `item` counts in the user's totals: a record that is on the server or queued. */
export function isCountedRecord(item: LogbookItem): item is RecordItem {
  return item.kind === 'record' && (item.isOnServer || item.badge === 'queued');
}
