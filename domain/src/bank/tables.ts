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
  const entries = TABLE_NAMES.map((table) => [table, listRows(table) ?? []] as const);
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}

/** Combines batches. Where an id repeats, the row from the later batch is kept. */
export function mergeRows(batches: readonly Rows[]): Rows {
  return mapTables(<Table extends TableName>(table: Table) => {
    const rowsById = new Map<string, RowOf<Table>>();
    for (const batch of batches) {
      for (const row of batch[table] ?? []) rowsById.set(row.id, row);
    }
    return [...rowsById.values()];
  });
}
