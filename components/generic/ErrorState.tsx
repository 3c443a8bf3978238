import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/selectors';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** Replaces content that could not be loaded from the server. */
export function ErrorState({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  const cause = useAppSelector(selectIsConnected) ? 'loadFailed' : 'offline';
  return (
    <EmptyState
      scene="offline"
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}>
      <Button
        variant="outline"
        icon={RotateCw}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
