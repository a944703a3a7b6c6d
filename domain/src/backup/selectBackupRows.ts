import type { Bank } from '../bank/bank';
import type { RowOf, TableName } from '../bank/tables';

type Selector<Row> = (row: Row, bank: Bank) => Row | null;

function selectOfLiveChild<Row extends { childId: string | null }>(row: Row, bank: Bank) {
  return row.childId === null || bank.children.getLive(row.childId) ? row : null;
}

// Deleted transactions, schedules, goals and jobs stay. Their ids are derived from their causes, or
// are referenced by requests, so without them a job could pay twice or a new id could collide.
const SELECTORS: { [Table in TableName]: Selector<RowOf<Table>> } = {
  families: (family) => family,
  members: (member) => ({ ...member, email: null }),
  children: (child) => (child.deleted ? null : child),
  accounts: selectOfLiveChild,
  imports(record, bank) {
    const accounts = record.accounts.filter(({ accountId }) => bank.ledgers.has(accountId));
    return record.deleted || accounts.length === 0 ? null : { ...record, accounts };
  },
  interestRuns: (run) => (run.deleted ? null : run),
  transactions(row, bank) {
    const isUndone = row.importId !== null && !bank.imports.getLive(row.importId);
    const isReopened = row.deleted && row.interestRunId !== null;
    return isUndone || isReopened || !bank.ledgers.has(row.accountId) ? null : row;
  },
  schedules: selectOfLiveChild,
  goals: selectOfLiveChild,
  jobs: selectOfLiveChild,
  requests: selectOfLiveChild,
};

/** Returns `rows` as a backup holds them. `bank` needs its children, accounts and live imports. */
export function selectBackupRows<Table extends TableName>(
  table: Table,
  rows: readonly RowOf<Table>[],
  bank: Bank,
): RowOf<Table>[] {
  return rows.map((row) => SELECTORS[table](row, bank)).filter((row) => row !== null);
}
