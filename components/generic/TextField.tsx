import {useState} from 'react';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import type {TextInputProps} from 'react-native';

import {useTheme} from '../../stylesheets';
import {Field} from './Field';
import type {FieldProps} from './Field';
import {useInputStyles} from './use-input-styles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  caption,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors} = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      caption={caption}
      hint={hint}
      error={error}
      style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.frame,
          inputStyles.text,
          inputProps.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {maxHeight: 140, minHeight: 88, textAlignVertical: 'top'},
});
