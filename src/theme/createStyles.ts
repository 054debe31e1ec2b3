import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { useTheme } from './ThemeProvider';

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds the styles once for each theme, and returns a hook that selects the current theme's. */
export function createStyles<T extends Styles>(buildStyles: (colors: Colors) => T): () => T {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
