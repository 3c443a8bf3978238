import type {TFunction} from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {LogbookItem} from '../../../models/logbook-item';
import {lightTheme, radii, spacing} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Column} from '../../generic/Column';
import {Icon} from '../../generic/Icon';
import {useAnnouncement} from '../../generic/use-announcement';
import type {SubmissionStatus} from './submission-status';

const STATUS_ICONS = {
  submitted: {source: Check, color: 'success'},
  queued: {source: Clock, color: 'warning'},
  refused: {source: PencilLine, color: 'danger'},
  signedOut: {source: Smartphone, color: 'primary'},
} as const;

interface StatusHeaderProps {
  status: SubmissionStatus;
  item: LogbookItem | undefined;
}

function getStatusText(
  t: TFunction,
  {status, item}: StatusHeaderProps,
): {title: string; message: string} {
  if (status !== 'submitted') {
    return t(`recordForm.result.${status}`, {returnObjects: true});
  }
  if (item?.kind !== 'record') {
    return {
      title: t('recordForm.result.submitted.surveyTitle'),
      message: t('recordForm.result.submitted.surveyMessage'),
    };
  }
  const subject = item.projectId === 'eggcase' ? 'eggCases' : 'animals';
  return {
    title: t('recordForm.result.submitted.title'),
    message: t(`recordForm.result.submitted.${subject}`, {
      count: item.count ?? 0,
    }),
  };
}

export function StatusHeader(props: StatusHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {title, message} = getStatusText(t, props);
  useAnnouncement(title);
  return (
    <Column gap="xs" style={styles.header}>
      <View style={styles.circle}>
        {props.status === 'sending' ? (
          <ActivityIndicator color={lightTheme.colors.primary} />
        ) : (
          <Icon {...STATUS_ICONS[props.status]} size={28} />
        )}
      </View>
      <AppText role="heading" variant="title" color="onNavigation" isCentered>
        {title}
      </AppText>
      <AppText color="onNavigation" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', paddingHorizontal: spacing.md},
  circle: {
    alignItems: 'center',
    backgroundColor: lightTheme.colors.background,
    borderRadius: radii.round,
    height: 48,
    justifyContent: 'center',
    marginBottom: spacing.sm,
    width: 48,
  },
});
