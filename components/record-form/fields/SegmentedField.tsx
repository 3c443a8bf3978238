import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Field} from '../../generic/Field';
import type {Option} from '../../generic/option';
import {SegmentedControl} from '../../generic/SegmentedControl';
import {useFormField} from '../use-form-field';

interface SegmentedFieldProps {
  name: 'speciesConfidence' | `details.${string}`;
  label: string;
  caption?: string;
  options: Option<string | boolean>[];
}

export function SegmentedField({
  name,
  label,
  caption,
  options,
}: SegmentedFieldProps): ReactElement {
  const field = useFormField(name, {valueType: 'choice'});
  return (
    <View {...field.containerProps}>
      <Field label={label} caption={caption} error={field.error}>
        <SegmentedControl
          label={label}
          options={options}
          value={field.value}
          onChange={field.changeValue}
          onClear={() => field.changeValue(null)}
        />
      </Field>
    </View>
  );
}
