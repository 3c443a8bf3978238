import pLimit from 'p-limit';

import {getUnsentPhotos, isQueuedSave} from '../../models/entry';
import type {Entry, PendingDelete, QueuedSave} from '../../models/entry';
import {
  applyAcknowledgement,
  applyConflict,
  applyFieldErrors,
  applyServerDeletion,
  markSent,
} from '../../models/sync-transitions';
import {RequestError} from '../api/request-error';
import {requestDelete, requestSave} from './change-requests';
import {createPhotoUploader} from './photo-uploader';
import {updateQueuedSave} from './sync-context';
import type {SyncContext} from './sync-context';

// Separate from the upload limit, so that a record never waits behind other records' photos.
const MAX_CONCURRENT_CHANGE_REQUESTS = 6;

/** Performs the next step of an entry's pending change. Rejects if it should be retried later. */
export type ChangeSender = (entry: Entry, signal: AbortSignal) => Promise<void>;

type SaveTransition = (entry: QueuedSave) => Entry | null;

/** Rethrows `error` unless it is the API's final answer to a save. */
function getRefusalTransition(error: unknown): SaveTransition {
  if (!(error instanceof RequestError) || error.response === null) {
    throw error;
  }
  const {code, fieldErrors, currentRecord, currentSurvey} = error.response.body;
  switch (code) {
    case 'validation_failed':
      return entry => applyFieldErrors(entry, fieldErrors ?? []);
    case 'bad_request':
    case 'forbidden':
    case 'payload_too_large':
      return entry =>
        applyFieldErrors(entry, [{field: 'root', code: 'invalid'}]);
    case 'version_conflict':
    case 'record_rejected':
      return entry =>
        applyConflict(
          entry,
          code,
          currentRecord ?? currentSurvey ?? entry.serverRecord,
        );
    case 'record_deleted':
      return applyServerDeletion;
    case 'id_conflict':
    case 'not_found':
      return entry => applyConflict(entry, 'record_deleted', null);
    default:
      throw error;
  }
}

export function createChangeSender(context: SyncContext): ChangeSender {
  const {api, cards, connectivity, deletedIds, entries} = context;
  const limitRequests = pLimit(MAX_CONCURRENT_CHANGE_REQUESTS);
  const uploadPhotos = createPhotoUploader(context);

  async function fetchAcknowledgement(
    entry: QueuedSave,
  ): Promise<SaveTransition> {
    const {record, unlockedCards} = await requestSave(api, entry);
    // The draft is about to be dropped, so a 2xx status alone is insufficient.
    if (record?.id !== entry.id) {
      throw new RequestError('unexpected_response');
    }
    // Cards are stored first: after a crash in between, the replay acknowledges the record.
    if (unlockedCards.length > 0) {
      await cards.addEarnedCards(unlockedCards);
    }
    return current => applyAcknowledgement(current, record);
  }

  async function sendSave(entry: QueuedSave): Promise<void> {
    if (await updateQueuedSave(context, entry, markSent)) {
      const transition =
        await fetchAcknowledgement(entry).catch(getRefusalTransition);
      await updateQueuedSave(context, entry, transition);
    }
  }

  async function sendDelete(id: string, change: PendingDelete): Promise<void> {
    await requestDelete(api, id, change);
    deletedIds.add(id);
    await entries.updateEntries([id], applyServerDeletion);
  }

  return async (entry, signal) => {
    // An attempt that ends before `markSent` leaves the user free to return the record to draft.
    if (
      !connectivity.isConnected.getValue() &&
      !(await connectivity.probeServer())
    ) {
      throw new RequestError('unreachable');
    }
    await api.getAccessToken();
    if (entry.pendingChange?.type === 'delete') {
      await limitRequests(sendDelete, entry.id, entry.pendingChange);
    } else if (isQueuedSave(entry)) {
      await (getUnsentPhotos(entry).length > 0
        ? uploadPhotos(entry, signal)
        : limitRequests(sendSave, entry));
    }
  };
}
