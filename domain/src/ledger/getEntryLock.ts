import type { Bank } from '../bank/bank';
import { listChildLedgers } from '../bank/queries';
import type { Day } from '../calendar/day';
import { getMonth, type Month } from '../calendar/month';
import { isMonthClosed, isMonthImported, type Ledger } from './ledger';

export interface EntryLock {
  month: Month;
  /** False for an imported month. */
  isCorrectable: boolean;
}

/**
 * Returns the closed month that stops an entry from being saved, or null. `days` holds the entry's
 * date, and for an edit its stored date too. A transfer needs both of the child's accounts open.
 */
export function getEntryLock(
  bank: Bank,
  ledger: Ledger,
  { days, isTransfer }: { days: readonly Day[]; isTransfer: boolean },
): EntryLock | null {
  const ledgers = isTransfer ? listChildLedgers(bank, ledger.account.childId) : [ledger];
  const findMonth = (isLocked: typeof isMonthClosed) =>
    days.map(getMonth).find((month) => ledgers.some((affected) => isLocked(affected, month)));

  const importedMonth = findMonth(isMonthImported);
  if (importedMonth) return { month: importedMonth, isCorrectable: false };
  const closedMonth = findMonth(isMonthClosed);
  return closedMonth ? { month: closedMonth, isCorrectable: true } : null;
}
