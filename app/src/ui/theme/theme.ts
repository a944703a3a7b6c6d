import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { mixColours, mixUntilReadable } from './colour';

const lightPalette = {
  background: '#EEF3E6',
  surface: '#FBFDF7',
  surfaceVariant: '#E1E9D6',
  onSurface: '#1A2A1C',
  onSurfaceVariant: '#4D5F4C',
  outline: '#73846F',
  outlineVariant: '#CFDAC3',
  primary: '#2F5D34',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D5E6C6',
  moneyIn: '#1E6B35',
  moneyInContainer: '#D8EBCF',
  moneyOut: '#9A3F1C',
  interest: '#7A5A00',
  interestContainer: '#F8EBBE',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE3DE',
  inversePrimary: '#A5D68F',
  // Fills for drawings and charts, without the contrast that text needs.
  sun: '#EDB826',
  foliage: '#4C8A4A',
  soil: '#B99873',
};

const darkPalette: typeof lightPalette = {
  background: '#111A13',
  surface: '#1B271E',
  surfaceVariant: '#263529',
  onSurface: '#E6EFE0',
  onSurfaceVariant: '#A9BBA5',
  outline: '#73876F',
  outlineVariant: '#324434',
  primary: '#A5D68F',
  onPrimary: '#11260F',
  primaryContainer: '#2A4229',
  moneyIn: '#8EDB9B',
  moneyInContainer: '#203B26',
  moneyOut: '#F2A585',
  interest: '#F0CB5E',
  interestContainer: '#3A3213',
  error: '#FFB4AB',
  onError: '#561410',
  errorContainer: '#44201C',
  inversePrimary: '#2F5D34',
  sun: '#F0CB5E',
  foliage: '#7DB86F',
  soil: '#6E573F',
};

function createTheme(base: MD3Theme, palette: typeof lightPalette) {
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

const SOFT_TONE_SURFACE_WEIGHT = 0.76;

/**
 * Derives a theme from any `#rrggbb` colour. `primaryContainer` is its soft tone, on which every
 * text colour is readable. `primary` is its strong tone, which is readable on every background.
 */
export function createChildTheme(colour: string, isDark: boolean): AppTheme {
  const palette = isDark ? darkPalette : lightPalette;
  const softTone = mixUntilReadable(
    mixColours(colour, palette.surface, SOFT_TONE_SURFACE_WEIGHT),
    palette.surface,
    [palette.onSurfaceVariant, palette.moneyIn, palette.moneyOut, palette.interest, palette.error],
  );
  const strongTone = mixUntilReadable(colour, isDark ? '#FFFFFF' : '#000000', [
    softTone,
    palette.background,
    palette.surface,
    palette.onPrimary,
  ]);
  return createTheme(isDark ? MD3DarkTheme : MD3LightTheme, {
    ...palette,
    primary: strongTone,
    primaryContainer: softTone,
  });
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
