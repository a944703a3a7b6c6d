import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useAppTheme } from './theme/theme';
import { layout, spacing, textStyles } from './theme/tokens';
import { useScaledTextStyle } from './useScaledTextStyle';

export interface TextBoxProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  /** Uses the large amount style, for a form's main figure. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hint,
  error,
  prefix,
  suffix,
  trailing,
  large = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const { colors, dark } = useAppTheme();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColour = isFocused ? colors.primary : colors.outline;
  const borderColor = error === undefined ? validBorderColour : colors.error;
  const backgroundColor = inputProps.editable === false ? colors.surfaceVariant : colors.surface;
  const inputStyle = useScaledTextStyle(
    [styles.input, large && styles.largeInput, { color: colors.onSurface }],
    inputProps,
  );

  return (
    <FieldFrame label={label} hint={hint} error={error} messageId={messageId}>
      <View style={[styles.box, isFocused && styles.focusedBox, { borderColor, backgroundColor }]}>
        {prefix !== undefined && (
          <AppText variant={large ? 'largeAmount' : 'body'} tone="muted" style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={(error ?? hint) === undefined ? undefined : messageId}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputStyle}
        />
        {suffix !== undefined && (
          <AppText tone="muted" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: layout.cornerRadius,
    borderWidth: 1,
    padding: 1,
  },
  focusedBox: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    fontSize: textStyles.body.fontSize,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeInput: {
    minHeight: 60,
    fontSize: textStyles.largeAmount.fontSize,
    fontWeight: textStyles.largeAmount.fontWeight,
  },
  prefix: { paddingStart: spacing.md, marginEnd: -spacing.xs },
  suffix: { paddingEnd: spacing.md },
});
