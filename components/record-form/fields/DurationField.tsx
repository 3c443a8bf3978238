import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LIMITS} from '../../../models/catalog';
import {Field} from '../../generic/Field';
import {SegmentedControl} from '../../generic/SegmentedControl';
import {useFormField} from '../use-form-field';
import {NumberInput} from './NumberInput';
import {NumberRow} from './NumberRow';

const COMMON_DURATION_OPTIONS = ['15', '30', '45', '60'].map(minutes => ({
  value: minutes,
  label: minutes,
}));

export function DurationField(): ReactElement {
  const {t} = useTranslation();
  const field = useFormField('durationMinutes', {
    valueType: 'integer',
    min: 1,
    max: LIMITS.maxSurveyDurationMinutes,
  });
  const label = t('recordForm.survey.duration');
  return (
    <View {...field.containerProps}>
      <Field label={label} error={field.error}>
        <NumberRow
          selector={
            <SegmentedControl
              label={label}
              options={COMMON_DURATION_OPTIONS}
              value={field.value}
              onChange={field.changeValue}
            />
          }>
          <NumberInput
            label={label}
            field={field}
            text={field.value}
            inputMode="numeric"
            unit={t('recordForm.survey.minuteUnit')}
          />
        </NumberRow>
      </Field>
    </View>
  );
}
