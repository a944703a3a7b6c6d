import { mergeRows, type RowOf, type Rows, type TableName } from '@bank/domain/bank/tables';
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

/** Reads the rows of one family that match any of `selections`, in one statement. */
export async function selectRows(
  db: Db,
  familyId: string,
  selections: RowSelection[],
): Promise<Rows> {
  if (selections.length === 0) return {};
  const { values, bind } = createParameters();
  const family = bind(familyId);
  const queries = selections.map(({ table, where, isIndexed }) => {
    const { name, selectList } = TABLE_SQL[table];
    // No index serves IS NOT DISTINCT FROM, which leaves the planner only the condition's index.
    const operator = isIndexed ? 'is not distinct from' : '=';
    const condition = `family_id ${operator} ${family} and (${where(bind)})`;
    return `
      select '${table}' as "table", json_agg(selected) as rows
      from (select ${selectList} from ${name} where ${condition}) as selected`;
  });

  type Result = { table: TableName; rows: RowOf<TableName>[] | null };
  const results = await executeSql<Result>(db, queries.join(' union all '), values);
  return mergeRows(results.map(({ table, rows }) => ({ [table]: rows ?? [] })));
}
