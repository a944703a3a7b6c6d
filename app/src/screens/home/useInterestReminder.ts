import { EMPTY_BANK } from '@bank/domain/bank/bank';
import { formatMonth } from '@bank/domain/calendar/formatDate';
import { getLastCompletedMonth, type Month } from '@bank/domain/calendar/month';
import { getAutoInterestMonth, getInterestBacklog } from '@bank/domain/interest/backlog';
import { useDeferredValue, useMemo } from 'react';
import { useBank, useFamily, useToday } from '../../state/bankHooks';

function describeMonths(months: Month[], state: string): string | null {
  const [firstMonth] = months;
  if (firstMonth === undefined) return null;
  const period = months.length === 1 ? formatMonth(firstMonth) : `${months.length} months`;
  return `Interest for ${period} is ${state}`;
}

/** Describes the months that are waiting or out of date, or returns null when there are none. */
export function useInterestReminder(): string | null {
  const today = useToday();
  const { autoInterest } = useFamily();
  const lastMonth = getLastCompletedMonth(today);
  // The backlog reads every month of every account, so it is computed after the balances paint.
  const bank = useDeferredValue(useBank(), EMPTY_BANK);
  const backlog = useMemo(() => getInterestBacklog(bank, lastMonth), [bank, lastMonth]);

  const lastDueMonth = autoInterest ? getAutoInterestMonth(today) : lastMonth;
  const dueMonths = backlog.waitingMonths.filter((month) => month <= lastDueMonth);
  const lines = [
    describeMonths(dueMonths, 'waiting'),
    describeMonths(backlog.outOfDateMonths, 'out of date'),
  ].filter((line) => line !== null);
  return lines.length === 0 ? null : lines.join('\n');
}
