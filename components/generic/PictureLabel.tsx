import type {ReactElement} from 'react';
import {View} from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  createThemedStyles,
  radii,
  spacing,
} from '../../stylesheets';
import {AppText} from './AppText';

interface PictureLabelProps {
  label: string;
  isHighlighted?: boolean;
}

/** A pill in the corner of a picture. */
export function PictureLabel({
  label,
  isHighlighted = false,
}: PictureLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isHighlighted && styles.highlighted]}>
      <AppText
        variant="caption"
        font="bold"
        color={isHighlighted ? 'onNavigation' : 'primaryDark'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    alignSelf: 'flex-start',
    backgroundColor: colors.onNavigation,
    borderRadius: radii.round,
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  highlighted: {backgroundColor: colors.navigationBackground},
}));
