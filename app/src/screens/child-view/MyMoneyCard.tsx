import { getChildTotalMills, getInterestEarnedMills } from '@bank/domain/ledger/balances';
import { StyleSheet, View } from 'react-native';
import { useBank } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { LeafCard } from '../../ui/LeafCard';
import { Plant } from '../../ui/Plant';

export function MyMoneyCard({ childId }: { childId: string }) {
  const bank = useBank();
  const { formatMoney } = useFormat();
  const earnedMills = getInterestEarnedMills(bank, childId);
  return (
    <LeafCard tinted>
      <View style={styles.total}>
        <View>
          <AppText variant="child">All my money</AppText>
          <AmountText size="hero" mills={getChildTotalMills(bank, childId)} />
        </View>
        <Plant progress={earnedMills > 0 ? 1 : 0} size={76} />
      </View>
      <AppText variant="child">
        {earnedMills > 0
          ? `It has earned ${formatMoney(earnedMills)} all by itself.`
          : 'Money that you leave here grows.'}
      </AppText>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
