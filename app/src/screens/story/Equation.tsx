import type { Mills } from '@bank/domain/money/mills';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { useAppTheme } from '../../ui/theme/theme';
import { layout, spacing } from '../../ui/theme/tokens';

export function Equation({ expression, resultMills }: { expression: string; resultMills: Mills }) {
  const { colors } = useAppTheme();
  return (
    <View accessible style={[styles.equation, { backgroundColor: colors.interestContainer }]}>
      <AppText variant="child">{expression} = </AppText>
      <AmountText size="large" tone="interest" mills={resultMills} />
    </View>
  );
}

const styles = StyleSheet.create({
  equation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: layout.cornerRadius,
  },
});
