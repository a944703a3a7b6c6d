import { refuseWithReason } from '@bank/domain/changes/refusal';
import { type LockedFamily, withFamilyLock } from '../bank/withFamilyLock';
import { lockUserWithoutFamily } from '../bank/withNewFamily';
import type { Db } from '../database/Tables';
import { type Api, NO_CONTENT } from '../http/Api';
import { RefusalError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { getSession } from '../sessions/requestIdentity';

/** Foreign keys cascade from these two tables to every other row of the family and its users. */
async function deleteFamily({ db, familyId }: LockedFamily): Promise<void> {
  const memberIds = db
    .selectFrom('members')
    .select('id')
    .where('familyId', '=', familyId)
    .where('deleted', '=', false);
  await db.deleteFrom('users').where('id', 'in', memberIds).execute();
  await db.deleteFrom('familyClocks').where('familyId', '=', familyId).execute();
}

/** Before Setup, the user's address and sessions are all of their data. */
async function deleteUserWithoutFamily(db: Db, userId: string): Promise<void> {
  await lockUserWithoutFamily(db, userId);
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

export function registerDeleteFamilyRoute(api: Api, context: ServerContext): void {
  api.delete(
    '/family',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Delete the family, its users and all their data',
        description: "For the family's owner, and for a user who has no family yet.",
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { actor, familyId } = getSession(request);
      if (actor.role !== 'OWNER') throw new RefusalError(refuseWithReason('FORBIDDEN'));
      if (familyId === null) {
        await context.db.transaction().execute((db) => deleteUserWithoutFamily(db, actor.id));
      } else {
        await withFamilyLock(context, familyId, deleteFamily);
      }
      return reply.code(204).send(null);
    },
  );
}
