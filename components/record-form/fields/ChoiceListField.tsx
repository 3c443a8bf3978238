import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Option} from '../../generic/option';
import {PickerField} from '../../generic/PickerField';
import {useFormField} from '../use-form-field';

interface ChoiceListFieldProps {
  name: `details.${string}`;
  label: string;
  caption?: string;
  options: Option<string>[];
}

export function ChoiceListField({
  name,
  ...pickerProps
}: ChoiceListFieldProps): ReactElement {
  const {t} = useTranslation();
  const field = useFormField(name, {valueType: 'choice'});
  return (
    <View {...field.containerProps}>
      <PickerField
        {...pickerProps}
        placeholder={t('recordForm.unanswered')}
        error={field.error}
        value={typeof field.value === 'string' ? field.value : null}
        onChange={field.changeValue}
      />
    </View>
  );
}
