import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {
  MIN_TARGET_SIZE,
  createThemedStyles,
  fonts,
  spacing,
  typography,
  useTheme,
} from '../../stylesheets';
import {AppText} from './AppText';
import {Button} from './Button';
import {Field} from './Field';
import type {FieldProps} from './Field';
import type {Option} from './option';
import {SelectButton} from './SelectButton';
import {Sheet} from './Sheet';
import {useInputStyles} from './use-input-styles';

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  /** Receives null when the placeholder is chosen. */
  onChange: (value: Value | null) => void;
  /** Omit when the field always has a value. */
  placeholder?: string;
}

/** A choice among more than three options, through the system picker. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isInvalid = Boolean(fieldProps.error);

  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value ?? ''}
      onValueChange={selectedValue => onChange(selectedValue || null)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.item}
      style={[styles.picker, !value && styles.placeholder]}>
      {placeholder === undefined ? null : (
        <Picker.Item label={placeholder} value="" />
      )}
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <Field {...fieldProps}>
        <View
          style={[
            inputStyles.frame,
            styles.frame,
            isInvalid && inputStyles.invalid,
          ]}>
          {picker}
        </View>
      </Field>
    );
  }

  // The iOS picker is an inline wheel, which would capture the form's scrolling.
  const valueText =
    options.find(option => option.value === value)?.label ?? placeholder ?? '';
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <Field {...fieldProps}>
      <SelectButton
        label={fieldProps.label}
        valueText={valueText}
        isInvalid={isInvalid}
        onPress={() => setIsSheetVisible(true)}>
        <AppText variant="value" color={value ? 'text' : 'muted'}>
          {valueText}
        </AppText>
      </SelectButton>
      <Sheet
        title={fieldProps.label}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}>
        {picker}
      </Sheet>
    </Field>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {overflow: 'hidden', paddingHorizontal: spacing.sm},
  picker: {
    backgroundColor: colors.background,
    borderWidth: 0,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: typography.value.fontSize,
    minHeight: MIN_TARGET_SIZE,
  },
  placeholder: {color: colors.muted, fontFamily: fonts.regular},
  item: {color: colors.text, fontFamily: fonts.semiBold},
}));
