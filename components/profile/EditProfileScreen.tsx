import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {User} from '../../models/api-types';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {Button} from '../generic/Button';
import {FieldError} from '../generic/FieldError';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {useToast} from '../generic/ToastProvider';
import {useConfirmation} from '../generic/use-confirmation';
import {ProfileFields} from '../onboarding/ProfileFields';
import {useProfileForm} from '../onboarding/use-profile-form';
import {ProfileScreen} from './ProfileScreen';

function ProfileEditor({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const form = useProfileForm(user, () => {
    setIsSaved(true);
    showToast(t('profile.saved'));
  });

  usePreventRemove(form.isDirty && !isSaved, async ({data}) => {
    if (
      await requestConfirmation(t('profile.discard', {returnObjects: true}))
    ) {
      navigation.dispatch(data.action);
    }
  });

  // An effect, because the removal guard must be released before navigating.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const footer = (
    <>
      <FieldError
        message={
          form.hasSaveFailed ? t('onboarding.fields.saveFailed') : undefined
        }
      />
      <Button
        label={t('common.save')}
        isBusy={form.isSaving}
        onPress={form.saveProfile}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenTitle title={t('profile.edit')} />
      <ProfileFields control={form.control} />
    </Screen>
  );
}

/** Falls back to the signed-out profile if the session ends while it is open. */
export function EditProfileScreen(): ReactElement {
  const user = useAppSelector(selectUser);
  return user ? <ProfileEditor user={user} /> : <ProfileScreen />;
}
