import type { Rows } from '@bank/domain/bank/tables';
import { executeSql } from '../database/executeSql';
import type { Db } from '../database/Tables';
import { UnauthorizedError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import type { Membership } from '../sessions/requestIdentity';
import { findMember } from './findMember';
import { loadBank } from './loadBank';
import { type FamilyClock, upsertRows } from './upsertRows';
import type { FamilySnapshot } from './withFamilySnapshot';

export interface LockedFamily extends FamilySnapshot {
  /** Inserts or replaces `rows` as they are, with new stamps. No rule is checked. */
  writeRows(rows: Rows): Promise<void>;
  hasWrittenRows(): boolean;
}

// Stamps follow the database's clock, which all processes share, but never move backwards.
const LOCK_SQL = `
  select family_id, row_count,
    greatest(last_stamp + 1, (extract(epoch from clock_timestamp()) * 1000000)::bigint) as next_stamp
  from family_clocks where family_id = $1 for update`;

/** Locks the family until the transaction `db` ends. Throws status 401 if it has been deleted. */
export async function lockFamily(db: Db, familyId: string): Promise<LockedFamily> {
  const [initialClock] = await executeSql<FamilyClock>(db, LOCK_SQL, [familyId]);
  if (!initialClock) throw new UnauthorizedError();
  let clock = initialClock;

  return {
    familyId,
    db,
    async loadBank(scope, base) {
      return { ...(await loadBank(db, familyId, scope, base)), rowCount: clock.rowCount };
    },
    async writeRows(rows) {
      clock = await upsertRows(db, clock, rows);
    },
    hasWrittenRows: () => clock !== initialClock,
  };
}

/**
 * Runs `work` in one transaction under the family's lock, and nudges the family's devices after the
 * commit. When `work` throws, nothing is written.
 */
export async function withFamilyLock<Result>(
  context: ServerContext,
  familyId: string,
  work: (family: LockedFamily) => Promise<Result>,
): Promise<Result> {
  const { result, hasWrittenRows } = await context.enqueueForFamily(familyId, () =>
    context.runPipelinedTransaction(async (db) => {
      const family = await lockFamily(db, familyId);
      return { result: await work(family), hasWrittenRows: family.hasWrittenRows() };
    }),
  );
  if (hasWrittenRows) context.liveUpdates.nudgeFamily(familyId);
  return result;
}

/** Like `withFamilyLock`, but throws status 401 for a parent removed while waiting for the lock. */
export function withMemberLock<Result>(
  context: ServerContext,
  { familyId, actor }: Membership,
  work: (family: LockedFamily) => Promise<Result>,
): Promise<Result> {
  return withFamilyLock(context, familyId, async (family) => {
    const wasRemoved = actor.role === 'PARENT' && !(await findMember(family.db, actor.id));
    if (wasRemoved) throw new UnauthorizedError();
    return work(family);
  });
}
