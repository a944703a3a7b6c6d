import type { Bank } from '../bank/bank';
import { addDays, type Day } from '../calendar/day';
import { getLastCompletedMonth, type Month } from '../calendar/month';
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

/** Returns the family's months, up to `throughMonth`, that need calculating or recalculating. */
export function getInterestBacklog(bank: Bank, throughMonth: Month): InterestBacklog {
  const waiting = new Set<Month>();
  const outOfDate = new Set<Month>();
  for (const ledger of bank.ledgers.values()) {
    for (const summary of summariseHistory(ledger, throughMonth)) {
      if (isWaiting(summary)) waiting.add(summary.month);
      if (summary.outOfDate) outOfDate.add(summary.month);
    }
  }
  return { waitingMonths: [...waiting].sort(), outOfDateMonths: [...outOfDate].sort() };
}

/** Returns the latest month that automatic interest may pay on `today`: May from 4 June on. */
export function getAutoInterestMonth(today: Day): Month {
  return getLastCompletedMonth(addDays(today, -AUTO_INTEREST_DELAY_DAYS));
}
