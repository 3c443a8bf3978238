import {z} from 'zod';

import {parseRecordValues, parseSurveyValues} from './form-parsing';
import type {EntryForm, RecordFormValues, SurveyFormValues} from './form-types';
import {
  keepFirstErrorPerField,
  validateRecordInput,
  validateSurveyInput,
} from './validation';
import type {ValidationError} from './validation';

/** Renames the API's fields to the form fields that show them. */
export function mapToFormErrors(errors: ValidationError[]): ValidationError[] {
  return keepFirstErrorPerField(
    errors.map(({field, code}) => ({
      field: field
        .replace(/^(lat|lng|accuracyM)$/, 'location')
        .replace(/^photoIds.*/, 'photos'),
      code,
    })),
  );
}

function validateRecordValues(values: RecordFormValues): ValidationError[] {
  const {content, parseErrors} = parseRecordValues(values);
  return mapToFormErrors([...parseErrors, ...validateRecordInput(content)]);
}

function validateSurveyValues(values: SurveyFormValues): ValidationError[] {
  const {content, parseErrors} = parseSurveyValues(values);
  return mapToFormErrors([...parseErrors, ...validateSurveyInput(content)]);
}

/** As on the server, a time that an edit leaves unchanged never becomes too old. */
export function validateForm(form: EntryForm): ValidationError[] {
  const errors =
    form.kind === 'record'
      ? validateRecordValues(form.values)
      : validateSurveyValues(form.values);
  return form.values.observedAt === form.baseRecord?.observedAt
    ? errors.filter(({code}) => code !== 'too_old')
    : errors;
}

/** A schema for the values of `form` while it is being edited. */
export function createFormSchema<Values extends EntryForm['values']>(
  form: EntryForm,
): z.ZodType<Values, Values> {
  return z.custom<Values>().superRefine((values, context) => {
    for (const {field, code} of validateForm({...form, values} as EntryForm)) {
      context.addIssue({code: 'custom', path: field.split('.'), message: code});
    }
  });
}
