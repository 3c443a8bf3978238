import {getFormPhotos} from '../../models/form-values';
import type {DeviceAdapters, FileAdapter} from '../adapters';
import {ignoreError} from '../async-tasks';
import type {EntryRepository} from './entry-repository';
import type {RecoveryRepository} from './recovery-repository';

const PHOTO_DIRECTORY = 'photos';
const PHOTO_PATHS = /photos\/[\w-]+\.jpg/g;
const SCAN_BATCH_SIZE = 500;

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getUsedPhotoPaths(
  entries: EntryRepository,
  recovery: RecoveryRepository,
): Set<string> {
  const drafts = entries.getLocallyChangedEntries().map(entry => entry.draft);
  const photos = [...drafts, ...recovery.getForms()].flatMap(getFormPhotos);
  return new Set(photos.flatMap(photo => photo.relativePath ?? []));
}

/** From now on, deletes a photo's file once the entry that held it is acknowledged or deleted. */
export function deleteReleasedPhotos(
  files: FileAdapter,
  entries: EntryRepository,
  recovery: RecoveryRepository,
): void {
  const draftsById = new Map(
    entries.getLocallyChangedEntries().map(({id, draft}) => [id, draft]),
  );

  function releasePhotos(id: string): void {
    const previousDraft = draftsById.get(id) ?? null;
    const draft = entries.getEntry(id)?.draft ?? null;
    if (draft === previousDraft) {
      return;
    }
    draftsById.set(id, draft);
    const usedPaths = getUsedPhotoPaths(entries, recovery);
    for (const {relativePath} of getFormPhotos(previousDraft)) {
      if (relativePath !== null && !usedPaths.has(relativePath)) {
        files.deleteFile(relativePath).catch(ignoreError);
      }
    }
  }

  entries.subscribe(ids => ids.forEach(releasePhotos));
}

/**
 * Deletes the photo files that no stored value references. It searches the raw text, so the
 * photos of other accounts and of unreadable entries are kept.
 */
export async function deleteOrphanedPhotos(
  {files, storage}: DeviceAdapters,
  isInUse: (relativePath: string) => boolean,
): Promise<void> {
  const paths = await files.listFiles(PHOTO_DIRECTORY);
  const orphanedPaths = new Set(paths.filter(path => !isInUse(path)));
  const keys = orphanedPaths.size > 0 ? await storage.getAllKeys() : [];
  for (let start = 0; start < keys.length; start += SCAN_BATCH_SIZE) {
    const texts = Object.values(
      await storage.getMany(keys.slice(start, start + SCAN_BATCH_SIZE)),
    );
    // A value removed during the scan may have moved to a key that is not in `keys`.
    if (texts.includes(null)) {
      return;
    }
    texts
      .flatMap(text => text?.match(PHOTO_PATHS) ?? [])
      .forEach(path => orphanedPaths.delete(path));
  }
  await Promise.all(
    [...orphanedPaths]
      .filter(path => !isInUse(path))
      .map(path => files.deleteFile(path)),
  );
}
