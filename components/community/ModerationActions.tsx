import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  useBlockAliasMutation,
  useHideReportMutation,
} from '../../store/community-moderation-api';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {Button} from '../generic/Button';
import {Column} from '../generic/Column';
import {useDialog} from '../generic/DialogProvider';
import {Section} from '../generic/Section';
import {useToast} from '../generic/ToastProvider';
import {useConfirmation} from '../generic/use-confirmation';
import {AbuseReportSheet} from './AbuseReportSheet';
import {ModerationError} from './ModerationError';
import type {ReportProps} from './routes';

/** Returns a function that runs `action`, or asks a Browser to sign in instead. */
function useSignedInAction(
  communityReport: ReportProps,
): (action: () => unknown) => Promise<unknown> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const user = useAppSelector(selectUser);
  return async action => {
    if (user !== null) {
      return action();
    }
    const actionId = await showDialog({
      title: t('moderation.signIn.title'),
      message: t('moderation.signIn.message'),
      actions: [{id: 'sign_in', label: t('moderation.signIn.action')}],
    });
    if (actionId === 'sign_in') {
      navigation.navigate('SignIn', {communityReport});
    }
  };
}

export function ModerationActions(props: ReportProps): ReactElement {
  const {id, alias} = props.report;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runSignedIn = useSignedInAction(props);
  const [requestHide, hideResult] = useHideReportMutation();
  const [requestBlock, blockResult] = useBlockAliasMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = hideResult.error ?? blockResult.error;

  function closeReport(message: string): void {
    showToast(message);
    // On a slow link, the user may have left already.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function hideReport(): Promise<void> {
    if (!(await requestHide(id)).error) {
      closeReport(t('moderation.hide.done'));
    }
  }

  async function blockAlias(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.block.title', {alias}),
      message: t('moderation.block.message'),
      confirm: t('moderation.block.confirm'),
    });
    if (isConfirmed && !(await requestBlock(id)).error) {
      closeReport(t('moderation.block.done', {alias}));
    }
  }

  return (
    <Section title={t('moderation.title')}>
      {error && <ModerationError error={error} />}
      <Column style={styles.actions}>
        <Button
          variant="text"
          icon={Flag}
          label={t('moderation.report.action')}
          onPress={() => runSignedIn(() => setIsSheetOpen(true))}
        />
        <Button
          variant="text"
          icon={EyeOff}
          label={t('moderation.hide.action')}
          isBusy={hideResult.isLoading}
          onPress={() => runSignedIn(hideReport)}
        />
        {alias !== null && (
          <Button
            variant="dangerText"
            icon={Ban}
            label={t('moderation.block.action')}
            isBusy={blockResult.isLoading}
            onPress={() => runSignedIn(blockAlias)}
          />
        )}
        <AbuseReportSheet
          reportId={id}
          isVisible={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: {alignItems: 'flex-start'},
});
