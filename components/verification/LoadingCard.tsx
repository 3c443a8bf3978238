import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {spacing} from '../../stylesheets';
import {Column} from '../generic/Column';
import {Skeleton} from '../generic/Skeleton';

export function LoadingCard(): ReactElement {
  const {t} = useTranslation();
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  return (
    <Column
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
      <Skeleton width={width} height={200} />
      <Skeleton width={width * 0.6} height={24} />
      <Skeleton width={width * 0.45} height={16} />
      <Skeleton width={width} height={96} />
    </Column>
  );
}
