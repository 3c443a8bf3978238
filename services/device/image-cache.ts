import {Image} from 'expo-image';

import type {ImageCacheAdapter} from '../adapters';

export const imageCache: ImageCacheAdapter = {
  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
