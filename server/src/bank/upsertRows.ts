import { type RowOf, type Rows, TABLE_NAMES, type TableName } from '@bank/domain/bank/tables';
import { createParameters, executeSql } from '../database/executeSql';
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

function toRecord({ table, row }: TableRow, familyId: string, stamp: number): object {
  const fields: Record<string, unknown> = row;
  const record: Record<string, unknown> = {};
  for (const { field, column } of TABLE_SQL[table].columns) record[column] = fields[field];
  return Object.assign(record, { family_id: familyId, stamp });
}

/** Writes `chunk`, records its stamps and advances the family's clock, in one statement. */
async function upsertChunk(db: Db, clock: FamilyClock, chunk: TableRow[]): Promise<FamilyClock> {
  const { familyId, nextStamp } = clock;
  const { values, bind } = createParameters();
  const family = bind(familyId);
  const firstStamp = bind(nextStamp);
  const lastStamp = bind(nextStamp + chunk.length - 1);

  const tables = [...new Set(chunk.map(({ table }) => table))];
  const upserts = tables.map((table) => {
    const { name, updateList } = TABLE_SQL[table];
    const records = chunk.flatMap((entry, index) =>
      entry.table === table ? [toRecord(entry, familyId, nextStamp + index)] : [],
    );
    // xmax is zero for an inserted row, and not for an updated one.
    return `written_${name} as (
      insert into ${name}
      select * from json_populate_recordset(null::${name}, ${bind(JSON.stringify(records))})
      on conflict (id, family_id) do update set ${updateList}
      returning xmax = 0 as is_new
    )`;
  });
  const newRowCounts = tables.map(
    (table) => `(select count(*) from written_${TABLE_SQL[table].name} where is_new)`,
  );

  const [updated] = await executeSql<FamilyClock>(
    db,
    `with ${upserts.join(', ')}, stamp_range as (
      insert into stamp_ranges (family_id, first_stamp, last_stamp)
      values (${family}, ${firstStamp}, ${lastStamp})
    )
    update family_clocks
    set last_stamp = ${lastStamp}, row_count = row_count + ${newRowCounts.join(' + ')}
    where family_id = ${family}
    returning family_id, last_stamp + 1 as next_stamp, row_count`,
    values,
  );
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
