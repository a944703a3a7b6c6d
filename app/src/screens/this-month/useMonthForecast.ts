import { getChildLedger } from '@bank/domain/bank/queries';
import { countStreakMonths, forecastMonth } from '@bank/domain/simulator/thisMonth';
import { useMemo } from 'react';
import { useBank, useToday } from '../../state/bankHooks';

/** The forecast of both accounts for the current month. The streak is that of Savings. */
export function useMonthForecast(childId: string) {
  const bank = useBank();
  const today = useToday();
  return useMemo(() => {
    const savings = forecastMonth(bank, getChildLedger(bank, childId, 'SAVINGS'), today);
    const everyday = forecastMonth(bank, getChildLedger(bank, childId, 'EVERYDAY'), today);
    return {
      savings,
      everyday,
      payoutMills:
        savings.baseMills + savings.bonusMills + everyday.baseMills + everyday.bonusMills,
      owedMills: savings.owedInterestMills + everyday.owedInterestMills,
      streakMonthCount: countStreakMonths(savings.ledger, today),
    };
  }, [bank, childId, today]);
}
