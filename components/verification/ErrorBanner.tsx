import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import {Banner} from '../generic/Banner';
import {useAnnouncement} from '../generic/use-announcement';

export function ErrorBanner({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <Banner tone="danger" icon={CircleAlert} message={message} isFullWidth />
  );
}
