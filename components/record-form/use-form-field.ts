import {useCallback} from 'react';
import type {RefCallback} from 'react';
import {useController} from 'react-hook-form';
import type {FieldPathValue, RefCallBack} from 'react-hook-form';
import type {View} from 'react-native';

import {useFormController} from './form-context';
import type {FieldName, FormValues} from './form-context';
import {useErrorText} from './use-error-text';
import type {ErrorOptions} from './use-error-text';

export interface FieldOptions extends ErrorOptions {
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
  {dependentField, ...errorOptions}: FieldOptions,
): FormField<FieldPathValue<FormValues, Name>> {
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

  return {
    value,
    changeValue,
    fillValue,
    focusRef,
    error: useErrorText(error, errorOptions),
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
