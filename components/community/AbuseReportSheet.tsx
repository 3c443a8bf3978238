import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useReportAbuseMutation} from '../../store/community-moderation-api';
import type {AbuseReason} from '../../store/community-moderation-api';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {RadioList} from '../generic/RadioList';
import {Sheet} from '../generic/Sheet';
import {useToast} from '../generic/ToastProvider';
import {ModerationError} from './ModerationError';

const REASONS: AbuseReason[] = [
  'offensive',
  'personal_information',
  'spam',
  'other',
];

interface AbuseReportSheetProps {
  reportId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function AbuseReportSheet({
  reportId,
  isVisible,
  onClose,
}: AbuseReportSheetProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const [reason, setReason] = useState<AbuseReason | null>(null);
  const [reportAbuse, {error, isLoading}] = useReportAbuseMutation();

  async function sendReport(): Promise<void> {
    if (reason !== null && !(await reportAbuse({reportId, reason})).error) {
      onClose();
      showToast(t('moderation.report.done'));
    }
  }

  return (
    <Sheet
      title={t('moderation.report.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          {error && <ModerationError error={error} />}
          <Button
            label={t('moderation.report.send')}
            isBusy={isLoading}
            isDisabled={reason === null}
            onPress={sendReport}
          />
        </>
      }>
      <AppText color="muted">{t('moderation.report.hint')}</AppText>
      <RadioList
        label={t('moderation.report.title')}
        options={REASONS.map(value => ({
          value,
          label: t(`moderation.report.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
    </Sheet>
  );
}
