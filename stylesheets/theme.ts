import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';

import {darkColors, darkTints, lightColors, lightTints} from './colors';
import type {Colors, Tints} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Tints;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: lightTints,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: darkTints,
};

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is created once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
