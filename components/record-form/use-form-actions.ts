import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {EntryForm} from '../../models/form-types';
import {validateForm} from '../../models/form-validation';
import type {LogbookItem} from '../../models/logbook-item';
import {ignoreError} from '../../services/async-tasks';
import {useServices} from '../../store/hooks';
import {useDialog} from '../generic/DialogProvider';
import {useToast} from '../generic/ToastProvider';
import type {EntryFormState} from './use-entry-form';
import {useLocationConfirmation} from './use-location-confirmation';

interface FormActions {
  saveDraft(): Promise<void>;
  submitForm(): Promise<void>;
}

/** False for an edit and for a survey that describes existing records, which return to their origin. */
function isNewObservation(form: EntryForm): boolean {
  return (
    form.baseRecord === null &&
    (form.kind === 'record' || form.values.foundNothing)
  );
}

/** The actions that close a form: Submit, Save draft and back navigation. */
export function useFormActions(
  {controller, isEdited, isClosingRef, showStorageFailure}: EntryFormState,
  item: LogbookItem | undefined,
): FormActions {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {forms} = useServices();
  const showDialog = useDialog();
  const showToast = useToast();
  const confirmAutomaticLocation = useLocationConfirmation(controller);
  const [initialBadge] = useState(item?.badge);
  const isLeavePromptOpen = useRef(false);
  const {getForm, methods, runExclusively, scroller} = controller;
  // Storing an unchanged copy would return a verified record to the verification queue.
  const isUnchangedEdit =
    !isEdited && initialBadge !== undefined && initialBadge !== 'draft';

  async function closeForm<Result>(
    storeForm: (form: EntryForm) => Promise<Result>,
  ): Promise<Result> {
    isClosingRef.current = true;
    try {
      return await storeForm(getForm());
    } catch (error) {
      isClosingRef.current = false;
      throw error;
    }
  }

  async function saveDraft(nextAction: NavigationAction): Promise<void> {
    await closeForm(forms.saveDraft);
    showToast(t('recordForm.draftSaved'));
    navigation.dispatch(nextAction);
  }

  async function submitValidForm(): Promise<void> {
    if (!(await confirmAutomaticLocation())) {
      return;
    }
    const outcome = await closeForm(forms.submitForm);
    if (isNewObservation(getForm())) {
      const resultRoute = {
        name: 'SubmissionResult',
        params: {entryId: getForm().id},
      };
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), resultRoute],
        }),
      );
    } else {
      showToast(
        t(outcome === 'draft' ? 'recordForm.draftSaved' : 'recordForm.saved'),
      );
      navigation.goBack();
    }
  }

  function scrollToFirstError(): void {
    void scroller.scrollToFirstField(
      validateForm(getForm()).map(({field}) => field),
    );
  }

  async function confirmLeaving(action: NavigationAction): Promise<void> {
    isLeavePromptOpen.current = true;
    const choice = await showDialog({
      title: t('recordForm.leave.title'),
      message: t('recordForm.leave.message'),
      actions: [
        {id: 'save', label: t('recordForm.saveDraft')},
        {id: 'stay', label: t('recordForm.leave.stay'), variant: 'outline'},
        {
          id: 'discard',
          label: t('recordForm.leave.discard'),
          variant: 'dangerText',
        },
      ],
    });
    isLeavePromptOpen.current = false;
    if (choice === 'save') {
      await saveDraft(action);
    } else if (choice === 'discard') {
      await closeForm(({id}) =>
        forms.discardRecoveryCopy(id).catch(ignoreError),
      );
      navigation.dispatch(action);
    }
  }

  // Not exclusive, so that a photo picker that never answers cannot block navigation.
  usePreventRemove(isEdited, ({data: {action}}) => {
    if (isClosingRef.current) {
      navigation.dispatch(action);
    } else if (!isLeavePromptOpen.current) {
      confirmLeaving(action).catch(showStorageFailure);
    }
  });

  function runAction(action: () => Promise<void>): Promise<void> {
    Keyboard.dismiss();
    return runExclusively(async () =>
      isUnchangedEdit ? navigation.goBack() : action(),
    );
  }

  return {
    submitForm: () =>
      runAction(methods.handleSubmit(submitValidForm, scrollToFirstError)),
    saveDraft: () =>
      runAction(() =>
        saveDraft(
          initialBadge === undefined
            ? StackActions.popTo('Tabs', {screen: 'Logbook'})
            : CommonActions.goBack(),
        ),
      ),
  };
}
