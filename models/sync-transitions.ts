import {createEntry, getEntryKind, MAX_PHOTO_FAILURE_COUNT} from './entry';
import type {
  ConflictCode,
  Entry,
  PendingSave,
  QueuedSave,
  ServerRecord,
} from './entry';
import {mapToFormErrors} from './form-validation';
import {getFormPhotos} from './form-values';
import type {ValidationError} from './validation';

// Transitions that requests, responses and the change feed cause.

const RETRY_DELAYS_MS = [30_000, 2 * 60_000, 10 * 60_000];
const MAX_RETRY_DELAY_MS = 60 * 60_000;

export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

function updateChange(
  entry: QueuedSave,
  fields: Partial<PendingSave>,
): QueuedSave {
  return {...entry, pendingChange: {...entry.pendingChange, ...fields}};
}

export function applyServerRecord(
  entry: Entry | null,
  serverRecord: ServerRecord,
): Entry {
  if (entry === null) {
    return createEntry(serverRecord.id, {serverRecord});
  }
  const isNewer =
    entry.serverRecord === null ||
    serverRecord.version > entry.serverRecord.version;
  return isNewer ? {...entry, serverRecord} : entry;
}

/** Unacknowledged content is kept after its record is deleted, to be offered as a new draft. */
export function applyServerDeletion(entry: Entry | null): Entry | null {
  if (entry === null) {
    return null;
  }
  if (entry.draft === null) {
    // The records of a deleted survey keep its id, which must not be offered to a new one.
    return getEntryKind(entry) === 'survey' ? createEntry(entry.id, {}) : null;
  }
  return createEntry(entry.id, {
    draft: entry.draft,
    conflict: 'record_deleted',
  });
}

export function markPhotoUploaded(
  entry: QueuedSave,
  photoId: string,
): QueuedSave {
  return updateChange(entry, {
    uploadedPhotoIds: [...entry.pendingChange.uploadedPhotoIds, photoId],
  });
}

export function countPhotoFailure(
  entry: QueuedSave,
  photoId: string,
  increment = 1,
): QueuedSave {
  const {failureCountByPhotoId, uploadedPhotoIds} = entry.pendingChange;
  return updateChange(entry, {
    uploadedPhotoIds: uploadedPhotoIds.filter(id => id !== photoId),
    failureCountByPhotoId: {
      ...failureCountByPhotoId,
      [photoId]: (failureCountByPhotoId[photoId] ?? 0) + increment,
    },
  });
}

/** For a non-retryable failure, such as a missing file. */
export function flagPhoto(entry: QueuedSave, photoId: string): QueuedSave {
  return countPhotoFailure(entry, photoId, MAX_PHOTO_FAILURE_COUNT);
}

export function markSent(entry: QueuedSave): QueuedSave {
  return entry.pendingChange.isSent
    ? entry
    : updateChange(entry, {isSent: true});
}

export function applyAcknowledgement(
  {id, serverRecord}: QueuedSave,
  savedRecord: ServerRecord,
): Entry {
  return applyServerRecord(createEntry(id, {serverRecord}), savedRecord);
}

export function applyConflict(
  entry: QueuedSave,
  conflict: ConflictCode,
  currentRecord: ServerRecord | null,
): Entry {
  const draftEntry = {...entry, pendingChange: null, conflict};
  return currentRecord
    ? applyServerRecord(draftEntry, currentRecord)
    : {...draftEntry, serverRecord: null};
}

/** Photos that the server no longer has are uploaded again; any other error makes a draft. */
export function applyFieldErrors(
  entry: QueuedSave,
  errors: ValidationError[],
): Entry {
  const missingPhotos = getFormPhotos(entry.draft).filter((_photo, index) =>
    errors.some(
      ({field, code}) =>
        field === `photoIds.${index}` && code === 'photo_missing',
    ),
  );
  if (missingPhotos.length === 0) {
    return {
      ...entry,
      pendingChange: null,
      fieldErrors: mapToFormErrors(errors),
    };
  }
  return missingPhotos.reduce(
    (updatedEntry, photo) => countPhotoFailure(updatedEntry, photo.id),
    entry,
  );
}
