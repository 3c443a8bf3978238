import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import type {RefObject} from 'react';
import {useForm} from 'react-hook-form';

import type {EntryForm} from '../../models/form-types';
import {createFormSchema} from '../../models/form-validation';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectUnfinishedForms} from '../../store/logbook-selectors';
import type {FormController, FormValues} from './form-context';
import {useFieldScroller} from './use-field-scroller';

export interface EntryFormState {
  controller: FormController;
  isEdited: boolean;
  isBusy: boolean;
  hasStorageFailed: boolean;
  showStorageFailure(): void;
  /** Set while the form is being saved or discarded, so that a late GPS fix cannot restore its recovery copy. */
  isClosingRef: RefObject<boolean>;
}

/** Holds the values of an open form, and mirrors them to its recovery copy. */
export function useEntryForm(initialForm: EntryForm): EntryFormState {
  const {forms} = useServices();
  const scroller = useFieldScroller();
  const methods = useForm<FormValues>({
    defaultValues: initialForm.values,
    resolver: zodResolver(createFormSchema<FormValues>(initialForm)),
    shouldFocusError: false,
  });
  const hasRecoveryCopy = useAppSelector(state =>
    selectUnfinishedForms(state).some(({id}) => id === initialForm.id),
  );
  const [isEdited, setIsEdited] = useState(hasRecoveryCopy);
  const [isBusy, setIsBusy] = useState(false);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const isEditedRef = useRef(isEdited);
  const isBusyRef = useRef(false);
  const isClosingRef = useRef(false);

  const getForm = (): EntryForm => ({
    ...initialForm,
    values: methods.getValues(),
  });

  function showStorageFailure(): void {
    setHasStorageFailed(true);
  }

  function updateRecoveryCopy(): void {
    if (isEditedRef.current && !isClosingRef.current) {
      forms
        .saveRecoveryCopy(getForm())
        .then(() => setHasStorageFailed(false), showStorageFailure);
    }
  }

  function markEdited(): void {
    isEditedRef.current = true;
    setIsEdited(true);
  }

  async function runExclusively(task: () => Promise<void>): Promise<void> {
    // A second tap can arrive before the buttons have rendered as disabled.
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    await task().catch(showStorageFailure);
    isBusyRef.current = isClosingRef.current;
    setIsBusy(isClosingRef.current);
  }

  const [controller] = useState<FormController>({
    methods,
    scroller,
    getForm,
    markEdited,
    updateRecoveryCopy,
    runExclusively,
  });
  return {
    controller,
    isEdited,
    isBusy,
    hasStorageFailed,
    showStorageFailure,
    isClosingRef,
  };
}
