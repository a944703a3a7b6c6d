import type { RowOf, TableName } from '@bank/domain/bank/tables';
import { createParameters, executeSql } from '../database/executeSql';
import type { RowSelection } from './selectRows';
import { TABLE_SQL } from './tableSql';
import type { FamilySnapshot } from './withFamilySnapshot';

interface PagedSelection<Table extends TableName> extends RowSelection {
  table: Table;
  /** An SQL ordering of the table's columns. */
  orderBy: string;
  pageRowCount: number;
}

/** Reads a selection of any size through a cursor, one page in memory at a time. */
export async function* readRowPages<Table extends TableName>(
  { db, familyId }: FamilySnapshot,
  { table, where, orderBy, pageRowCount }: PagedSelection<Table>,
): AsyncGenerator<RowOf<Table>[]> {
  const { name, rowJson } = TABLE_SQL[table];
  const { values, bind } = createParameters();
  const cursor = `${name}_pages`;
  const query = `
    select ${rowJson} as "json" from ${name}
    where family_id = ${bind(familyId)} and (${where(bind)}) order by ${orderBy}`;
  await executeSql(db, `declare ${cursor} no scroll cursor for ${query}`, values);

  const fetchPage = () =>
    executeSql<{ json: string }>(db, `fetch ${pageRowCount} from ${cursor}`, []);
  for (let rows = await fetchPage(); rows.length > 0; rows = await fetchPage()) {
    yield rows.map(({ json }) => JSON.parse(json));
  }
  await executeSql(db, `close ${cursor}`, []);
}
