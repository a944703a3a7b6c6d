import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';
import { useRadioGroup } from './useRadioGroup';

/** A radio group when `value` is set. Without `value`, each chip is a button, as for suggestions. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>) {
  const { colors } = useAppTheme();
  const isRadioGroup = value !== undefined;
  const values = options.map((option) => option.value);
  const getRadioProps = useRadioGroup(values, value, onChange);
  return (
    <View role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
        const buttonProps = { role: 'button', onPress: () => onChange(option.value) } as const;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            {...(isRadioGroup ? getRadioProps(option.value) : buttonProps)}
            disabled={disabled}
            style={[styles.chip, { backgroundColor }]}
          >
            <AppText style={{ color: isSelected ? colors.onPrimary : colors.onSurface }}>
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: layout.cornerRadius,
    outlineOffset: layout.focusRingOffset,
  },
});
