import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppText } from './AppText';
import { mixColours } from './theme/colour';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const SwitchRow = memo(function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  const { colors } = useAppTheme();
  const trackColours = {
    false: colors.outline,
    true: mixColours(colors.primary, colors.background, 0.4),
  };
  return (
    <View style={styles.row}>
      {/* The text extends the switch's touch target, without being a second accessible control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <AppText>{label}</AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </Pressable>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={label}
        trackColor={trackColours}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={styles.switch}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, minHeight: layout.touchTarget, justifyContent: 'center' },
  // The default on iOS is `flex-start`.
  switch: { alignSelf: 'center' },
});
