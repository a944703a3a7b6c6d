import { getMonth, type Month } from '../calendar/month';
import { forfeitsBonus } from '../interest/bonus';
import { getAmountMills, type Mills } from '../money/mills';
import type { Ledger } from './ledger';
import { getSignedMills, type TransactionKind } from './transaction';

interface MonthTotals extends Record<TransactionKind, Mills> {
  netMills: Mills;
  transactionCount: number;
  hasForfeit: boolean;
}

export const EMPTY_MONTH_TOTALS: Readonly<MonthTotals> = {
  LODGEMENT: 0,
  WITHDRAWAL: 0,
  INTEREST: 0,
  BONUS: 0,
  netMills: 0,
  transactionCount: 0,
  hasForfeit: false,
};

// Ledgers are immutable, so after a save only the changed account is summed again.
const totalsByLedger = new WeakMap<Ledger, Map<Month, MonthTotals>>();

function sumByMonth({ account, transactions }: Ledger): Map<Month, MonthTotals> {
  const totalsByMonth = new Map<Month, MonthTotals>();
  for (const transaction of transactions) {
    const month = getMonth(transaction.date);
    const totals = totalsByMonth.get(month) ?? { ...EMPTY_MONTH_TOTALS };
    totals[transaction.kind] += getAmountMills(transaction);
    totals.netMills += getSignedMills(transaction);
    totals.transactionCount += 1;
    totals.hasForfeit ||= forfeitsBonus(transaction, account.type);
    totalsByMonth.set(month, totals);
  }
  return totalsByMonth;
}

/** Returns totals for the months that have transactions, oldest first. */
export function getMonthTotals(ledger: Ledger): ReadonlyMap<Month, Readonly<MonthTotals>> {
  const totalsByMonth = totalsByLedger.get(ledger) ?? sumByMonth(ledger);
  totalsByLedger.set(ledger, totalsByMonth);
  return totalsByMonth;
}
