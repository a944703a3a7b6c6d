import { type LockedFamily, withFamilyLock } from '../bank/withFamilyLock';
import { type Api, NO_CONTENT } from '../http/Api';
import type { ServerContext } from '../ServerContext';
import { getMembership } from '../sessions/requestIdentity';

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

export function registerDeleteFamilyRoute(api: Api, context: ServerContext): void {
  api.delete(
    '/family',
    {
      config: { access: 'owner' },
      schema: { summary: 'Delete the family, its users and all their data', response: NO_CONTENT },
    },
    async (request, reply) => {
      await withFamilyLock(context, getMembership(request).familyId, deleteFamily);
      return reply.code(204).send(null);
    },
  );
}
