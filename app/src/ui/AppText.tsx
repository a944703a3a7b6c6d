import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAppTheme } from './theme/theme';
import { textStyles } from './theme/tokens';
import { useScaledTextStyle } from './useScaledTextStyle';

const colourNamesByTone = {
  default: 'onSurface',
  muted: 'onSurfaceVariant',
  primary: 'primary',
  moneyIn: 'moneyIn',
  moneyOut: 'moneyOut',
  interest: 'interest',
  error: 'error',
} as const;

export type TextTone = keyof typeof colourNamesByTone;

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  /** Defaults to `muted` for the `secondary` variant. */
  tone?: TextTone;
}

// Headings start large and scale less, so that their words fit a narrow screen.
const MAX_HEADING_FONT_SCALE = 1.6;

export const AppText = memo(function AppText({
  variant = 'body',
  tone,
  style,
  ...ownProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  const defaultTone = variant === 'secondary' ? 'muted' : 'default';
  const color = colors[colourNamesByTone[tone ?? defaultTone]];
  const maxFontSizeMultiplier = variant === 'heading' ? MAX_HEADING_FONT_SCALE : undefined;
  const textProps = { maxFontSizeMultiplier, ...ownProps };
  const scaledStyle = useScaledTextStyle([textStyles[variant], { color }, style], textProps);
  return <Text {...textProps} style={scaledStyle} />;
});
