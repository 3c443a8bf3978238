import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getProblem, getRejectReason} from '../../models/logbook-status';
import {AppText} from '../generic/AppText';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {useReasonText} from '../generic/use-reason-text';
import {ProblemNotice} from './ProblemNotice';
import type {EntryActionProps} from './use-entry-actions';

/** Explains a state that needs more than its badge, and offers that state's own actions. */
export function EntryNotice({
  item,
  actions,
}: EntryActionProps): ReactElement | null {
  const {t} = useTranslation();
  const getReasonText = useReasonText();
  const problem = getProblem(item);
  const reason = getRejectReason(item);
  if (problem !== null) {
    return <ProblemNotice problem={problem} item={item} actions={actions} />;
  }
  if (reason !== null) {
    return (
      <Column gap="sm">
        <Banner
          tone="danger"
          icon={CircleX}
          message={t('logbook.reason', {reason: getReasonText(reason)})}
        />
        <AppText variant="small" color="muted">
          {t('logbook.detail.rejected')}
        </AppText>
      </Column>
    );
  }
  if (item.badge === 'queued') {
    return (
      <Banner icon={Clock} message={t('logbook.detail.queued')}>
        {item.canReturnToDraft && (
          <Button
            variant="text"
            label={t('logbook.actions.returnToDraft')}
            onPress={actions.returnToDraft}
          />
        )}
      </Banner>
    );
  }
  return item.badge === 'draft' && item.isOnServer ? (
    <Banner
      tone="primary"
      icon={PencilLine}
      message={t('logbook.detail.unsentEdit')}>
      <Button
        variant="text"
        label={t('logbook.actions.discardChanges')}
        onPress={actions.discardMyChanges}
      />
    </Banner>
  ) : null;
}
