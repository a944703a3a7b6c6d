import type { Db } from '../database/Tables';

/** Returns the family and role of `userId`, or undefined for a user who has no family. */
export function findMember(db: Db, userId: string) {
  return db
    .selectFrom('members')
    .select(['familyId', 'role'])
    .where('id', '=', userId)
    .where('deleted', '=', false)
    .executeTakeFirst();
}
