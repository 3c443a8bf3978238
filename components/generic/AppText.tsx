import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';

import {fonts, typography, useTheme} from '../../stylesheets';
import type {ColorToken, Font, TextVariant} from '../../stylesheets';

// Headings are already large; at 200% one long word would not fit a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  headline: 1.5,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  font?: Font;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  font,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        font && {fontFamily: fonts[font]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Yoga has no automatic minimum width. Stating 0 makes a browser break long words alike.
  text: {flexShrink: 1, minWidth: 0},
  centered: {textAlign: 'center'},
});
