import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import type {EntryActionProps} from './use-entry-actions';

function usePrimaryButton({item, actions}: EntryActionProps): ButtonProps {
  const {t} = useTranslation(undefined, {keyPrefix: 'logbook'});
  if (item.canEdit) {
    const editKey = item.kind === 'record' ? 'editRecord' : 'editSurvey';
    const label = t(
      `actions.${item.badge === 'draft' ? 'editDraft' : editKey}`,
    );
    return {icon: PencilLine, label, onPress: actions.editEntry};
  }
  if (item.badge === 'queued') {
    return {icon: RotateCw, label: t('retryNow'), onPress: actions.retryEntry};
  }
  return {
    icon: Copy,
    label: t('actions.copyAsDraft'),
    onPress: actions.copyAsDraft,
  };
}

export function EntryFooter({item, actions}: EntryActionProps): ReactElement {
  const {t} = useTranslation();
  const primaryButton = usePrimaryButton({item, actions});
  if (item.conflict === 'version_conflict') {
    return (
      <ButtonRow
        secondary={{
          label: t('logbook.actions.keepTheirs'),
          onPress: actions.discardMyChanges,
        }}
        primary={{
          label: t('logbook.actions.sendMine'),
          onPress: actions.sendMyChanges,
        }}
      />
    );
  }
  return (
    <ButtonRow
      secondary={{
        variant: 'danger',
        icon: Trash,
        label: t('common.delete'),
        onPress: actions.deleteEntry,
      }}
      primary={primaryButton}
    />
  );
}
