import { type Bank, EMPTY_BANK, listAllRows, putRows } from '../bank/bank';
import { mapTables, type RowOf, type Rows, type TableName } from '../bank/tables';
import type { Actor } from './actor';

type ChildFilter<Row> = (row: Row, childId: string, bank: Bank) => boolean;

const isOwnRow: ChildFilter<{ childId: string }> = (row, childId) => row.childId === childId;

const isInOwnAccount: ChildFilter<{ accountId: string }> = (row, childId, bank) =>
  bank.accounts.get(row.accountId)?.childId === childId;

const CHILD_FILTERS: { [Table in TableName]: ChildFilter<RowOf<Table>> } = {
  families: () => true,
  members: () => false,
  children: (child, childId) => child.id === childId,
  accounts: isOwnRow,
  imports: () => false,
  interestRuns: isInOwnAccount,
  transactions: isInOwnAccount,
  schedules: isOwnRow,
  goals: isOwnRow,
  jobs: (job, childId) => job.childId === null || job.childId === childId,
  requests: isOwnRow,
};

export function canReadAllRows(actor: Actor): boolean {
  return actor.role !== 'CHILD';
}

/** The one visibility filter for pulls, replies and exports. `bank` must hold all accounts. */
export function filterVisibleRows(rows: Rows, actor: Actor, bank: Bank): Rows {
  if (canReadAllRows(actor)) return rows;
  return mapTables((table) =>
    rows[table]?.filter((row) => CHILD_FILTERS[table](row, actor.id, bank)),
  );
}

/** Returns the part of `bank` that `actor` may read. */
export function filterVisibleBank(bank: Bank, actor: Actor): Bank {
  if (canReadAllRows(actor)) return bank;
  return putRows(EMPTY_BANK, filterVisibleRows(listAllRows(bank), actor, bank));
}
