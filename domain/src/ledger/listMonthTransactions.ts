import type { Month } from '../calendar/month';
import type { Ledger } from './ledger';
import type { Transaction } from './transaction';

/** Lists the transactions dated in `month`, newest first. */
export function listMonthTransactions({ transactions }: Ledger, month: Month): Transaction[] {
  return transactions.filter(({ date }) => date.startsWith(month)).reverse();
}
