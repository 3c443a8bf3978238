import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {parseInteger} from '../../../models/number-input';
import {Field} from '../../generic/Field';
import {IconButton} from '../../generic/IconButton';
import type {FieldName} from '../form-context';
import {useFormField} from '../use-form-field';
import {NumberInput} from './NumberInput';

export interface CountFieldProps {
  name: 'count' | 'searcherCount' | `details.${string}`;
  label: string;
  min: number;
  max: number;
  /** Stepping below `min` clears the field. */
  isOptional?: boolean;
  dependentField?: FieldName;
  isErrorTextHidden?: boolean;
}

export function CountField({
  name,
  label,
  min,
  max,
  isOptional = false,
  dependentField,
  isErrorTextHidden,
}: CountFieldProps): ReactElement {
  const {t} = useTranslation();
  const field = useFormField(name, {
    valueType: 'count',
    min,
    max,
    dependentField,
  });
  const text = String(field.value ?? '');
  const count = parseInteger(text).value ?? 0;

  function changeCount(newCount: number): void {
    field.changeValue(
      isOptional && newCount < min
        ? ''
        : String(Math.min(Math.max(newCount, min), max)),
    );
  }

  return (
    <View {...field.containerProps}>
      <Field
        label={label}
        error={field.error}
        isErrorTextHidden={isErrorTextHidden}>
        <NumberInput
          label={label}
          field={field}
          text={text}
          inputMode="numeric"
          leadingButton={
            <IconButton
              icon={Minus}
              label={t('recordForm.decrease', {label})}
              isDisabled={isOptional ? text === '' : count <= min}
              onPress={() => changeCount(count - 1)}
            />
          }
          trailingButton={
            <IconButton
              icon={Plus}
              label={t('recordForm.increase', {label})}
              isDisabled={count >= max}
              onPress={() => changeCount(count + 1)}
            />
          }
        />
      </Field>
    </View>
  );
}
