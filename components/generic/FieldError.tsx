import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import {AppText} from './AppText';
import {LeadingIcon} from './LeadingIcon';
import {Row} from './Row';
import {useAnnouncement} from './use-announcement';

export function FieldError({message}: {message?: string}): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" role="alert">
      <LeadingIcon source={CircleAlert} size={16} color="danger" />
      <AppText variant="label" color="danger">
        {message}
      </AppText>
    </Row>
  );
}
