import type { AccountType } from '@bank/domain/ledger/account';
import { type CoinJar, getCoinJars } from '@bank/domain/simulator/coinJars';
import { mdiBasketOutline, mdiSprout } from '@mdi/js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBank } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { formatCount } from '../../ui/formatCount';
import { Icon } from '../../ui/Icon';
import { LeafCard } from '../../ui/LeafCard';
import { useAppTheme } from '../../ui/theme/theme';
import { spacing } from '../../ui/theme/tokens';
import { useFontScale } from '../../ui/useFontScale';
import { CoinJarPicture, CoinPicture } from './CoinJarPicture';

const JAR_LABELS = {
  EVERYDAY: { icon: mdiBasketOutline, name: 'Spend' },
  SAVINGS: { icon: mdiSprout, name: 'Save' },
};
const MIN_JAR_WIDTH = 110;
const LEGEND_COIN_SIZE = 28;

export function CoinJars({ childId }: { childId: string }) {
  const bank = useBank();
  const { formatMoney } = useFormat();
  const { coinMills, jars } = useMemo(() => getCoinJars(bank, childId), [bank, childId]);
  const hasInterestCoins = jars.EVERYDAY.interestCoinCount + jars.SAVINGS.interestCoinCount > 0;
  return (
    <LeafCard tinted>
      <View style={styles.row}>
        <LabelledJar type="EVERYDAY" jar={jars.EVERYDAY} />
        <LabelledJar type="SAVINGS" jar={jars.SAVINGS} />
      </View>
      <View style={[styles.row, styles.legend]}>
        <View
          accessible
          role="img"
          aria-label={`One coin is ${formatMoney(coinMills)}`}
          style={styles.label}
        >
          <CoinPicture isInterest={false} size={LEGEND_COIN_SIZE} />
          <AppText variant="child">= {formatMoney(coinMills)}</AppText>
        </View>
        {hasInterestCoins && (
          <View
            accessible
            role="img"
            aria-label="Star coins grew by themselves"
            style={styles.label}
          >
            <CoinPicture isInterest size={LEGEND_COIN_SIZE} />
            <AppText variant="child">It grew!</AppText>
          </View>
        )}
      </View>
    </LeafCard>
  );
}

function LabelledJar({ type, jar }: { type: AccountType; jar: CoinJar }) {
  const { colors } = useAppTheme();
  const { formatMoney } = useFormat();
  const fontScale = useFontScale();
  const { icon, name } = JAR_LABELS[type];
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} jar: ${formatMoney(jar.balanceMills)}, ${formatCount(jar.coinCount, 'coin')}`}
      style={[styles.jar, { flexBasis: MIN_JAR_WIDTH * fontScale }]}
    >
      <View style={styles.label}>
        <Icon path={icon} size={32} color={colors.primary} />
        <AppText variant="heading">{name}</AppText>
      </View>
      <CoinJarPicture jar={jar} />
      <AmountText size="large" mills={jar.balanceMills} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
  legend: { columnGap: spacing.xxl, paddingTop: spacing.sm },
  jar: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
