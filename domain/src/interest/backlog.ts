import type { Bank } from '../bank/bank';
import { addDays, type Day } from '../calendar/day';
import { getLastCompletedMonth, type Month } from '../calendar/month';
import type { Ledger } from '../ledger/ledger';
import { type MonthlySummary, summariseHistory } from '../ledger/summaries';

/** Offline devices get this long after a month's end to report before it closes automatically. */
const AUTO_INTEREST_DELAY_DAYS = 3;

export interface InterestBacklog {
  /** Months that are open in an account with a balance or a transaction in them, oldest first. */
  waitingMonths: Month[];
  outOfDateMonths: Month[];
}

function isWaiting(summary: MonthlySummary): boolean {
  return !summary.calculated && (summary.transactionCount > 0 || summary.closingMills > 0);
}

// Ledgers are immutable, so after a save only the changed account is summarised again.
const backlogsByLedger = new WeakMap<Ledger, InterestBacklog & { throughMonth: Month }>();

function getLedgerBacklog(ledger: Ledger, throughMonth: Month): InterestBacklog {
  const cached = backlogsByLedger.get(ledger);
  if (cached?.throughMonth === throughMonth) return cached;
  const summaries = summariseHistory(ledger, throughMonth);
  const backlog = {
    waitingMonths: summaries.filter(isWaiting).map(({ month }) => month),
    outOfDateMonths: summaries.filter(({ outOfDate }) => outOfDate).map(({ month }) => month),
  };
  backlogsByLedger.set(ledger, { ...backlog, throughMonth });
  return backlog;
}

function mergeMonths(monthLists: Month[][]): Month[] {
  return [...new Set(monthLists.flat())].sort();
}

/** Returns the family's months, up to `throughMonth`, that need calculating or recalculating. */
export function getInterestBacklog(bank: Bank, throughMonth: Month): InterestBacklog {
  const backlogs = [...bank.ledgers.values()].map((ledger) =>
    getLedgerBacklog(ledger, throughMonth),
  );
  return {
    waitingMonths: mergeMonths(backlogs.map(({ waitingMonths }) => waitingMonths)),
    outOfDateMonths: mergeMonths(backlogs.map(({ outOfDateMonths }) => outOfDateMonths)),
  };
}

/** Returns the latest month that automatic interest may pay on `today`: May from 4 June on. */
export function getAutoInterestMonth(today: Day): Month {
  return getLastCompletedMonth(addDays(today, -AUTO_INTEREST_DELAY_DAYS));
}
