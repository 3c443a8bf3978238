import {v4 as createUuid} from 'uuid';

import {LIMITS} from '../models/catalog';
import type {FormPhoto, PhotoSource} from '../models/photo';
import type {
  AppConfig,
  DeviceAdapters,
  PhotoPickerResult,
  TemporaryPhoto,
} from './adapters';
import {createAuthorizationHeaders} from './api/api-client';
import {ignoreError} from './async-tasks';
import type {SessionManager} from './session-manager';
import {getPhotoPath} from './storage/photo-files';

const URI_SCHEME = /^[a-z][a-z\d+.-]*:/i;

export type PhotoSize = 'thumbnail' | 'full';

/** A photo without `relativePath` is fetched from the server. */
export type PhotoReference = Pick<FormPhoto, 'id'> &
  Partial<Pick<FormPhoto, 'relativePath'>>;

export interface PhotoImageSource {
  uri: string;
  headers?: Record<string, string>;
}

export type PhotoImportResult =
  | {status: 'imported'; photos: FormPhoto[]; failedCount: number}
  | Exclude<PhotoPickerResult, {status: 'picked'}>;

export interface PhotoService {
  importPhotos(
    source: PhotoSource,
    maxPhotoCount: number,
  ): Promise<PhotoImportResult>;
  /** Such a file may belong to an open form that has not been stored yet. */
  wasImportedSinceLaunch(relativePath: string): boolean;
  getImageSource(
    photo: PhotoReference,
    size: PhotoSize,
  ): Promise<PhotoImageSource>;
}

export function createPhotoService(
  {files, photoPicker, photoResizer}: DeviceAdapters,
  config: AppConfig,
  sessions: SessionManager,
): PhotoService {
  const importedPaths = new Set<string>();

  async function importPhoto(
    original: TemporaryPhoto,
    source: PhotoSource,
  ): Promise<FormPhoto> {
    const uri = URI_SCHEME.test(original.uri)
      ? original.uri
      : `file://${original.uri}`;
    const resized = await photoResizer.resizePhoto(
      {...original, uri},
      LIMITS.maxPhotoSidePx,
    );
    const id = createUuid();
    const relativePath = getPhotoPath(id);
    importedPaths.add(relativePath);
    await files.importFile(resized.uri, relativePath);
    return {id, source, relativePath};
  }

  return {
    wasImportedSinceLaunch: relativePath => importedPaths.has(relativePath),
    async importPhotos(source, maxPhotoCount) {
      const result = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(maxPhotoCount));
      if (result.status !== 'picked') {
        return result;
      }
      const photos: FormPhoto[] = [];
      // One at a time, because each decoded original takes tens of megabytes.
      for (const original of result.photos) {
        if (photos.length < maxPhotoCount) {
          await importPhoto(original, source).then(
            photo => photos.push(photo),
            ignoreError,
          );
        }
        await files.deleteTemporaryFile(original.uri).catch(ignoreError);
      }
      return {
        status: 'imported',
        photos,
        failedCount: result.photos.length - photos.length,
      };
    },
    async getImageSource({id, relativePath}, size) {
      if (relativePath && (await files.hasFile(relativePath))) {
        return {uri: await files.resolveUri(relativePath)};
      }
      const uri = `${config.apiBaseUrl}/photos/${id}?size=${size}`;
      // Without a token, the image cache may still hold the photo.
      const accessToken = await sessions
        .getClient()
        ?.getAccessToken()
        .catch(() => null);
      return accessToken
        ? {uri, headers: createAuthorizationHeaders(accessToken)}
        : {uri};
    },
  };
}
