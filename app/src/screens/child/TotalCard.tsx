import { getChildTotalMills, getInterestEarnedMills } from '@bank/domain/ledger/balances';
import { mdiWhiteBalanceSunny } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { useBank } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';

export function TotalCard({ childId }: { childId: string }) {
  const bank = useBank();
  const { colors } = useAppTheme();
  return (
    <LeafCard tinted style={styles.card}>
      <AppText variant="label">Total</AppText>
      <AmountText mills={getChildTotalMills(bank, childId)} size="hero" />
      <View style={styles.interest}>
        <Icon path={mdiWhiteBalanceSunny} size={20} color={colors.interest} />
        <View style={styles.interestText}>
          <AppText style={styles.interestLabel}>Interest earned to date</AppText>
          <AmountText mills={getInterestEarnedMills(bank, childId)} tone="interest" />
        </View>
      </View>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  interest: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  interestText: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  interestLabel: { flexShrink: 1 },
});
