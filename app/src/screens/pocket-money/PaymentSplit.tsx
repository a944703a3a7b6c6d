import { ACCOUNT_NAMES, ACCOUNT_TYPES } from '@bank/domain/ledger/account';
import { toMills } from '@bank/domain/money/mills';
import { splitPayment } from '@bank/domain/schedules/paydays';
import type { Schedule } from '@bank/domain/schedules/schedule';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { LeafCard } from '../../ui/LeafCard';
import { spacing } from '../../ui/theme/tokens';

export function PaymentSplit(payment: Pick<Schedule, 'amountMinor' | 'scale' | 'savingsPercent'>) {
  const shares = splitPayment(payment);
  return (
    <View style={styles.row}>
      {ACCOUNT_TYPES.map((type) => (
        <LeafCard key={type} accessibilityLabel={`To ${ACCOUNT_NAMES[type]}`} style={styles.share}>
          <AppText variant="secondary">To {ACCOUNT_NAMES[type]}</AppText>
          <AmountText mills={toMills(shares[type], payment.scale)} />
        </LeafCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  share: { flexGrow: 1, minWidth: '45%', gap: 0, paddingVertical: spacing.md },
});
