import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from './Badge';

const STATE_APPEARANCES = {
  draft: {icon: PencilLine, tone: 'muted'},
  queued: {icon: Clock, tone: 'warning'},
  submitted: {icon: Send, tone: 'primary'},
  verified: {icon: CircleCheck, tone: 'success'},
  rejected: {icon: CircleX, tone: 'danger'},
} as const;

interface StateBadgeProps {
  state: keyof typeof STATE_APPEARANCES;
}

export function StateBadge({state}: StateBadgeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge label={t(`records.states.${state}`)} {...STATE_APPEARANCES[state]} />
  );
}
