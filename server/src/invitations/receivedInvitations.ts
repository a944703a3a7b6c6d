import { createMember, type User } from '@bank/domain/family/member';
import type { ReceivedInvitation } from '@bank/domain/protocol/invitations';
import { withFamilyLock } from '../bank/withFamilyLock';
import { lockUserWithoutFamily } from '../bank/withNewFamily';
import type { ServerContext } from '../ServerContext';
import { deleteInvitation, InvitationNotFoundError } from './deleteInvitation';

/** Older invitations appear as the newer ones are answered. */
const MAX_LISTED_COUNT = 20;

export function listReceivedInvitations(
  { db, clock }: ServerContext,
  email: string,
): Promise<ReceivedInvitation[]> {
  return db
    .selectFrom('invitations')
    .innerJoin('families', 'families.id', 'invitations.familyId')
    .innerJoin('users', 'users.id', 'families.ownerUserId')
    .select(['invitations.id', 'families.bankName', 'users.email as inviterEmail'])
    .where('invitations.email', '=', email)
    .where('invitations.expiresAt', '>', clock.now())
    .orderBy('invitations.expiresAt', 'desc')
    .limit(MAX_LISTED_COUNT)
    .execute();
}

/** Adds `user` to the inviting family. Throws status 409, and changes nothing, if they have one. */
export async function acceptInvitation(
  context: ServerContext,
  user: User,
  invitationId: string,
): Promise<void> {
  const invitation = await context.db
    .selectFrom('invitations')
    .select('familyId')
    .where('id', '=', invitationId)
    .where('email', '=', user.email)
    .executeTakeFirst();
  if (!invitation) throw new InvitationNotFoundError();

  await withFamilyLock(context, invitation.familyId, async ({ db, writeRows }) => {
    await lockUserWithoutFamily(db, user.id);
    await deleteInvitation({ ...context, db }, { id: invitationId, email: user.email });
    await writeRows({ members: [createMember(user, 'PARENT', context.clock.now().toISOString())] });
  });
}
