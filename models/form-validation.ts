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

export function validateForm(form: EntryForm): ValidationError[] {
  return form.kind === 'record'
    ? validateRecordValues(form.values)
    : validateSurveyValues(form.values);
}

function createFormSchema<Values>(
  validateValues: (values: Values) => ValidationError[],
): z.ZodType<Values, Values> {
  return z.custom<Values>().superRefine((values, context) => {
    for (const {field, code} of validateValues(values)) {
      context.addIssue({code: 'custom', path: field.split('.'), message: code});
    }
  });
}

export const recordFormSchema = createFormSchema(validateRecordValues);
export const surveyFormSchema = createFormSchema(validateSurveyValues);
