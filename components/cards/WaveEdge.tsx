import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../stylesheets';
import type {ColorToken} from '../../stylesheets';

/** A wave along the bottom edge of its parent. */
export function WaveEdge({color}: {color: ColorToken}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.edge}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 20"
        preserveAspectRatio="none">
        <Path d="M0 9C18-3 36 1 54 9S86 17 100 9V20H0z" fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides a hairline when the parent's height is fractional.
  edge: {bottom: -1, height: 20, left: 0, position: 'absolute', right: 0},
});
