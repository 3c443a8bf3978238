import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {User} from '../../models/api-types';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {AppText} from '../generic/AppText';
import {ButtonRow} from '../generic/ButtonRow';
import {Column} from '../generic/Column';
import {FieldError} from '../generic/FieldError';
import {Panel} from '../generic/Panel';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import type {ScreenProps} from '../navigation/routes';
import {LegalLinks} from './LegalLinks';
import {createResetAction} from './navigation-actions';
import {ProfileFields} from './ProfileFields';
import {useProfileForm} from './use-profile-form';

interface SetupFormProps {
  user: User;
  onSaved: () => void;
}

function SetupForm({user, onSaved}: SetupFormProps): ReactElement {
  const {t} = useTranslation();
  const {auth} = useServices();
  const form = useProfileForm(user, onSaved);
  const footer = (
    <>
      {form.hasSaveFailed && (
        <FieldError message={t('onboarding.fields.saveFailed')} />
      )}
      <ButtonRow
        secondary={{
          label: t('onboarding.setup.signOut'),
          onPress: auth.signOut,
        }}
        primary={{
          label: t('onboarding.setup.submit'),
          isBusy: form.isSaving,
          onPress: form.saveProfile,
        }}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column>
        <ScreenTitle title={t('onboarding.setup.title')} />
        <AppText color="muted">{t('onboarding.setup.introduction')}</AppText>
      </Column>
      <ProfileFields control={form.control} />
      <Panel>
        <AppText variant="small">{t('onboarding.setup.agreement')}</AppText>
        <LegalLinks />
      </Panel>
    </Screen>
  );
}

export function ProfileSetupScreen({
  navigation,
  route,
}: ScreenProps<'ProfileSetup'>): ReactElement | null {
  const user = useAppSelector(selectUser);

  useEffect(() => {
    if (user === null) {
      navigation.dispatch(createResetAction('Home'));
    }
  }, [navigation, user]);

  // A new user starts in the logbook, unless that would lose an identification or a report.
  function finishSetup(): void {
    const recordIntent = route.params?.recordIntent;
    const hasIdentification = recordIntent?.form?.identification !== undefined;
    navigation.dispatch(
      createResetAction('Logbook', {
        ...route.params,
        recordIntent: hasIdentification ? recordIntent : undefined,
      }),
    );
  }

  return user && <SetupForm user={user} onSaved={finishSetup} />;
}
