import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, type Palette } from '@/constants/colors';
import { FONT } from '@/constants/scales';

/** Fills every slot, so that Paper's default purple shows nowhere. */
export function createPaperTheme(colors: Palette): MD3Theme {
  const { card } = colors;
  return {
    ...(colors === DARK_COLORS ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({ config: { fontFamily: FONT.regular, letterSpacing: 0 } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.text,
      secondary: colors.secondary,
      onSecondary: card,
      secondaryContainer: colors.tint,
      onSecondaryContainer: colors.text,
      tertiary: colors.coral,
      onTertiary: colors.onCoral,
      tertiaryContainer: colors.countFill,
      onTertiaryContainer: colors.count,
      error: colors.error,
      onError: card,
      errorContainer: colors.errorFill,
      onErrorContainer: colors.error,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.secondary,
      surfaceDisabled: colors.inset,
      onSurfaceDisabled: colors.border,
      inverseSurface: colors.panel,
      inverseOnSurface: colors.onPanel,
      inversePrimary: colors.coral,
      outline: colors.border,
      outlineVariant: colors.divider,
      shadow: colors.shadow,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
