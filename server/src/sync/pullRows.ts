import { TABLE_NAMES, type TableName } from '@bank/domain/bank/tables';
import { EMPTY_SCOPE } from '@bank/domain/changes/scope';
import type { Actor } from '@bank/domain/family/actor';
import { canReadAllRows, filterVisibleRows } from '@bank/domain/family/visibility';
import type { PullResponse } from '@bank/domain/protocol/sync';
import {
  type RowSelection,
  selectRows,
  selectRowsAsJson,
  type TableJson,
} from '../bank/selectRows';
import { type FamilySnapshot, withFamilySnapshot } from '../bank/withFamilySnapshot';
import { executeSql } from '../database/executeSql';
import { UnauthorizedError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import type { Session } from '../sessions/findSession';
import { formatCursor, parseCursor } from './cursor';
import { listPageEnds } from './listPageEnds';

interface Page {
  tables: TableJson[];
  endStamp: number;
  /** Where each later page starts. Empty unless this page starts from nothing. */
  pageStamps: number[];
  more: boolean;
  reset: boolean;
}

const EMPTY_PAGE = {
  tables: TABLE_NAMES.map((table) => ({ table, json: '[]' })),
  pageStamps: [],
  more: false,
};

const UP_TO_DATE_SQL = 'select from family_clocks where family_id = $1 and last_stamp = $2';

// After a restore from a backup, a lost cursor lies in the gap before the first newer stamp range.
const POSITION_SQL = `
  select last_stamp, (
    select first_stamp <= $2 from stamp_ranges
    where family_id = $1 and last_stamp >= $2 order by last_stamp limit 1
  ) as was_issued
  from family_clocks where family_id = $1`;

async function readVisibleRows(
  family: FamilySnapshot,
  actor: Actor,
  selections: RowSelection[],
): Promise<TableJson[]> {
  const { db, familyId } = family;
  if (canReadAllRows(actor)) return selectRowsAsJson(db, familyId, selections);

  const changedRows = await selectRows(db, familyId, selections);
  const rows = filterVisibleRows(changedRows, actor, await family.loadBank(EMPTY_SCOPE));
  return TABLE_NAMES.map((table) => ({ table, json: JSON.stringify(rows[table] ?? []) }));
}

async function readPage(
  family: FamilySnapshot,
  actor: Actor,
  sinceStamp: number,
  pageSize: number,
): Promise<Page> {
  const { db, familyId } = family;
  type Position = { lastStamp: number; wasIssued: boolean | null };
  const [position] = await executeSql<Position>(db, POSITION_SQL, [familyId, sinceStamp]);
  if (!position) throw new UnauthorizedError();
  const reset = sinceStamp !== 0 && !position.wasIssued;
  const startStamp = reset ? 0 : sinceStamp;

  const pageEnds = await listPageEnds(family, startStamp, pageSize);
  const endStamp = pageEnds[0] ?? position.lastStamp;
  const pageStamps = startStamp === 0 ? pageEnds.filter((stamp) => stamp < position.lastStamp) : [];
  const selections: RowSelection[] = TABLE_NAMES.map((table) => ({
    table,
    where: (bind) => `stamp > ${bind(startStamp)} and stamp <= ${bind(endStamp)}`,
  }));
  const tables = await readVisibleRows(family, actor, selections);
  return { tables, endStamp, pageStamps, more: endStamp < position.lastStamp, reset };
}

async function findPage(
  context: ServerContext,
  { familyId, actor }: Session,
  sinceStamp: number,
): Promise<Page> {
  if (familyId === null) return { ...EMPTY_PAGE, endStamp: 0, reset: sinceStamp !== 0 };

  const [upToDate] = await executeSql(context.db, UP_TO_DATE_SQL, [familyId, sinceStamp]);
  if (upToDate) return { ...EMPTY_PAGE, endStamp: sinceStamp, reset: false };

  return withFamilySnapshot(context, familyId, (family) =>
    readPage(family, actor, sinceStamp, context.limits.rowsPerPage),
  );
}

/**
 * Returns one page of the rows that changed after the cursor `since`, as the JSON text of a
 * `PullResponse`. It embeds PostgreSQL's JSON as it is, which saves parsing and serialising each row.
 */
export async function pullRows(
  context: ServerContext,
  session: Session,
  since?: string,
): Promise<string> {
  const page = await findPage(context, session, since === undefined ? 0 : parseCursor(since));
  const header: Omit<PullResponse, TableName> = {
    cursor: formatCursor(page.endStamp),
    more: page.more,
    pageCursors: page.pageStamps.map(formatCursor),
    reset: page.reset,
    serverTime: context.clock.now().toISOString(),
    actor: session.actor,
  };
  const properties = [
    ...Object.entries(header).map(([name, value]) => `"${name}":${JSON.stringify(value)}`),
    ...page.tables.map(({ table, json }) => `"${table}":${json}`),
  ];
  return `{${properties.join(',')}}`;
}
