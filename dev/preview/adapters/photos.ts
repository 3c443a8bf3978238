import type {
  PhotoPickerAdapter,
  PhotoPickerResult,
  PhotoResizerAdapter,
  TemporaryPhoto,
} from '../../../services/adapters';
import {getSettings} from '../simulator/settings-store';
import {readTemporaryFile} from './files';

const JPEG_QUALITY = 0.85;

function openFileChooser(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = allowsMultiple;
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

async function createTemporaryPhoto(file: File): Promise<TemporaryPhoto> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  // A phone's picker also returns files that it cannot decode; the resizer rejects them.
  await Promise.allSettled([image.decode()]);
  return {
    uri: image.src,
    width: image.naturalWidth,
    height: image.naturalHeight,
  };
}

async function pickPhotos(maxPhotoCount: number): Promise<PhotoPickerResult> {
  const chosenFiles = await openFileChooser(maxPhotoCount > 1);
  if (chosenFiles.length === 0) {
    return {status: 'cancelled'};
  }
  const photos = await Promise.all(
    chosenFiles.slice(0, maxPhotoCount).map(createTemporaryPhoto),
  );
  return {status: 'picked', photos};
}

export const photoPicker: PhotoPickerAdapter = {
  takePhoto: async () =>
    getSettings().isCameraPermitted
      ? pickPhotos(1)
      : {status: 'permission_denied'},
  pickPhotos,
};

export const photoResizer: PhotoResizerAdapter = {
  async resizePhoto(photo, maxSidePx) {
    const bitmap = await createImageBitmap(await readTemporaryFile(photo.uri));
    const scale = Math.min(
      1,
      maxSidePx / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: JPEG_QUALITY,
    });
    return {uri: URL.createObjectURL(jpeg), width, height};
  },
};
