import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {ImageRef} from 'expo-image-manipulator';

import type {PhotoResizerAdapter} from '../adapters';

const JPEG_QUALITY = 0.8;

export const photoResizer: PhotoResizerAdapter = {
  async resizePhoto(photo, maxSidePx) {
    const context = ImageManipulator.manipulate(photo.uri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // The decoded image is upright. The picker's dimensions are not, for EXIF
      // orientations 5 and 7 on Android.
      original = await context.renderAsync();
      if (Math.max(original.width, original.height) > maxSidePx) {
        context.resize(
          original.width >= original.height
            ? {width: maxSidePx}
            : {height: maxSidePx},
        );
        resized = await context.renderAsync();
      }
      const {uri, width, height} = await (resized ?? original).saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return {uri, width, height};
    } finally {
      // A 12-megapixel bitmap takes 48 MB, too much to leave to the garbage collector.
      context.release();
      original?.release();
      resized?.release();
    }
  },
};
