import { compareByCreation, compareStrings } from '../bank/order';
import type { RowMap } from '../bank/RowMap';
import type { Rows } from '../bank/tables';
import { groupBy } from '../groupBy';
import type { InterestRun } from '../interest/interestRun';
import type { Ledger } from './ledger';
import type { Transaction } from './transaction';

const ORDER_WITHIN_DAY = { LODGEMENT: 0, WITHDRAWAL: 0, INTEREST: 1, BONUS: 2 };

export function compareTransactions(left: Transaction, right: Transaction): number {
  return (
    compareStrings(left.date, right.date) ||
    ORDER_WITHIN_DAY[left.kind] - ORDER_WITHIN_DAY[right.kind] ||
    compareByCreation(left, right)
  );
}

const getAccountId = (row: { accountId: string }) => row.accountId;

function putTransactions(ledger: Ledger, rows: Transaction[], stored: RowMap<Transaction>): Ledger {
  const replacedIds = new Set(rows.filter((row) => stored.get(row.id)).map((row) => row.id));
  const kept =
    replacedIds.size === 0
      ? ledger.transactions
      : ledger.transactions.filter((row) => !replacedIds.has(row.id));
  const added = rows.filter((row) => !row.deleted).sort(compareTransactions);

  const transactions = kept.concat(added);
  const lastKept = kept[kept.length - 1];
  const isSorted = !lastKept || !added[0] || compareTransactions(lastKept, added[0]) < 0;
  return {
    ...ledger,
    transactions: isSorted ? transactions : transactions.sort(compareTransactions),
  };
}

function putRuns(ledger: Ledger, rows: InterestRun[]): Ledger {
  const runs = new Map(ledger.runs);
  for (const run of rows) {
    if (!run.deleted) runs.set(run.month, run);
    else if (runs.get(run.month)?.id === run.id) runs.delete(run.month);
  }
  return { ...ledger, runs };
}

/** Returns `ledgers` updated with `rows`. `storedTransactions` is the table before the update. */
export function indexLedgers(
  ledgers: ReadonlyMap<string, Ledger>,
  rows: Rows,
  storedTransactions: RowMap<Transaction>,
): ReadonlyMap<string, Ledger> {
  const next = new Map(ledgers);
  for (const account of rows.accounts ?? []) {
    if (account.deleted) next.delete(account.id);
    else
      next.set(account.id, { transactions: [], runs: new Map(), ...next.get(account.id), account });
  }
  for (const [accountId, transactions] of groupBy(rows.transactions ?? [], getAccountId)) {
    const ledger = next.get(accountId);
    if (ledger) next.set(accountId, putTransactions(ledger, transactions, storedTransactions));
  }
  for (const [accountId, runs] of groupBy(rows.interestRuns ?? [], getAccountId)) {
    const ledger = next.get(accountId);
    if (ledger) next.set(accountId, putRuns(ledger, runs));
  }
  return next;
}
