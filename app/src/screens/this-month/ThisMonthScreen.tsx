import { countDaysBetween } from '@bank/domain/calendar/day';
import { formatMonthName } from '@bank/domain/calendar/formatDate';
import { getLastDay } from '@bank/domain/calendar/month';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useToday } from '../../state/bankHooks';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { Columns } from '../../ui/Columns';
import { useFormat } from '../../ui/FormatContext';
import { formatCount } from '../../ui/formatCount';
import { LeafCard } from '../../ui/LeafCard';
import { Screen } from '../../ui/Screen';
import { ChildScope } from '../child/ChildScope';
import { AccountForecast } from './AccountForecast';
import { StreakCard } from './StreakCard';
import { useMonthForecast } from './useMonthForecast';

export function ThisMonthScreen({ route }: ScreenProps<'ThisMonth'>) {
  return (
    <ChildScope childId={route.params.childId}>
      {(child) => <ThisMonth childId={child.id} />}
    </ChildScope>
  );
}

function ThisMonth({ childId }: { childId: string }) {
  const { formatMoney } = useFormat();
  const { savings, everyday, payoutMills, owedMills, streakMonthCount } = useMonthForecast(childId);
  const remainingDayCount = countDaysBetween(useToday(), getLastDay(savings.month));
  const monthEnd =
    remainingDayCount === 0 ? 'today' : `in ${formatCount(remainingDayCount, 'day')}`;

  return (
    <Screen title="This month">
      <Columns>
        <>
          <LeafCard tinted>
            <AppText variant="child">If nothing changes, interest day pays</AppText>
            <AmountText size="hero" mills={payoutMills} />
            <AppText tone="muted">
              It comes after {formatMonthName(savings.month)} ends, {monthEnd}.
            </AppText>
            {owedMills > 0 && (
              <AppText tone="muted">
                Another {formatMoney(owedMills)} from earlier months is on its way.
              </AppText>
            )}
          </LeafCard>
          <StreakCard monthCount={streakMonthCount} />
        </>
        <>
          <AccountForecast forecast={savings} />
          <AccountForecast forecast={everyday} />
        </>
      </Columns>
    </Screen>
  );
}
