import { mergeRows, type Rows, type TableName } from '@bank/domain/bank/tables';
import { type BindValue, createParameters, executeSql } from '../database/executeSql';
import type { Db } from '../database/Tables';
import { TABLE_SQL } from './tableSql';

export interface RowSelection {
  table: TableName;
  /** Returns an SQL condition on the table's columns. */
  where(bind: BindValue): string;
  /** The condition has an index of its own, so the family's other rows need not be scanned. */
  isIndexed?: boolean;
}

export interface TableJson {
  table: TableName;
  json: string;
}

/** Returns the text of a JSON array of one family's rows for each selection, in one statement. */
export async function selectRowsAsJson(
  db: Db,
  familyId: string,
  selections: RowSelection[],
): Promise<TableJson[]> {
  if (selections.length === 0) return [];
  const { values, bind } = createParameters();
  const family = bind(familyId);
  const queries = selections.map(({ table, where, isIndexed }) => {
    const { name, rowJson } = TABLE_SQL[table];
    // No index serves IS NOT DISTINCT FROM, which leaves the planner only the condition's index.
    const operator = isIndexed ? 'is not distinct from' : '=';
    const condition = `family_id ${operator} ${family} and (${where(bind)})`;
    return `
      select '${table}' as "table", concat('[', string_agg(${rowJson}, ','), ']') as "json"
      from ${name} where ${condition}`;
  });
  return executeSql<TableJson>(db, queries.join(' union all '), values);
}

/** Reads the rows of one family that match any of `selections`. */
export async function selectRows(
  db: Db,
  familyId: string,
  selections: RowSelection[],
): Promise<Rows> {
  const results = await selectRowsAsJson(db, familyId, selections);
  return mergeRows(results.map(({ table, json }) => ({ [table]: JSON.parse(json) })));
}
