import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordItem} from '../../models/logbook-item';
import {getVisibility} from '../../models/logbook-status';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {IconText} from '../generic/IconText';
import {Section} from '../generic/Section';

const VISIBILITY_APPEARANCES = {
  unsent: {icon: Smartphone, tone: 'muted'},
  public: {icon: Globe, tone: 'primary'},
  count_only: {icon: ShieldCheck, tone: 'primary'},
  rejected: {icon: EyeOff, tone: 'muted'},
  removed: {icon: EyeOff, tone: 'warning'},
  suspended: {icon: EyeOff, tone: 'warning'},
} as const;

export function RecordVisibility({item}: {item: RecordItem}): ReactElement {
  const {t} = useTranslation();
  const isSuspended = useAppSelector(selectUser)?.isSuspended ?? false;
  const visibility = getVisibility(item, isSuspended);
  return (
    <Section title={t('logbook.visibility.title')}>
      <IconText
        {...VISIBILITY_APPEARANCES[visibility]}
        text={t(`logbook.visibility.${visibility}`)}
      />
    </Section>
  );
}
