import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../stylesheets';
import type {ColorToken} from '../../stylesheets';

/** A Lucide icon or an imported SVG file. */
export type IconSource = ComponentType<{
  width?: number;
  height?: number;
  color?: string;
}>;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorToken;
}

export function Icon({
  source: Source,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Source width={size} height={size} color={colors[color]} />
    </View>
  );
}
