import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {MIN_TARGET_SIZE, fonts, spacing} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {useInputStyles} from '../../generic/use-input-styles';
import type {FormField} from '../use-form-field';

interface NumberInputProps {
  label: string;
  field: Pick<FormField<string>, 'changeValue' | 'error' | 'focusProps'>;
  text: string;
  inputMode: 'numeric' | 'decimal';
  unit?: string;
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
}

/** A framed numeric input with room for a unit or stepper buttons. */
export function NumberInput({
  label,
  field,
  text,
  inputMode,
  unit,
  leadingButton,
  trailingButton,
}: NumberInputProps): ReactElement {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && inputStyles.focused,
        Boolean(field.error) && inputStyles.invalid,
      ]}>
      <View style={styles.content}>
        {leadingButton}
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          inputMode={inputMode}
          enterKeyHint="done"
          // The button above the iOS number pad is in English by default.
          inputAccessoryViewButtonLabel={t('common.done')}
          selectTextOnFocus
          value={text}
          onChangeText={field.changeValue}
          onFocus={() => {
            setIsFocused(true);
            field.focusProps.onFocus();
          }}
          onBlur={() => {
            setIsFocused(false);
            field.focusProps.onBlur();
          }}
          style={[inputStyles.text, styles.input]}
        />
        {unit ? (
          <AppText aria-hidden color="muted" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
        {trailingButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The controls overlap the border, so that the frame is as high as other inputs.
  content: {alignItems: 'center', flexDirection: 'row', marginVertical: -1},
  input: {
    flex: 1,
    fontFamily: fonts.bold,
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
  unit: {flexShrink: 0, paddingRight: spacing.md},
});
