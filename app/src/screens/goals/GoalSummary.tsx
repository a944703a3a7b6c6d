import { countDaysBetween } from '@bank/domain/calendar/day';
import type { GoalProgress } from '@bank/domain/simulator/goalProgress';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { formatDayCount } from '../../ui/formatDuration';
import { Plant } from '../../ui/Plant';
import { ProgressBar } from '../../ui/ProgressBar';
import { spacing } from '../../ui/theme/tokens';

export function GoalSummary({ progress }: { progress: GoalProgress }) {
  const { formatMoney } = useFormat();
  const { goal, savedMills, priceMills } = progress;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading">
            {goal.emoji} {goal.name}
          </AppText>
          <AppText tone="muted">
            <AppText variant="bodyAmount">{formatMoney(savedMills)}</AppText> of{' '}
            {formatMoney(priceMills)}
          </AppText>
        </View>
        <Plant progress={savedMills / priceMills} size={64} />
      </View>
      <ProgressBar progress={savedMills / priceMills} />
      <GoalForecast progress={progress} />
    </>
  );
}

function describeInterestEffect(targetDay: string, dayWithoutInterest: string | null) {
  if (dayWithoutInterest === null) return 'Interest is what gets you there.';
  const dayCount = countDaysBetween(targetDay, dayWithoutInterest);
  return dayCount > 0 ? `Interest makes that ${formatDayCount(dayCount)} sooner.` : null;
}

function GoalForecast({ progress }: { progress: GoalProgress }) {
  const { formatDay, formatMoney } = useFormat();
  const { isReached, targetDay, targetDayWithoutInterest, priceMills, savedMills } = progress;
  if (isReached) return <AppText variant="child">You saved enough. Well done!</AppText>;
  if (targetDay === null) {
    return (
      <AppText variant="child">
        {formatMoney(priceMills - savedMills)} to go. Save a bit more each week to get there.
      </AppText>
    );
  }

  const interestEffect = describeInterestEffect(targetDay, targetDayWithoutInterest);
  return (
    <View>
      <AppText variant="child">You get there on {formatDay(targetDay)}.</AppText>
      <AppText tone={interestEffect === null ? 'muted' : 'interest'}>
        {interestEffect ?? 'Interest needs more time to make it sooner.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: spacing.xs },
});
