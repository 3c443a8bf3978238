import EyeOff from 'lucide-react-native/icons/eye-off';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../generic/Badge';

const ICONS = {removed: EyeOff, suspended: UserX};

export function RestrictionBadge({
  type,
}: {
  type: keyof typeof ICONS;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      tone="danger"
      icon={ICONS[type]}
      label={t(`verification.moderation.${type}`)}
    />
  );
}
