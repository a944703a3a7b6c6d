import { mergeRows, type RowOf, type Rows, type TableName } from '@bank/domain/bank/tables';
import { type BindValue, createParameters, executeSql } from '../database/executeSql';
import type { Db } from '../database/Tables';
import { TABLE_SQL } from './tableSql';

export interface RowSelection {
  table: TableName;
  /** Returns an SQL condition on the table's columns. */
  where(bind: BindValue): string;
}

/** Reads the rows of one family that match any of `selections`, in one statement. */
export async function selectRows(
  db: Db,
  familyId: string,
  selections: RowSelection[],
): Promise<Rows> {
  if (selections.length === 0) return {};
  const { values, bind } = createParameters();
  const family = bind(familyId);
  const queries = selections.map(({ table, where }) => {
    const { name, selectList } = TABLE_SQL[table];
    return `
      select '${table}' as "table", json_agg(selected) as rows
      from (select ${selectList} from ${name} where family_id = ${family} and (${where(bind)})) as selected`;
  });

  type Result = { table: TableName; rows: RowOf<TableName>[] | null };
  const results = await executeSql<Result>(db, queries.join(' union all '), values);
  return mergeRows(results.map(({ table, rows }) => ({ [table]: rows ?? [] })));
}
