import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {parseDecimal} from '../../../models/number-input';
import {
  createSliderSteps,
  findNearestStepIndex,
} from '../../../models/slider-steps';
import type {DisplayUnit} from '../../../models/units';
import {MIN_TARGET_SIZE, useTheme} from '../../../stylesheets';
import {Field} from '../../generic/Field';
import {useFormField} from '../use-form-field';
import {NumberInput} from './NumberInput';
import {NumberRow} from './NumberRow';

interface MeasurementFieldProps {
  name: `details.${string}`;
  label: string;
  unit: DisplayUnit;
  /** In `unit`. */
  min: number;
  max: number;
  hasSlider: boolean;
}

interface MeasurementSliderProps extends Pick<
  MeasurementFieldProps,
  'label' | 'max' | 'unit'
> {
  text: string;
  onChangeText: (text: string) => void;
}

/** Position 0 is "not answered"; position n is the step at index n - 1. */
function MeasurementSlider({
  label,
  max,
  unit,
  text,
  onChangeText,
}: MeasurementSliderProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const steps = createSliderSteps(max);
  const {value} = parseDecimal(text);
  const position = value === null ? 0 : findNearestStepIndex(steps, value) + 1;

  function moveSlider(newPosition: number): void {
    // Touching the thumb without moving it must not round a typed value.
    if (newPosition !== position) {
      onChangeText(String(steps[newPosition - 1] ?? ''));
    }
  }

  return (
    <Slider
      accessibilityLabel={t('recordForm.slider', {label})}
      accessibilityValue={{
        text: value === null ? t('recordForm.unanswered') : `${text} ${unit}`,
      }}
      maximumValue={steps.length}
      step={1}
      tapToSeek
      value={position}
      onValueChange={moveSlider}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={value === null ? colors.outline : colors.primary}
      thumbSize={28}
      style={styles.slider}
    />
  );
}

export function MeasurementField({
  name,
  label,
  unit,
  min,
  max,
  hasSlider,
}: MeasurementFieldProps): ReactElement {
  const field = useFormField(name, {valueType: 'decimal', min, max});
  const text = String(field.value ?? '');
  return (
    <View {...field.containerProps}>
      <Field label={label} error={field.error}>
        <NumberRow
          selector={
            hasSlider && (
              <MeasurementSlider
                label={label}
                max={max}
                unit={unit}
                text={text}
                onChangeText={field.changeValue}
              />
            )
          }>
          <NumberInput
            label={label}
            field={field}
            text={text}
            inputMode="decimal"
            unit={unit}
          />
        </NumberRow>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TARGET_SIZE},
});
