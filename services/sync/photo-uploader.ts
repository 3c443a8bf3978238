import pLimit from 'p-limit';

import {getUnsentPhotos, isPhotoFlagged} from '../../models/entry';
import type {Entry, QueuedSave} from '../../models/entry';
import type {FormPhoto} from '../../models/photo';
import {
  applyServerDeletion,
  countPhotoFailure,
  flagPhoto,
  markPhotoUploaded,
} from '../../models/sync-transitions';
import {createAuthorizationHeaders} from '../api/api-client';
import {hasErrorCode, isConnectionError} from '../api/request-error';
import {MAX_CONCURRENT_UPLOADS, sendUpload} from '../api/upload-request';
import {createStaggeredRunner} from '../async-tasks';
import {updateQueuedSave} from './sync-context';
import type {SyncContext} from './sync-context';

/** Uploads that start together also end together, and the link idles while all await a response. */
const UPLOAD_START_INTERVAL_MS = 100;

/** Settles once every photo has. Rejects if one should be tried again later. */
export type PhotoUploader = (
  entry: QueuedSave,
  signal: AbortSignal,
) => Promise<void>;

type PhotoTransition = (entry: QueuedSave, photoId: string) => Entry | null;

/** The transition for a non-retryable `error`; null for any other. */
function getRefusalTransition(error: unknown): PhotoTransition | null {
  if (hasErrorCode(error, 'record_deleted')) {
    return applyServerDeletion;
  }
  return hasErrorCode(
    error,
    'payload_too_large',
    'validation_failed',
    'id_conflict',
  )
    ? flagPhoto
    : null;
}

function assertNotAborted(signal: AbortSignal, photoId: string): void {
  if (signal.aborted) {
    throw new Error(`Upload of photo ${photoId} was cancelled`);
  }
}

export function createPhotoUploader(context: SyncContext): PhotoUploader {
  const {adapters, api, config, connectivity} = context;
  const limitUploads = pLimit(MAX_CONCURRENT_UPLOADS);
  const runStaggered = createStaggeredRunner(UPLOAD_START_INTERVAL_MS);

  // A lost signal says nothing about the photo, so a broken upload counts only if the API answers.
  async function isPhotoFailure(error: unknown): Promise<boolean> {
    return isConnectionError(error)
      ? connectivity.probeServer()
      : !hasErrorCode(error, 'unauthorized', 'rate_limited', 'session_ended');
  }

  async function uploadPhoto(
    entry: QueuedSave,
    {id, relativePath}: FormPhoto,
    signal: AbortSignal,
  ): Promise<PhotoTransition> {
    assertNotAborted(signal, id);
    // Android would send a missing file as an empty one.
    if (
      relativePath === null ||
      !(await adapters.files.hasFile(relativePath))
    ) {
      return flagPhoto;
    }
    await api.runAuthorized(accessToken =>
      runStaggered(() => {
        assertNotAborted(signal, id);
        return sendUpload(adapters.upload, {
          url: `${config.apiBaseUrl}/photos`,
          headers: createAuthorizationHeaders(accessToken),
          fields: {recordId: entry.id, photoId: id},
          relativePath,
          signal,
        });
      }),
    );
    return markPhotoUploaded;
  }

  async function processPhoto(
    entry: QueuedSave,
    photo: FormPhoto,
    signal: AbortSignal,
  ): Promise<void> {
    const applyTransition = (transition: PhotoTransition): Promise<boolean> =>
      updateQueuedSave(context, entry, current =>
        transition(current, photo.id),
      );
    const transition = await limitUploads(
      uploadPhoto,
      entry,
      photo,
      signal,
    ).catch(async (error: unknown) => {
      const refusalTransition = getRefusalTransition(error);
      if (refusalTransition !== null) {
        return refusalTransition;
      }
      if (!signal.aborted && (await isPhotoFailure(error))) {
        await applyTransition(countPhotoFailure);
      }
      throw error;
    });
    await applyTransition(transition);
  }

  return async (entry, signal) => {
    const uploads = getUnsentPhotos(entry)
      .filter(photo => !isPhotoFlagged(entry, photo.id))
      .map(photo => processPhoto(entry, photo, signal));
    await Promise.allSettled(uploads);
    await Promise.all(uploads);
  };
}
