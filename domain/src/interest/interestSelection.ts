import type { Bank } from '../bank/bank';
import { listLedgers } from '../bank/queries';
import type { Month } from '../calendar/month';
import { isMonthClosed } from '../ledger/ledger';
import type { InterestBacklog } from './backlog';
import type { AccountsCommand } from './interestCommand';

/** What a parent chooses to post: `month` alone, or every month through it. */
export interface InterestSelection {
  type: 'RUN' | 'CATCH_UP';
  month: Month;
}

/** True when running a single month would not clear `backlog`. */
export function needsCatchUp({ waitingMonths, outOfDateMonths }: InterestBacklog): boolean {
  return waitingMonths.length > 1 || outOfDateMonths.length > 0;
}

/** A single month skips the accounts in which it is closed, so `accountIds` can be empty. */
export function createSelectionCommand(
  bank: Bank,
  selection: InterestSelection,
): AccountsCommand & InterestSelection {
  const accountIds = listLedgers(bank)
    .filter((ledger) => selection.type === 'CATCH_UP' || !isMonthClosed(ledger, selection.month))
    .map((ledger) => ledger.account.id);
  return { ...selection, accountIds };
}
