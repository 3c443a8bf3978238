import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {selectUnreadableCount} from '../../store/logbook-selectors';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {useLogbookStatus} from './use-logbook-status';

/** Without items, `EmptyLogbook` reports the status instead. */
export function LogbookNotices({hasItems}: {hasItems: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useLogbookStatus();
  const unreadableCount = useAppSelector(selectUnreadableCount);
  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          icon={TriangleAlert}
          message={t('logbook.unreadable', {count: unreadableCount})}
        />
      )}
      {hasItems &&
        (status === 'feed_failed' || status === 'storage_failed') && (
          <Banner icon={CloudOff} message={t('logbook.refreshFailed')} />
        )}
      {hasItems && status === 'signed_out' && (
        <Banner
          tone="primary"
          icon={LogIn}
          message={t('logbook.signedOut.drafts')}>
          <Button
            variant="text"
            label={t('onboarding.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Banner>
      )}
    </>
  );
}
