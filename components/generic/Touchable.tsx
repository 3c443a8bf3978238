import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';

import {MIN_TARGET_SIZE} from '../../stylesheets';
import {useReducedMotion} from './use-reduced-motion';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a minimum target and press feedback. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE},
  pressed: {opacity: 0.8},
  scaled: {transform: [{scale: 0.97}]},
  disabled: {opacity: 0.55},
});
