import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {AppText} from './AppText';
import {Column} from './Column';
import {Icon} from './Icon';
import type {Option} from './option';
import {SelectionMark} from './SelectionMark';
import {Touchable} from './Touchable';
import {useInputStyles} from './use-input-styles';

export interface RadioListProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              inputStyles.frame,
              styles.option,
              isSelected && inputStyles.focused,
            ]}>
            {option.icon && <Icon {...option.icon} />}
            <Column isFlexible>
              <AppText variant="value">{option.label}</AppText>
              {option.description ? (
                <AppText variant="small" color="muted">
                  {option.description}
                </AppText>
              ) : null}
            </Column>
            <SelectionMark isSelected={isSelected} />
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
});
