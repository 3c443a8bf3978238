import {Image} from 'expo-image';
import type {ReactElement} from 'react';

import type {ImageProps} from '../platform-components';
import {getCachePolicy} from './image-cache-policy';

export function DeviceImage(props: ImageProps): ReactElement {
  const {source, accessibilityLabel} = props;
  return (
    <Image
      {...props}
      accessible={accessibilityLabel !== undefined}
      cachePolicy={getCachePolicy(source)}
      // Without it, a recycled list row shows the previous row's image while loading.
      recyclingKey={typeof source === 'object' ? source.uri : String(source)}
    />
  );
}
