import {useNavigation} from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../store/hooks';
import {selectSessionEndReason} from '../../store/selectors';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';

export function SessionExpiredBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (useAppSelector(selectSessionEndReason) !== 'expired') {
    return null;
  }
  return (
    <Banner
      icon={LogIn}
      title={t('onboarding.sessionExpired.title')}
      message={t('onboarding.sessionExpired.message')}>
      <Button
        variant="text"
        label={t('onboarding.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Banner>
  );
}
