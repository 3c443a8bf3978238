import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';

import {createThemedStyles, radii, spacing} from '../../stylesheets';

export function Panel({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    backgroundColor: colors.surface,
    borderRadius: radii.panel,
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
