import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {LogbookItem} from '../../models/logbook-item';
import {useServices} from '../../store/hooks';
import type {logbook} from '../../translation/resources/en/logbook';
import type {ButtonVariant} from '../generic/Button';
import {useToast} from '../generic/ToastProvider';
import {useConfirmation} from '../generic/use-confirmation';
import {useStorageAction} from '../generic/use-storage-action';

type Action = () => Promise<void>;

export interface EntryActions {
  editEntry: Action;
  deleteEntry: Action;
  retryEntry: Action;
  returnToDraft: Action;
  copyAsDraft: Action;
  sendMyChanges: Action;
  discardMyChanges: Action;
  removePhoto(photoId: string): Promise<void>;
}

export interface EntryActionProps {
  item: LogbookItem;
  actions: EntryActions;
}

export function useEntryActions(item: LogbookItem): EntryActions {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records} = useServices();
  const runAction = useStorageAction();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {id} = item;
  const isRecord = item.kind === 'record';
  const formRoute = isRecord ? 'RecordForm' : 'SurveyForm';

  function confirmAction(
    name: keyof typeof logbook.dialogs,
    variant?: ButtonVariant,
  ): Promise<boolean> {
    return requestConfirmation(
      t(`logbook.dialogs.${name}`, {returnObjects: true}),
      variant,
    );
  }

  async function editEntry(): Promise<void> {
    if (
      item.badge !== 'verified' ||
      (await confirmAction('editVerified', 'accent'))
    ) {
      navigation.navigate(formRoute, {entryId: id});
    }
  }

  async function deleteEntry(): Promise<void> {
    if (await confirmAction(isRecord ? 'deleteRecord' : 'deleteSurvey')) {
      await records.deleteEntry(id);
      navigation.goBack();
    }
  }

  async function returnToDraft(): Promise<void> {
    if (!(await records.returnToDraft(id))) {
      showToast(t('logbook.actions.alreadySent'));
    }
  }

  async function copyAsDraft(): Promise<void> {
    const hasServerPhoto =
      isRecord && item.photos.some(photo => photo.relativePath === null);
    if (
      !hasServerPhoto ||
      (await confirmAction('copyWithoutPhotos', 'accent'))
    ) {
      const entryId = await records.copyAsDraft(id);
      navigation.dispatch(StackActions.replace(formRoute, {entryId}));
    }
  }

  async function discardMyChanges(): Promise<void> {
    if (await confirmAction('discardChanges')) {
      await records.discardMyChanges(id);
    }
  }

  async function removePhoto(photoId: string): Promise<void> {
    if (await confirmAction('removePhoto')) {
      await records.removeFlaggedPhoto(id, photoId);
    }
  }

  return {
    editEntry: () => runAction(editEntry),
    deleteEntry: () => runAction(deleteEntry),
    retryEntry: () => runAction(() => records.retryEntry(id)),
    returnToDraft: () => runAction(returnToDraft),
    copyAsDraft: () => runAction(copyAsDraft),
    sendMyChanges: () => runAction(() => records.sendMyChanges(id)),
    discardMyChanges: () => runAction(discardMyChanges),
    removePhoto: photoId => runAction(() => removePhoto(photoId)),
  };
}
