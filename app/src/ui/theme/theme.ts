import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { createChildPalette, darkPalette, lightPalette, type Palette } from './palette';

function createTheme(base: MD3Theme, palette: Palette) {
  const { surface } = palette;
  return {
    ...base,
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.onSurface,
      onErrorContainer: palette.onSurface,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onSurface,
      inverseSurface: palette.onSurface,
      inverseOnSurface: palette.background,
      backdrop: 'rgba(8, 14, 9, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export type AppTheme = ReturnType<typeof createTheme>;

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function createChildTheme(colour: string, isDark: boolean): AppTheme {
  return createTheme(isDark ? MD3DarkTheme : MD3LightTheme, createChildPalette(colour, isDark));
}

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
