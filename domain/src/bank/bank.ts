import { indexLedgers } from '../ledger/indexLedgers';
import type { Ledger } from '../ledger/ledger';
import { RowMap } from './RowMap';
import { mapTables, type RowOf, type Rows, TABLE_NAMES, type TableName } from './tables';

type Tables = { [Table in TableName]: RowMap<RowOf<Table>> };

/**
 * An immutable snapshot of one family's rows. A device holds all of them; the server loads only the
 * `BankScope` that an operation needs.
 */
export interface Bank extends Readonly<Tables> {
  /** By account id, for live accounts. An unchanged ledger keeps its identity between snapshots. */
  readonly ledgers: ReadonlyMap<string, Ledger>;
  /** The family's rows, deleted ones included. The server sets it after a partial load. */
  readonly rowCount: number;
}

const EMPTY_TABLES = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, new RowMap()]),
) as Tables;

export const EMPTY_BANK: Bank = { ...EMPTY_TABLES, ledgers: new Map(), rowCount: 0 };

export function getTable<Table extends TableName>(
  tables: Tables,
  table: Table,
): RowMap<RowOf<Table>> {
  return tables[table];
}

/** Returns `bank` with `rows` inserted or replaced as they are. No rule is checked. */
export function putRows(bank: Bank, rows: Rows): Bank {
  const next = { ...bank, ledgers: indexLedgers(bank.ledgers, rows, bank.transactions) };
  const nextTables: Record<TableName, RowMap<RowOf<TableName>>> = next;
  for (const table of TABLE_NAMES) {
    const tableRows: readonly RowOf<TableName>[] = rows[table] ?? [];
    if (tableRows.length === 0) continue;
    const stored = getTable(bank, table);
    next.rowCount += tableRows.filter((row) => !stored.get(row.id)).length;
    nextTables[table] = stored.put(tableRows);
  }
  return next;
}

/** Lists every row, deleted ones included. */
export function listAllRows(bank: Bank): Rows {
  return mapTables((table) => getTable(bank, table).listAll());
}
