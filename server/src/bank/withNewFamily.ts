import type { Db } from '../database/Tables';
import { HttpError, UnauthorizedError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { findMember } from './findMember';
import { type LockedFamily, lockFamily } from './withFamilyLock';

export class AlreadyMemberError extends HttpError {
  constructor() {
    super(409, 'You already have a bank');
  }
}

export class FamilyIdTakenError extends HttpError {
  constructor() {
    super(409, 'This family id is already in use');
  }
}

/** The user's row lock orders simultaneous attempts to set up, restore or join a family. */
export async function lockUserWithoutFamily(db: Db, userId: string): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new UnauthorizedError();

  const member = await findMember(db, userId);
  if (member) throw new AlreadyMemberError();
}

/**
 * Like `withFamilyLock`, for a family that does not exist yet. `work` must write the `families` row
 * and the `members` row of the user; a trigger on the latter nudges the user's devices.
 */
export function withNewFamily<Result>(
  context: ServerContext,
  { userId, familyId }: { userId: string; familyId: string },
  work: (family: LockedFamily) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    await lockUserWithoutFamily(db, userId);
    const clock = await db
      .insertInto('familyClocks')
      .values({ familyId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('familyId')
      .executeTakeFirst();
    if (!clock) throw new FamilyIdTakenError();

    return work(await lockFamily(db, familyId));
  });
}
