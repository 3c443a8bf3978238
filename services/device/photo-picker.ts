import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {ImagePickerResponse} from 'react-native-image-picker';

import type {PhotoPickerAdapter, PhotoPickerResult} from '../adapters';
import {requestCameraPermission} from './permissions';
import {deletePickerFiles} from './picker-files';

function convertResponse(
  {didCancel, errorCode, assets = []}: ImagePickerResponse,
  maxPhotoCount: number,
): PhotoPickerResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode) {
    return {
      status: errorCode === 'permission' ? 'permission_denied' : 'unavailable',
    };
  }
  const photos = assets.flatMap(({uri, width = 0, height = 0}) =>
    uri ? [{uri, width, height}] : [],
  );
  // Android's document chooser, used where the photo picker is absent, ignores the limit.
  return {status: 'picked', photos: photos.slice(0, maxPhotoCount)};
}

export function createPhotoPickerAdapter(): PhotoPickerAdapter {
  // Callers delete these files, and may still be resizing them during the next pick.
  const returnedUris: string[] = [];
  // A process that ended during an import left its originals behind.
  const initialCleanup = deletePickerFiles([]);

  async function runPicker(
    launchPicker: () => Promise<ImagePickerResponse>,
    maxPhotoCount: number,
  ): Promise<PhotoPickerResult> {
    await initialCleanup;
    const result = convertResponse(await launchPicker(), maxPhotoCount);
    if (result.status === 'picked') {
      returnedUris.push(...result.photos.map(photo => photo.uri));
    }
    // On Android the library makes a second copy of each photo and does not report it.
    await deletePickerFiles(returnedUris);
    return result;
  }

  return {
    async takePhoto() {
      const permission = await requestCameraPermission();
      if (permission !== 'granted') {
        return {
          status:
            permission === 'unavailable' ? 'unavailable' : 'permission_denied',
        };
      }
      return runPicker(
        () =>
          launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}),
        1,
      );
    },
    pickPhotos: maxPhotoCount =>
      runPicker(
        () =>
          launchImageLibrary({
            mediaType: 'photo',
            selectionLimit: maxPhotoCount,
            // The resizer decodes HEIC itself; a conversion here would compress twice.
            assetRepresentationMode: 'current',
          }),
        maxPhotoCount,
      ),
  };
}
