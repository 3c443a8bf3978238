import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {User} from '../../models/api-types';
import {createProfileFormValues} from '../../models/profile-form';
import {useServices} from '../../store/hooks';
import {Divider} from '../generic/Divider';
import {Column} from '../generic/Column';
import {FieldError} from '../generic/FieldError';
import {LinkRow} from '../generic/LinkRow';
import {SwitchRow} from '../generic/SwitchRow';

// The switch moves only after the server's answer: it must never show a public alias as hidden.
function ShowAliasSwitch({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const {auth} = useServices();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  function saveShowAlias(showAlias: boolean): void {
    const {contactEmail} = user;
    setStatus('saving');
    auth
      .updateProfile({
        ...createProfileFormValues(user),
        contactEmail,
        showAlias,
      })
      .then(
        () => setStatus('idle'),
        () => setStatus('failed'),
      );
  }

  return (
    <>
      <SwitchRow
        label={t('onboarding.fields.showAlias')}
        value={user.showAlias}
        isDisabled={status === 'saving'}
        onChange={saveShowAlias}
      />
      <Column gap="sm">
        {status === 'failed' && (
          <FieldError message={t('onboarding.fields.saveFailed')} />
        )}
        <Divider />
      </Column>
    </>
  );
}

export function AccountSettings({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <LinkRow
        label={t('onboarding.fields.contactEmail')}
        value={user.contactEmail ?? t('profile.notSet')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Divider />
      <ShowAliasSwitch user={user} />
      <LinkRow
        label={t('moderation.blocked.title')}
        onPress={() => navigation.navigate('BlockedAliases')}
      />
      <Divider />
    </>
  );
}
