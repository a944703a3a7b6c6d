import { createRowFields, markDeleted } from '../bank/fields';
import type { Rows } from '../bank/tables';
import { formatMonth } from '../calendar/formatDate';
import { getLastDay } from '../calendar/month';
import type { Ledger } from '../ledger/ledger';
import { createTransaction, type Transaction } from '../ledger/transaction';
import { getExactScale, type Scale, toAmount, toMills, toMinor } from '../money/mills';
import type { InterestRun } from './interestRun';
import type { ReplayedMonth } from './replayMonths';
import type { InterestTerms } from './terms';

export interface PostingContext {
  timestamp: string;
  createId: () => string;
}

export function createRun(
  accountId: string,
  replayed: ReplayedMonth,
  { capMills, ...terms }: InterestTerms,
  { timestamp, createId }: PostingContext,
): InterestRun {
  const { openingMills, closingBeforeMills, baseMills, bonusMills } = replayed;
  const amounts = [openingMills, closingBeforeMills, baseMills, bonusMills, capMills ?? 0];
  const scale = amounts.reduce<Scale>(
    (minimumScale, mills) => getExactScale(mills, minimumScale),
    terms.roundingScale,
  );
  return {
    ...createRowFields(createId(), timestamp),
    ...terms,
    accountId,
    month: replayed.month,
    openingMinor: toMinor(openingMills, scale),
    closingBeforeMinor: toMinor(closingBeforeMills, scale),
    capMinor: capMills === null ? null : toMinor(capMills, scale),
    bonusApplied: replayed.bonusStatus === 'EARNED',
    baseMinor: toMinor(baseMills, scale),
    bonusMinor: toMinor(bonusMills, scale),
    scale,
    postedAt: timestamp,
  };
}

/** Returns the INTEREST and BONUS rows of `run`. An amount of zero has no row. */
export function createRunTransactions(
  run: InterestRun,
  { timestamp, createId }: PostingContext,
): Transaction[] {
  const fields = {
    accountId: run.accountId,
    date: getLastDay(run.month),
    note: `Interest for ${formatMonth(run.month)}`,
    interestRunId: run.id,
  };
  const parts = [
    { kind: 'INTEREST', minor: run.baseMinor },
    { kind: 'BONUS', minor: run.bonusMinor },
  ] as const;
  return parts
    .filter(({ minor }) => minor > 0)
    .map(({ kind, minor }) => {
      const amount = toAmount(toMills(minor, run.scale), run.roundingScale);
      return createTransaction({ id: createId(), kind, ...amount, ...fields }, timestamp);
    });
}

/** Returns tombstones for `runs` and for their INTEREST and BONUS rows. */
export function deleteRuns(ledger: Ledger, runs: readonly InterestRun[], timestamp: string): Rows {
  const runIds = new Set<string | null>(runs.map((run) => run.id));
  const transactions = ledger.transactions.filter((row) => runIds.has(row.interestRunId));
  return {
    interestRuns: runs.map((run) => markDeleted(run, timestamp)),
    transactions: transactions.map((transaction) => markDeleted(transaction, timestamp)),
  };
}
