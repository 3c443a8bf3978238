import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../generic/Button';
import type {ButtonProps} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import type {EntryActionProps} from './use-entry-actions';

/** Null during a version conflict, whose two choices are shown together in its notice. */
function usePrimaryButton({
  item,
  actions,
}: EntryActionProps): ButtonProps | null {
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
  return item.conflict === 'version_conflict'
    ? null
    : {
        icon: Copy,
        label: t('actions.copyAsDraft'),
        onPress: actions.copyAsDraft,
      };
}

export function EntryFooter(props: EntryActionProps): ReactElement {
  const {t} = useTranslation();
  const primaryButton = usePrimaryButton(props);
  const deleteButton: ButtonProps = {
    variant: 'danger',
    icon: Trash,
    label: t('common.delete'),
    onPress: props.actions.deleteEntry,
  };
  return primaryButton ? (
    <ButtonRow secondary={deleteButton} primary={primaryButton} />
  ) : (
    <Button {...deleteButton} />
  );
}
