import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAppTheme, type AppTheme } from './theme/theme';
import { layout, smallLeafShape, spacing } from './theme/tokens';

type ButtonVariant = 'primary' | 'tonal' | 'surface' | 'outlined' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `surface` replaces `tonal` on a tinted card. */
  variant?: ButtonVariant;
  icon?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Reduces the horizontal padding, for three buttons in one row. */
  compact?: boolean;
  /** Replaces `label` for screen readers. It should contain `label`, for voice control. */
  accessibilityLabel?: string;
}

const TRANSPARENT = 'transparent';
const RIPPLE_ALPHA_HEX = '33';

function getButtonColours({ colors }: AppTheme, variant: ButtonVariant, disabled: boolean) {
  if (disabled) {
    const fill = variant === 'text' ? TRANSPARENT : colors.surfaceVariant;
    return { fill, border: TRANSPARENT, content: colors.onSurfaceVariant };
  }
  const coloursByVariant = {
    primary: { fill: colors.primary, border: TRANSPARENT, content: colors.onPrimary },
    tonal: { fill: colors.primaryContainer, border: TRANSPARENT, content: colors.primary },
    surface: { fill: colors.surface, border: TRANSPARENT, content: colors.primary },
    outlined: { fill: TRANSPARENT, border: colors.primary, content: colors.primary },
    text: { fill: TRANSPARENT, border: TRANSPARENT, content: colors.primary },
    danger: { fill: TRANSPARENT, border: colors.error, content: colors.error },
  };
  return coloursByVariant[variant];
}

/** Paper's `Button` truncates its label to one line, which large text sizes overflow. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  loading = false,
  compact = false,
  accessibilityLabel,
}: ButtonProps) {
  const { fill, border, content } = getButtonColours(useAppTheme(), variant, disabled);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      rippleColor={content + RIPPLE_ALPHA_HEX}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <View style={[styles.content, compact && styles.compactContent]}>
        {loading && <ActivityIndicator aria-hidden color={content} />}
        {!loading && icon !== undefined && <Icon path={icon} size={20} color={content} />}
        <AppText variant="label" style={[styles.label, { color: content }]}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    ...smallLeafShape,
    minHeight: layout.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 1,
    outlineOffset: layout.focusRingOffset,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compactContent: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
