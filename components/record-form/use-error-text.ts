import type {FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

const CODES_WITH_OWN_MESSAGE = [
  'ambiguous_number',
  'exceeds_count',
  'in_future',
  'too_old',
  'too_long',
  'too_many',
] as const;

export interface ErrorOptions {
  /** Selects the message for validation codes that have none of their own. */
  valueType:
    | 'count'
    | 'integer'
    | 'decimal'
    | 'choice'
    | 'text'
    | 'date'
    | 'location'
    | 'photo';
  /** The limits that error messages name. Validation itself is in `models/`. */
  min?: number;
  max?: number;
}

export function useErrorText(
  error: FieldError | undefined,
  {valueType, min = 0, max = 0}: ErrorOptions,
): string | undefined {
  const {t} = useTranslation();
  const messageKey =
    CODES_WITH_OWN_MESSAGE.find(code => code === error?.message) ?? valueType;
  return error && t(`recordForm.errors.${messageKey}`, {min, max});
}
