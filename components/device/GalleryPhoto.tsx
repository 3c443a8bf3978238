import {Image} from 'expo-image';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {fitContainer} from 'react-native-zoom-toolkit';
import type {Size} from 'react-native-zoom-toolkit';

import type {UriImageSource} from '../platform-components';
import {getCachePolicy} from './image-cache-policy';

interface GalleryPhotoProps {
  source: UriImageSource;
  containerSize: Size<number>;
}

/** Takes the photo's own proportions, because the gallery derives its pan limits from them. */
export function GalleryPhoto({
  source,
  containerSize,
}: GalleryPhotoProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <Image
      source={source}
      contentFit="contain"
      // Zooming needs the pixels that downscaling to the view's size would discard.
      allowDownscaling={false}
      cachePolicy={getCachePolicy(source)}
      onLoad={event => setAspectRatio(event.source.width / event.source.height)}
      style={
        aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize
      }
    />
  );
}
