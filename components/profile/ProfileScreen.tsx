import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {User} from '../../models/api-types';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {AppText} from '../generic/AppText';
import {Avatar} from '../generic/Avatar';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {Field} from '../generic/Field';
import {Panel} from '../generic/Panel';
import {Row} from '../generic/Row';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {Section} from '../generic/Section';
import {LegalLinks} from '../onboarding/LegalLinks';
import {OperatorContact} from '../onboarding/OperatorContact';
import {VerificationQueueLink} from '../verification/VerificationQueueLink';
import {AccountActions} from './AccountActions';
import {AccountSettings} from './AccountSettings';
import {DeviceSettings} from './DeviceSettings';
import {ProfileHeader} from './ProfileHeader';
import {ProjectTotals} from './ProjectTotals';
import {StatisticsPanel} from './StatisticsPanel';

function SettingsSections({user}: {user: User | null}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('profile.settings')}>
        <Column>
          {user && <AccountSettings user={user} />}
          <DeviceSettings />
        </Column>
      </Section>
      <Section title={t('profile.about')}>
        <LegalLinks />
      </Section>
      <OperatorContact />
    </>
  );
}

function SignedOutProfile(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row gap="md">
        <Avatar variant="profile" />
        <ScreenTitle title={t('common.profile')} />
      </Row>
      <Panel>
        <AppText>{t('profile.signedOut')}</AppText>
        <Button
          label={t('onboarding.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Panel>
      <SettingsSections user={null} />
    </>
  );
}

function SignedInProfile({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <ProfileHeader user={user} />
      {user.isSuspended && (
        <Banner
          icon={EyeOff}
          title={t('profile.suspended.title')}
          message={t('profile.suspended.message')}
        />
      )}
      <VerificationQueueLink />
      <StatisticsPanel />
      <ProjectTotals />
      <SettingsSections user={user} />
      <Field label={t('profile.userId')} hint={t('profile.userIdHint')}>
        <AppText variant="label" selectable>
          {user.id}
        </AppText>
      </Field>
      <AccountActions />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const user = useAppSelector(selectUser);
  return (
    <Screen>
      {user ? <SignedInProfile user={user} /> : <SignedOutProfile />}
    </Screen>
  );
}
