import {
  MIN_TARGET_SIZE,
  createThemedStyles,
  fonts,
  radii,
  spacing,
  typography,
} from '../../stylesheets';

/** The frame and text styles that all input controls share. */
export const useInputStyles = createThemedStyles(({colors}) => ({
  frame: {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    borderRadius: radii.input,
    borderWidth: 1,
    minHeight: MIN_TARGET_SIZE,
  },
  // An outline thickens the border without moving the layout.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.danger,
    outlineColor: colors.danger,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  // A line height misaligns single-line input text on iOS.
  text: {
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    padding: spacing.md,
  },
}));
