import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { DARK_COLORS, LIGHT_COLORS, type Palette } from '@/constants/colors';

// One listener for the app: on the web, useColorScheme adds one on each render of each component.
const useIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark', true));

export function useColors(): Palette {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}

export function useLayout() {
  const { width } = useWindowDimensions();
  return { isPhone: width < 700, isWide: width >= 1000, fitsMenuLabels: width >= 1200 };
}
