import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {createThemedStyles, radii, spacing} from '../../stylesheets';
import {AppText} from './AppText';
import type {Option} from './option';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the answer optional: called when the selected segment is pressed again. */
  onClear?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  onClear,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => (isSelected ? onClear?.() : onChange(option.value))}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'muted'}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    backgroundColor: colors.surface,
    columnGap: spacing.xs,
    borderRadius: radii.input,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
  },
  target: {flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.xs},
  segment: {
    backgroundColor: colors.background,
    borderRadius: radii.input - spacing.xs,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  selected: {backgroundColor: colors.primary},
}));
