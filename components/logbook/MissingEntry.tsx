import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {LoadingRows} from '../generic/LoadingRows';
import {Screen} from '../generic/Screen';
import {SessionExpiredBanner} from '../onboarding/SessionExpiredBanner';
import {useLogbookStatus} from './use-logbook-status';

export function MissingEntry(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useLogbookStatus();
  // Unfocused, the screen is closing after the user deleted its entry.
  if (!useIsFocused()) {
    return <Screen />;
  }
  return (
    <Screen>
      <SessionExpiredBanner />
      {status === 'loading' ? (
        <LoadingRows />
      ) : (
        <EmptyState
          scene="empty-sea"
          title={t('logbook.detail.missing.title')}
          message={t('logbook.detail.missing.message')}>
          <Button
            variant="outline"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
