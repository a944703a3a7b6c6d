import type { Month } from '../calendar/month';
import type { InterestRun } from '../interest/interestRun';
import type { Account } from './account';
import type { Transaction } from './transaction';

/** One account with its live rows. */
export interface Ledger {
  readonly account: Account;
  /** Oldest first. Interest and bonus come last within their day. */
  readonly transactions: readonly Transaction[];
  readonly runs: ReadonlyMap<Month, InterestRun>;
}

/** An imported month is closed permanently: it is never calculated, reopened or corrected. */
export function isMonthImported({ account }: Ledger, month: Month): boolean {
  return account.interestPaidThrough !== null && month <= account.interestPaidThrough;
}

export function isMonthClosed(ledger: Ledger, month: Month): boolean {
  return ledger.runs.has(month) || isMonthImported(ledger, month);
}
