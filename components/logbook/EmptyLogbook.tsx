import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../store/hooks';
import {spacing} from '../../stylesheets';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {ErrorState} from '../generic/ErrorState';
import {LoadingRows} from '../generic/LoadingRows';
import {useStartRecord} from '../onboarding/use-start-record';
import {useLogbookStatus} from './use-logbook-status';
import type {LogbookStatus} from './use-logbook-status';

/** Once the logbook has loaded, a background refresh does not show as loading. */
function useSettledStatus(): LogbookStatus {
  const status = useLogbookStatus();
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'loaded' && !hasLoaded) {
    setHasLoaded(true);
  }
  return hasLoaded && status === 'loading' ? 'loaded' : status;
}

/** Says why the logbook has no entries, and what to do next. */
export function EmptyLogbook(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  const startRecord = useStartRecord();
  const status = useSettledStatus();
  const identifyButton = (
    <Button
      variant="text"
      label={t('home.identifyEggCase')}
      onPress={() => navigation.navigate('Tabs', {screen: 'Identify'})}
    />
  );

  switch (status) {
    case 'loading':
      return (
        <View style={styles.loading}>
          <LoadingRows rowCount={6} />
        </View>
      );
    case 'feed_failed':
      return <ErrorState onRetry={account.synchronize} />;
    case 'storage_failed':
      return (
        <EmptyState
          scene="offline"
          title={t('logbook.storageFailed.title')}
          message={t('logbook.storageFailed.message')}>
          <Button label={t('common.retry')} onPress={account.synchronize} />
        </EmptyState>
      );
    case 'signed_out':
      return (
        <EmptyState
          scene="empty-logbook"
          title={t('logbook.signedOut.title')}
          message={t('logbook.signedOut.message')}>
          <Button
            label={t('onboarding.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          {identifyButton}
        </EmptyState>
      );
    case 'loaded':
      return (
        <EmptyState
          scene="empty-logbook"
          title={t('logbook.empty.title')}
          message={t('logbook.empty.message')}>
          <Button
            icon={Plus}
            label={t('home.recordFind')}
            onPress={startRecord}
          />
          {identifyButton}
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({
  loading: {paddingTop: spacing.lg},
});
