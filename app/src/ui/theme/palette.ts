import { mixColours, mixUntilReadable } from './colour';

export const lightPalette = {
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
  seed: '#7A5230',
  petal: '#E2704A',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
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
  seed: '#C9A77C',
  petal: '#F2A585',
};

const SOFT_TONE_NEUTRAL_WEIGHT = 0.76;

/**
 * Derives a palette from any `#rrggbb` colour. `primaryContainer` is its soft tone, on which every
 * text colour is readable. `primary` is its strong tone, which is readable on every background.
 */
export function createChildPalette(colour: string, isDark: boolean): Palette {
  const palette = isDark ? darkPalette : lightPalette;
  // The palette's own surfaces are green, and would shift the hue.
  const neutral = isDark ? '#171717' : '#FCFCFC';
  const softTone = mixUntilReadable(
    mixColours(colour, neutral, SOFT_TONE_NEUTRAL_WEIGHT),
    neutral,
    [palette.onSurfaceVariant, palette.moneyIn, palette.moneyOut, palette.interest, palette.error],
  );
  const strongTone = mixUntilReadable(colour, isDark ? '#FFFFFF' : '#000000', [
    softTone,
    palette.background,
    palette.surface,
    palette.surfaceVariant,
    palette.moneyInContainer,
    palette.interestContainer,
    palette.errorContainer,
    palette.onPrimary,
  ]);
  return { ...palette, primary: strongTone, primaryContainer: softTone, petal: colour };
}
