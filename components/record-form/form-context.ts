import {createContext, use} from 'react';
import type {UseFormReturn} from 'react-hook-form';

import type {
  EntryForm,
  RecordFormValues,
  SurveyFormValues,
} from '../../models/form-types';
import type {FieldScroller} from './use-field-scroller';

/** Record and survey forms share their field components; each form has only its own values. */
export type FormValues = RecordFormValues & SurveyFormValues;

export type FieldName = keyof FormValues | `details.${string}`;

/** Keeps its identity while the form is open, so that reading it never re-renders a field. */
export interface FormController {
  methods: UseFormReturn<FormValues>;
  scroller: FieldScroller;
  getForm(): EntryForm;
  /** From the first edit on, every change updates the recovery copy and leaving asks first. */
  markEdited(): void;
  updateRecoveryCopy(): void;
  /** Ignores `task` while another is running. Its rejection is shown as a storage failure. */
  runExclusively(task: () => Promise<void>): Promise<void>;
}

export const FormControllerContext = createContext<FormController | null>(null);

export function useFormController(): FormController {
  const controller = use(FormControllerContext);
  if (controller === null) {
    throw new Error('FormControllerContext has no provider');
  }
  return controller;
}
