import type { Bank } from '../bank/bank';
import { getFamily, listChildLedgers } from '../bank/queries';
import type { Day } from '../calendar/day';
import { getFirstDay, getLastDay, type Month } from '../calendar/month';
import type { Child } from '../family/child';
import type { AccountType } from '../ledger/account';
import type { Ledger } from '../ledger/ledger';
import { getFirstMonth, summariseMonths } from '../ledger/summaries';
import { getSignedMills, type Transaction } from '../ledger/transaction';
import { type Mills, sumMills } from '../money/mills';
import { explainRun, type RunExplanation } from '../simulator/explainRun';

/** Both months are included. */
export interface StatementPeriod {
  from: Month;
  to: Month;
}

export interface StatementTotals {
  openingMills: Mills;
  /** Without transfers, as is `takenOutMills`. */
  putInMills: Mills;
  takenOutMills: Mills;
  /** The net of transfers, which is zero over both accounts. */
  movedMills: Mills;
  /** Interest and bonus. */
  interestMills: Mills;
  closingMills: Mills;
}

export interface AccountStatement {
  type: AccountType;
  totals: StatementTotals;
  /** Oldest first, each with the balance after it. */
  entries: { transaction: Transaction; balanceMills: Mills }[];
  runs: RunExplanation[];
}

export interface Statement {
  bankName: string;
  child: Child;
  period: StatementPeriod;
  /** The period's last day, or today while the period lasts. */
  lastDay: Day;
  totals: StatementTotals;
  accounts: AccountStatement[];
}

function sumTransactions(
  openingMills: Mills,
  transactions: readonly Transaction[],
): StatementTotals {
  const totals = { putInMills: 0, takenOutMills: 0, movedMills: 0, interestMills: 0 };
  let closingMills = openingMills;
  for (const transaction of transactions) {
    const mills = getSignedMills(transaction);
    closingMills += mills;
    if (transaction.counterpartId !== null) totals.movedMills += mills;
    else if (transaction.kind === 'LODGEMENT') totals.putInMills += mills;
    else if (transaction.kind === 'WITHDRAWAL') totals.takenOutMills -= mills;
    else totals.interestMills += mills;
  }
  return { openingMills, ...totals, closingMills };
}

function buildAccountStatement(ledger: Ledger, { from, to }: StatementPeriod): AccountStatement {
  const summaries = summariseMonths(ledger, from, to);
  const openingMills = summaries[0]?.openingMills ?? 0;
  const firstDay = getFirstDay(from);
  const lastDay = getLastDay(to);
  const transactions = ledger.transactions.filter(
    ({ date }) => date >= firstDay && date <= lastDay,
  );
  let balanceMills = openingMills;
  return {
    type: ledger.account.type,
    totals: sumTransactions(openingMills, transactions),
    entries: transactions.map((transaction) => {
      balanceMills += getSignedMills(transaction);
      return { transaction, balanceMills };
    }),
    runs: summaries.flatMap(({ run }) => (run ? explainRun(ledger, run) : [])),
  };
}

export function buildStatement(
  bank: Bank,
  child: Child,
  period: StatementPeriod,
  today: Day,
): Statement {
  const ledgers = listChildLedgers(bank, child.id);
  const accounts = ledgers.map((ledger) => buildAccountStatement(ledger, period));
  const openingMills = sumMills(accounts.map(({ totals }) => totals.openingMills));
  const transactions = accounts.flatMap(({ entries }) => entries.map((entry) => entry.transaction));
  const periodEnd = getLastDay(period.to);
  return {
    bankName: getFamily(bank).bankName,
    child,
    period,
    lastDay: periodEnd < today ? periodEnd : today,
    totals: sumTransactions(openingMills, transactions),
    accounts,
  };
}

/** Returns the earliest month in which either account was used. */
export function getChildFirstMonth(bank: Bank, childId: string): Month | undefined {
  const months = listChildLedgers(bank, childId).flatMap((ledger) => getFirstMonth(ledger) ?? []);
  return months.sort()[0];
}
