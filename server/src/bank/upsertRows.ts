import { type RowOf, type Rows, TABLE_NAMES, type TableName } from '@bank/domain/bank/tables';
import { executeSql } from '../database/executeSql';
import type { Db } from '../database/Tables';
import { TABLE_SQL } from './tableSql';

const ROWS_PER_STATEMENT = 2_000;

/** The state of a locked `family_clocks` row. */
export interface FamilyClock {
  familyId: string;
  /** Microseconds since 1970, later than every stamp that the family has used. */
  nextStamp: number;
  rowCount: number;
}

interface TableRow {
  table: TableName;
  row: RowOf<TableName>;
}

/** Referenced tables come first, and tombstones free their unique keys before new rows take them. */
function listInWriteOrder(rows: Rows): TableRow[] {
  return TABLE_NAMES.flatMap((table) => {
    const tableRows: readonly RowOf<TableName>[] = rows[table] ?? [];
    return tableRows
      .map((row) => ({ table, row }))
      .sort((left, right) => Number(right.row.deleted) - Number(left.row.deleted));
  });
}

/** Omits null values, since a missing key is read as NULL. */
function toRecord({ table, row }: TableRow, familyId: string, stamp: number): object {
  const fields: Record<string, unknown> = row;
  const record: Record<string, unknown> = {};
  for (const { field, column } of TABLE_SQL[table].columns) {
    if (fields[field] !== null) record[column] = fields[field];
  }
  record.family_id = familyId;
  record.stamp = stamp;
  return record;
}

/** The parameters are the family's id, the first and last stamps, and each table's records. */
function createUpsertSql(tables: TableName[]): string {
  const upserts = tables.map((table, index) => {
    const { name, updateList } = TABLE_SQL[table];
    // xmax is zero for an inserted row, and not for an updated one.
    return `written_${name} as (
      insert into ${name}
      select * from json_populate_recordset(null::${name}, $${index + 4})
      on conflict (id, family_id) do update set ${updateList}
      returning xmax = 0 as is_new
    )`;
  });
  const newRowCounts = tables.map(
    (table) => `(select count(*) from written_${TABLE_SQL[table].name} where is_new)`,
  );
  return `
    with ${upserts.join(', ')}, stamp_range as (
      insert into stamp_ranges (family_id, first_stamp, last_stamp) values ($1, $2, $3)
    )
    update family_clocks set last_stamp = $3, row_count = row_count + ${newRowCounts.join(' + ')}
    where family_id = $1
    returning family_id, last_stamp + 1 as next_stamp, row_count`;
}

const upsertSqlByTables = new Map<string, string>();

function getUpsertSql(tables: TableName[]): string {
  const key = tables.join();
  const sql = upsertSqlByTables.get(key) ?? createUpsertSql(tables);
  upsertSqlByTables.set(key, sql);
  return sql;
}

/** Writes `chunk`, records its stamps and advances the family's clock, in one statement. */
async function upsertChunk(db: Db, clock: FamilyClock, chunk: TableRow[]): Promise<FamilyClock> {
  const { familyId, nextStamp } = clock;
  const recordsByTable = new Map<TableName, object[]>();
  chunk.forEach((entry, index) => {
    const records = recordsByTable.get(entry.table) ?? [];
    records.push(toRecord(entry, familyId, nextStamp + index));
    recordsByTable.set(entry.table, records);
  });

  const sql = getUpsertSql([...recordsByTable.keys()]);
  const recordsJson = [...recordsByTable.values()].map((records) => JSON.stringify(records));
  const values = [familyId, nextStamp, nextStamp + chunk.length - 1, ...recordsJson];
  const [updated] = await executeSql<FamilyClock>(db, sql, values);
  if (!updated) throw new Error(`No family_clocks row for familyId=${familyId}`);
  return updated;
}

/** Gives each of `rows` its own stamp, so that a page can end anywhere. Needs the family's lock. */
export async function upsertRows(db: Db, clock: FamilyClock, rows: Rows): Promise<FamilyClock> {
  const entries = listInWriteOrder(rows);
  let current = clock;
  for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
    current = await upsertChunk(db, current, entries.slice(start, start + ROWS_PER_STATEMENT));
  }
  return current;
}
