import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import {Banner} from '../generic/Banner';

export function ErrorBanner({message}: {message: string}): ReactElement {
  return (
    <Banner
      isAnnounced
      tone="danger"
      icon={CircleAlert}
      message={message}
      isFullWidth
    />
  );
}
