import { TABLE_NAMES } from '@bank/domain/bank/tables';
import { TABLE_SQL } from '../bank/tableSql';
import type { FamilySnapshot } from '../bank/withFamilySnapshot';
import { executeSql } from '../database/executeSql';

const STAMP_QUERIES = TABLE_NAMES.map(
  (table) =>
    `(select stamp from ${TABLE_SQL[table].name} where family_id = $1 and stamp > $2 order by stamp limit $4)`,
);

const PAGE_ENDS_SQL = `
  select stamp from (
    select stamp, row_number() over (order by stamp) from (${STAMP_QUERIES.join(' union all ')}) as stamps
    order by stamp limit $4
  ) as numbered
  where row_number % $3 = 0 order by stamp`;

/** Lists the last stamp of each full page: of all when `startStamp` is 0, otherwise of the next. */
export async function listPageEnds(
  { db, familyId }: FamilySnapshot,
  startStamp: number,
  pageSize: number,
): Promise<number[]> {
  const rowLimit = startStamp === 0 ? null : pageSize;
  const values = [familyId, startStamp, pageSize, rowLimit];
  const rows = await executeSql<{ stamp: number }>(db, PAGE_ENDS_SQL, values);
  return rows.map(({ stamp }) => stamp);
}
