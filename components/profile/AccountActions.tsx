import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector, useServices} from '../../store/hooks';
import {selectLogbookTotals} from '../../store/logbook-selectors';
import {Button} from '../generic/Button';
import {Row} from '../generic/Row';
import {useToast} from '../generic/ToastProvider';
import {useConfirmation} from '../generic/use-confirmation';
import {useStorageAction} from '../generic/use-storage-action';
import {createResetAction} from '../onboarding/navigation-actions';

export function AccountActions(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {auth, records} = useServices();
  const requestConfirmation = useConfirmation();
  const runAction = useStorageAction();
  const showToast = useToast();
  const {queuedCount, draftCount} = useAppSelector(selectLogbookTotals);
  const unsentCount = queuedCount + draftCount;

  function confirmSignOut(): Promise<boolean> {
    const title = t('profile.signOut.title');
    const deletionCount = records.countUnsentDeletions();
    const warnings = [
      unsentCount > 0 && t('profile.signOut.unsent', {count: unsentCount}),
      deletionCount > 0 &&
        t('profile.signOut.unsentDeletions', {count: deletionCount}),
    ].filter(Boolean);
    return warnings.length > 0
      ? requestConfirmation({
          title,
          message: warnings.join('\n\n'),
          confirm: t('profile.signOut.confirmUnsent'),
        })
      : requestConfirmation(
          {
            title,
            message: t('profile.signOut.message'),
            confirm: t('profile.signOut.confirm'),
          },
          'accent',
        );
  }

  async function signOut(): Promise<void> {
    if (await confirmSignOut()) {
      await auth.signOut();
      navigation.dispatch(createResetAction('Home'));
      showToast(t('profile.signOut.done'));
    }
  }

  return (
    <Row gap="lg" isJustified isWrapping>
      <Button
        variant="text"
        icon={LogOut}
        label={t('profile.signOut.label')}
        onPress={() => runAction(signOut)}
      />
      <Button
        variant="dangerText"
        label={t('profile.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Row>
  );
}
