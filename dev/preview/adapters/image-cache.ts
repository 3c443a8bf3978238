import * as keyValue from 'idb-keyval';

import type {UriImageSource} from '../../../components/platform-components';
import type {ImageCacheAdapter} from '../../../services/adapters';
import {network} from './network';

const imageStore = keyValue.createStore('image-cache', 'images');

/** Like expo-image, caches by `uri` alone and ignores the response's cache headers. */
export async function loadRemoteImage({
  uri,
  headers,
}: UriImageSource): Promise<Blob> {
  const cachedImage = await keyValue.get<Blob>(uri, imageStore);
  if (cachedImage !== undefined) {
    return cachedImage;
  }
  const response = await network.fetch(
    new Request(uri, {headers, cache: 'no-store'}),
  );
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  const image = await response.blob();
  await keyValue.set(uri, image, imageStore);
  return image;
}

export const imageCache: ImageCacheAdapter = {
  clearImages: () => keyValue.clear(imageStore),
};
