import {v4 as createUuid} from 'uuid';

import type {Language} from './api-types';
import {createEntry, getEntryKind, isPhotoFlagged, isQueuedSave} from './entry';
import type {Entry} from './entry';
import {rebaseForm} from './form-merge';
import type {EntryForm} from './form-types';
import {validateForm} from './form-validation';
import {getFormPhotos} from './form-values';

// Transitions that the user causes. Null is an absent entry; an action that no longer applies
// returns its entry unchanged.

export function saveDraft(entry: Entry | null, form: EntryForm): Entry {
  if (entry?.pendingChange) {
    throw new Error(
      `Entry ${entry.id} has a pending change and cannot be edited`,
    );
  }
  return createEntry(form.id, {
    serverRecord: entry?.serverRecord ?? null,
    draft: form,
  });
}

export function queueSave(entry: Entry | null, form: EntryForm): Entry {
  const isRepeatedSubmit =
    isQueuedSave(entry) && JSON.stringify(entry.draft) === JSON.stringify(form);
  if (isRepeatedSubmit) {
    return entry;
  }
  return {
    ...saveDraft(entry, form),
    pendingChange: {
      type: 'save',
      mutationId: createUuid(),
      baseVersion: (form.baseRecord ?? entry?.serverRecord)?.version ?? null,
      isSent: false,
      uploadedPhotoIds: getFormPhotos(form)
        .filter(photo => photo.relativePath === null)
        .map(photo => photo.id),
      failureCountByPhotoId: {},
    },
  };
}

// A queued record may have uploaded photos. An unsent survey must leave its id free for reuse.
function isLocalOnly(entry: Entry): boolean {
  return (
    entry.serverRecord === null &&
    (entry.pendingChange === null ||
      (getEntryKind(entry) === 'survey' && canReturnToDraft(entry)))
  );
}

/** Replacing a sent save is safe: the server's tombstone wins in either order of arrival. */
export function queueDelete(entry: Entry | null): Entry | null {
  if (entry === null || isLocalOnly(entry)) {
    return null;
  }
  return createEntry(entry.id, {
    pendingChange: {
      type: 'delete',
      mutationId: createUuid(),
      kind: getEntryKind(entry),
    },
  });
}

export function canReturnToDraft(entry: Entry | null): boolean {
  return isQueuedSave(entry) && !entry.pendingChange.isSent;
}

export function returnToDraft(entry: Entry | null): Entry | null {
  return entry && canReturnToDraft(entry)
    ? {...entry, pendingChange: null}
    : entry;
}

export function discardDraft(entry: Entry | null): Entry | null {
  if (!entry?.draft || entry.pendingChange) {
    return entry;
  }
  const {id, serverRecord} = entry;
  return serverRecord && createEntry(id, {serverRecord});
}

/** Resolves a version conflict in favour of the fields that the user changed. */
export function queueMergedSave(
  entry: Entry | null,
  language: Language,
): Entry | null {
  if (
    entry?.conflict !== 'version_conflict' ||
    !entry.draft ||
    !entry.serverRecord
  ) {
    return entry;
  }
  const form = rebaseForm(entry.draft, entry.serverRecord, language);
  const fieldErrors = validateForm(form);
  return fieldErrors.length === 0
    ? queueSave(entry, form)
    : {...saveDraft(entry, form), fieldErrors};
}

/** The failure counts of photos that are not flagged are kept, so that they can reach the limit. */
export function clearPhotoFlags(entry: Entry | null): Entry | null {
  if (!isQueuedSave(entry)) {
    return entry;
  }
  const failureCountByPhotoId = Object.fromEntries(
    Object.entries(entry.pendingChange.failureCountByPhotoId).filter(
      ([photoId]) => !isPhotoFlagged(entry, photoId),
    ),
  );
  return {
    ...entry,
    pendingChange: {...entry.pendingChange, failureCountByPhotoId},
  };
}

/** Allowed for a sent change too, which the server cannot have applied without that photo. */
export function removeFlaggedPhoto(
  entry: Entry | null,
  photoId: string,
): Entry | null {
  if (
    !isQueuedSave(entry) ||
    !isPhotoFlagged(entry, photoId) ||
    entry.draft.kind !== 'record'
  ) {
    return entry;
  }
  const {draft, pendingChange} = entry;
  const photos = draft.values.photos.filter(photo => photo.id !== photoId);
  return {
    ...entry,
    draft: {...draft, values: {...draft.values, photos}},
    pendingChange: {...pendingChange, mutationId: createUuid()},
  };
}
