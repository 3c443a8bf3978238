import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';

import {
  OVERLAY_SHADOW,
  createThemedStyles,
  radii,
  spacing,
} from '../../stylesheets';

export function MapOverlay({style, ...viewProps}: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().overlay, style]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {
    backgroundColor: colors.background,
    borderRadius: radii.input,
    boxShadow: OVERLAY_SHADOW,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
}));
