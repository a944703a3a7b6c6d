import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const layout = {
  touchTarget: 48,
  cornerRadius: 10,
  /** Separates the focus ring from a control with a strong fill. */
  focusRingOffset: 2,
  wideBreakpoint: 720,
  formMaxWidth: 520,
  contentMaxWidth: 1080,
} as const;

/**
 * For the item that fills a row with `flexWrap`. It has no `flexShrink`, because on phones Yoga
 * ignores the `flexBasis` of a row's only item that grows and shrinks, and the row never wraps.
 */
export const wrappingItem = { flexGrow: 1, maxWidth: '100%' } satisfies ViewStyle;

function createLeafShape(largeRadius: number) {
  return {
    borderTopLeftRadius: largeRadius,
    borderTopRightRadius: 6,
    borderBottomRightRadius: largeRadius,
    borderBottomLeftRadius: 6,
  } satisfies ViewStyle;
}

export const leafShape = createLeafShape(28);
export const smallLeafShape = createLeafShape(18);

// The font file is already semibold. Any other `fontWeight` makes Android use the system font.
const displayFont = { fontFamily: 'Fraunces-SemiBold', fontWeight: 'normal' } as const;

export const textStyles = {
  title: { ...displayFont, fontSize: 26, lineHeight: 32 },
  heading: { ...displayFont, fontSize: 20, lineHeight: 26 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryLabel: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  child: { fontSize: 18, lineHeight: 26 },
  heroAmount: { fontSize: 44, lineHeight: 50, fontWeight: '700', fontVariant: ['tabular-nums'] },
  largeAmount: { fontSize: 28, lineHeight: 34, fontWeight: '600', fontVariant: ['tabular-nums'] },
  bodyAmount: { fontSize: 16, lineHeight: 22, fontWeight: '600', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
