import {useId} from 'react';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {GradientProps} from '../../../components/platform-components';

export function BrowserGradient({
  colors,
  locations,
  start = {x: 0.5, y: 0},
  end = {x: 0.5, y: 1},
  style,
  children,
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={style}>
      <svg className="fill-parent gradient" aria-hidden>
        <linearGradient
          id={gradientId}
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}>
          {colors.map((color, index) => (
            <stop
              key={index}
              offset={locations?.[index] ?? index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </linearGradient>
        <rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </svg>
      {children}
    </View>
  );
}
