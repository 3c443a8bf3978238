import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ReviewRecord} from '../../models/verification';
import {Banner} from '../generic/Banner';

export function AbuseReportBanner({
  reasons,
}: {
  reasons: ReviewRecord['abuseReasons'];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="danger"
      icon={Flag}
      title={t('verification.moderation.reportedBy', {count: reasons.length})}
      message={[...new Set(reasons)]
        .map(reason => t(`moderation.report.reasons.${reason}`))
        .join(' · ')}
    />
  );
}
