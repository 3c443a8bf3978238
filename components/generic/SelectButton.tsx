import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../stylesheets';
import {Icon} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';
import {useInputStyles} from './use-input-styles';

interface SelectButtonProps {
  label: string;
  /** The current value as screen readers announce it. */
  valueText: string;
  onPress: () => void;
  isInvalid?: boolean;
  hasChevron?: boolean;
  children: ReactNode;
}

/** Looks like an input, and opens a sheet or picker. */
export function SelectButton({
  label,
  valueText,
  onPress,
  isInvalid = false,
  hasChevron = true,
  children,
}: SelectButtonProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={() => onPress()}
      style={[
        inputStyles.frame,
        styles.button,
        isInvalid && inputStyles.invalid,
      ]}>
      <Row style={styles.content}>{children}</Row>
      {hasChevron && <Icon source={ChevronDown} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  content: {flex: 1},
});
