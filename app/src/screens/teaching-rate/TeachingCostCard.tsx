import type { Child } from '@bank/domain/family/child';
import { listTeachingCosts } from '@bank/domain/simulator/teachingCost';
import { StyleSheet, View } from 'react-native';
import { useBank, useToday } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { formatMonthCount } from '../../ui/formatDuration';
import { LeafCard } from '../../ui/LeafCard';
import { spacing } from '../../ui/theme/tokens';

const TITLE = 'What it will cost you';

export function TeachingCostCard({ proposedChild }: { proposedChild: Child | null }) {
  return (
    <LeafCard tinted accessibilityLabel={TITLE}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {TITLE}
      </AppText>
      {proposedChild === null ? (
        <AppText tone="muted">Enter a rate to see the cost over one and three years.</AppText>
      ) : (
        <Costs child={proposedChild} />
      )}
    </LeafCard>
  );
}

function Costs({ child }: { child: Child }) {
  const { formatMoney } = useFormat();
  const costs = listTeachingCosts(useBank(), child, useToday());
  return (
    <>
      <View style={styles.costs}>
        {costs.map(({ monthCount, totalMills, familyRateMills }) => (
          <View key={monthCount} accessible style={styles.cost}>
            <AppText>Over {formatMonthCount(monthCount)}</AppText>
            <AmountText size="large" mills={totalMills} />
            <AppText variant="secondary">instead of {formatMoney(familyRateMills)}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="secondary">
        Interest and bonus, if pocket money stays the same and {child.name} takes nothing out.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  costs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cost: { flexGrow: 1, maxWidth: '100%' },
});
