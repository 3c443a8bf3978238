import {useCallback} from 'react';
import type {RefCallback} from 'react';
import {useController} from 'react-hook-form';
import type {FieldPathValue, RefCallBack} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';

import {useFormController} from './form-context';
import type {FieldName, FormValues} from './form-context';

const CODES_WITH_OWN_MESSAGE = [
  'ambiguous_number',
  'exceeds_count',
  'in_future',
  'too_old',
  'too_long',
  'too_many',
] as const;

export interface FieldOptions {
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
  /** Validated again whenever this field is. */
  dependentField?: FieldName;
}

export interface FormField<Value> {
  value: Value;
  error: string | undefined;
  /** An edit by the user. */
  changeValue(value: Value): void;
  /** A value that the app supplies, which leaves an untouched form untouched. */
  fillValue(value: Value): void;
  /** For the view that the form scrolls to. */
  containerProps: {
    ref: RefCallback<View>;
    collapsable: false;
    onLayout(): void;
  };
  /** For a text input, to keep it clear of the keyboard. */
  focusProps: {onFocus(): void; onBlur(): void};
  /** Receives the object whose `focus` method react-hook-form's `setFocus` calls. */
  focusRef: RefCallBack;
}

/** Subscribes to one field, so that a change re-renders only the calling component. */
export function useFormField<Name extends FieldName>(
  name: Name,
  {valueType, min = 0, max = 0, dependentField}: FieldOptions,
): FormField<FieldPathValue<FormValues, Name>> {
  const {t} = useTranslation();
  const {methods, scroller, markEdited, updateRecoveryCopy} =
    useFormController();
  const {
    field: {value, onChange, ref: focusRef},
    fieldState: {error},
  } = useController({
    control: methods.control,
    name,
    rules: {deps: dependentField},
  });

  const fillValue = useCallback(
    (newValue: FieldPathValue<FormValues, Name>) => {
      if (methods.getFieldState(name).error?.type === 'server') {
        methods.clearErrors(name);
      }
      onChange(newValue);
      updateRecoveryCopy();
    },
    [methods, name, onChange, updateRecoveryCopy],
  );
  const changeValue = useCallback<typeof fillValue>(
    newValue => {
      markEdited();
      fillValue(newValue);
    },
    [fillValue, markEdited],
  );

  const messageKey =
    CODES_WITH_OWN_MESSAGE.find(code => code === error?.message) ?? valueType;
  return {
    value,
    changeValue,
    fillValue,
    focusRef,
    error: error && t(`recordForm.errors.${messageKey}`, {min, max}),
    containerProps: {
      ref: view => scroller.registerField(name, view),
      collapsable: false,
      onLayout: scroller.revealFocusedField,
    },
    focusProps: {
      onFocus: () => scroller.setFocusedField(name),
      onBlur: () => scroller.setFocusedField(null),
    },
  };
}
