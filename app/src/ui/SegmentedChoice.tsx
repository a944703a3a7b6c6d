import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { Icon } from './Icon';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';
import { useRadioGroup } from './useRadioGroup';

export function SegmentedChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>) {
  const { colors } = useAppTheme();
  const values = options.map((option) => option.value);
  const getRadioProps = useRadioGroup(values, value, onChange);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onPrimary : colors.onSurface;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            {...getRadioProps(option.value)}
            disabled={disabled}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <>
              {option.icon !== undefined && <Icon path={option.icon} size={20} color={color} />}
              <AppText variant="label" style={[styles.label, { color }]}>
                {option.label}
              </AppText>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: layout.cornerRadius },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: layout.cornerRadius,
    outlineOffset: layout.focusRingOffset,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
