import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from './Column';
import {Row} from './Row';
import {Skeleton} from './Skeleton';

export function LoadingRows({rowCount = 4}: {rowCount?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <Column
      gap="lg"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={64} height={56} />
          <Column gap="sm">
            <Skeleton width={190} height={16} />
            <Skeleton width={120} height={14} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
