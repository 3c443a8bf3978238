import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../store/hooks';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {FieldError} from '../generic/FieldError';
import {IconText} from '../generic/IconText';
import {RadioList} from '../generic/RadioList';
import {Screen} from '../generic/Screen';
import {ScreenTitle} from '../generic/ScreenTitle';
import {Section} from '../generic/Section';
import {useToast} from '../generic/ToastProvider';
import {useConfirmation} from '../generic/use-confirmation';
import type {ScreenProps} from '../navigation/routes';
import {createResetAction} from '../onboarding/navigation-actions';
import {SessionExpiredBanner} from '../onboarding/SessionExpiredBanner';

const RECORD_CHOICES = ['keep', 'delete'] as const;

type RecordChoice = (typeof RECORD_CHOICES)[number];

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation(undefined, {keyPrefix: 'profile.deletion'});
  const {auth} = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [choice, setChoice] = useState<RecordChoice>('keep');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmTitle'),
      message: t(`${choice}.warning`),
      confirm: t('confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    setStatus('deleting');
    try {
      await auth.deleteAccount({keepRecords: choice === 'keep'});
      navigation.dispatch(createResetAction('Home'));
      showToast(t('done'));
    } catch {
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && <FieldError message={t('failed')} />}
      <Button
        variant="danger"
        icon={Trash}
        label={t('submit')}
        isBusy={status === 'deleting'}
        onPress={deleteAccount}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <SessionExpiredBanner />
      <Column>
        <ScreenTitle title={t('title')} />
        <AppText color="muted">{t('introduction')}</AppText>
      </Column>
      <Column gap="md">
        <IconText tone="danger" icon={UserRound} text={t('profile')} />
        <IconText tone="danger" icon={Images} text={t('photos')} />
        <IconText tone="danger" icon={Smartphone} text={t('device')} />
      </Column>
      <Section title={t('question')}>
        <RadioList
          label={t('question')}
          options={RECORD_CHOICES.map(value => ({
            value,
            label: t(`${value}.label`),
            description: t(`${value}.description`),
          }))}
          value={choice}
          onChange={setChoice}
        />
      </Section>
    </Screen>
  );
}
