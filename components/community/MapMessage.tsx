import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/selectors';
import {spacing} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import type {ButtonProps} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {useIsCompact} from '../generic/use-is-compact';

export interface MapMessageProps {
  title: string;
  message: string;
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** An empty or error state that is small enough to leave the map usable. */
export function MapMessage({
  title,
  message,
  ...actions
}: MapMessageProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Column gap="md" role="status" style={styles.message}>
      <Column gap="xs">
        <AppText role="heading" variant={isCompact ? 'label' : 'section'}>
          {title}
        </AppText>
        {!isCompact && (
          <AppText variant="small" color="muted">
            {message}
          </AppText>
        )}
      </Column>
      <ButtonRow {...actions} />
    </Column>
  );
}

export function LoadFailure({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  const cause = useAppSelector(selectIsConnected) ? 'loadFailed' : 'offline';
  return (
    <MapMessage
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}
      primary={{
        variant: 'outline',
        icon: RotateCw,
        label: t('common.retry'),
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  message: {padding: spacing.xs},
});
