import type * as z from 'zod';
import { ROW_SCHEMAS } from './rowSchemas';

export type TableName = keyof typeof ROW_SCHEMAS;

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

type RowTypes = { [Table in TableName]: z.infer<(typeof ROW_SCHEMAS)[Table]> };

export type RowOf<Table extends TableName> = RowTypes[Table];

/** Rows by table, with each id at most once in a table. */
export type Rows = { [Table in TableName]?: readonly RowOf<Table>[] };

/** Builds `Rows` table by table, and omits the tables that have none. */
export function mapTables(
  listRows: <Table extends TableName>(table: Table) => readonly RowOf<Table>[] | undefined,
): Rows {
  const rowsByTable: Record<string, readonly RowOf<TableName>[]> = {};
  for (const table of TABLE_NAMES) {
    const rows = listRows(table);
    if (rows && rows.length > 0) rowsByTable[table] = rows;
  }
  return rowsByTable;
}

/** Combines batches. Where an id repeats, the row from the later batch is kept. */
export function mergeRows(batches: readonly Rows[]): Rows {
  const presentTables = new Set<string>();
  for (const batch of batches) {
    for (const table of Object.keys(batch)) presentTables.add(table);
  }
  return mapTables(<Table extends TableName>(table: Table) => {
    if (!presentTables.has(table)) return undefined;
    const rowsById = new Map<string, RowOf<Table>>();
    for (const batch of batches) {
      for (const row of batch[table] ?? []) rowsById.set(row.id, row);
    }
    return [...rowsById.values()];
  });
}
