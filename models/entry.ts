import type {FindRecord, Survey} from './api-types';
import type {EntryForm} from './form-types';
import {getFormPhotos} from './form-values';
import type {FormPhoto} from './photo';
import type {ValidationError} from './validation';

export const MAX_PHOTO_FAILURE_COUNT = 5;

export type ServerRecord = FindRecord | Survey;

export type ConflictCode =
  'version_conflict' | 'record_rejected' | 'record_deleted';

/** Sends the entry's draft, which cannot change while this exists. */
export interface PendingSave {
  type: 'save';
  mutationId: string;
  /** Null creates the record. */
  baseVersion: number | null;
  /** Stored before the request starts; from then on, the server may have applied the change. */
  isSent: boolean;
  uploadedPhotoIds: string[];
  failureCountByPhotoId: Record<string, number>;
}

export interface PendingDelete {
  type: 'delete';
  kind: EntryForm['kind'];
  mutationId: string;
}

/** What the device stores for one record or survey. An empty entry is a survey's tombstone. */
export interface Entry {
  id: string;
  /** The newest version that the server has reported. */
  serverRecord: ServerRecord | null;
  /** Content that the server has not acknowledged. */
  draft: EntryForm | null;
  pendingChange: PendingSave | PendingDelete | null;
  /** Why the server refused `draft`. */
  fieldErrors: ValidationError[];
  conflict: ConflictCode | null;
}

export interface QueuedSave extends Entry {
  draft: EntryForm;
  pendingChange: PendingSave;
}

export function createEntry(id: string, fields: Partial<Entry>): Entry {
  return {
    id,
    serverRecord: null,
    draft: null,
    pendingChange: null,
    fieldErrors: [],
    conflict: null,
    ...fields,
  };
}

export function getEntryKind({
  draft,
  pendingChange,
  serverRecord,
}: Entry): EntryForm['kind'] {
  if (pendingChange?.type === 'delete') {
    return pendingChange.kind;
  }
  return (
    draft?.kind ??
    (serverRecord && 'projectId' in serverRecord ? 'record' : 'survey')
  );
}

export function isQueuedSave(entry: Entry | null): entry is QueuedSave {
  return entry?.pendingChange?.type === 'save' && entry.draft !== null;
}

export function hasLocalChanges(entry: Entry): boolean {
  return entry.draft !== null || entry.pendingChange !== null;
}

export function isPhotoFlagged(entry: Entry, photoId: string): boolean {
  return (
    isQueuedSave(entry) &&
    (entry.pendingChange.failureCountByPhotoId[photoId] ?? 0) >=
      MAX_PHOTO_FAILURE_COUNT
  );
}

export function getUnsentPhotos({
  draft,
  pendingChange,
}: QueuedSave): FormPhoto[] {
  return getFormPhotos(draft).filter(
    photo => !pendingChange.uploadedPhotoIds.includes(photo.id),
  );
}

/** Whether the queue can make progress on `entry` without the user. */
export function isSendable(entry: Entry): boolean {
  if (!isQueuedSave(entry)) {
    return entry.pendingChange?.type === 'delete';
  }
  const unsentPhotos = getUnsentPhotos(entry);
  return (
    unsentPhotos.length === 0 ||
    unsentPhotos.some(photo => !isPhotoFlagged(entry, photo.id))
  );
}

/** Whether `form` is a stale copy of an entry that has since been submitted. */
export function isFormSuperseded(
  form: EntryForm,
  entry: Entry | null,
): boolean {
  if (entry === null) {
    return false;
  }
  const isAcknowledged = entry.draft === null && form.baseRecord === null;
  return entry.pendingChange !== null || isAcknowledged;
}
