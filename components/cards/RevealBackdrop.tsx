import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '../../stylesheets';

// Each entry is [x, y, radius], from the centre of a canvas 500 units wide.
const BUBBLES = [
  [153, -190, 7],
  [-182, -160, 3],
  [180, -68, 6],
  [-177, -26, 3],
  [165, -10, 8],
  [-158, 20, 3],
  [-148, 66, 6],
  [-165, 124, 4],
  [163, 138, 3],
  [172, 188, 5],
];
const SPARKS = [
  [-157, -197, 4],
  [182, -133, 4],
  [-161, -68, 4],
  [157, 40, 3],
  [174, 95, 4],
  [-161, 200, 3],
];

/** A halo and bubbles, centred on the parent and extending beyond it. */
export function RevealBackdrop({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={{height: size, width: size}}>
        <Svg width={size} height={size} viewBox="-250 -250 500 500">
          <Circle r={250} fill={colors.onNavigation} fillOpacity={0.05} />
          <Circle r={195} fill={colors.onNavigation} fillOpacity={0.05} />
          {BUBBLES.map(([x, y, radius]) => (
            <Circle
              key={y}
              cx={x}
              cy={y}
              r={radius}
              fill="none"
              stroke={colors.onNavigation}
              strokeOpacity={0.4}
              strokeWidth={1.5}
            />
          ))}
          {SPARKS.map(([x, y, radius]) => (
            <Circle key={y} cx={x} cy={y} r={radius} fill={colors.accent} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
