import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Palette } from '@/constants/colors';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}

export function useLayout() {
  const { width } = useWindowDimensions();
  return { isPhone: width < 700, isWide: width >= 1000, fitsMenuLabels: width >= 1200 };
}
