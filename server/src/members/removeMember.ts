import { markDeleted } from '@bank/domain/bank/fields';
import { refuseWithReason } from '@bank/domain/changes/refusal';
import { EMPTY_SCOPE } from '@bank/domain/changes/scope';
import { canRemoveMember } from '@bank/domain/family/permissions';
import { withMemberLock } from '../bank/withFamilyLock';
import { HttpError, RefusalError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import type { Membership } from '../sessions/requestIdentity';

/** Deleting the user cascades to their pairing codes and sessions, which closes their sockets. */
export function removeMember(
  context: ServerContext,
  { familyId, actor }: Membership,
  memberId: string,
): Promise<void> {
  return withMemberLock(context, { familyId, actor }, async (family) => {
    const bank = await family.loadBank({ ...EMPTY_SCOPE, ids: { members: [memberId] } });
    const member = bank.members.getLive(memberId);
    if (!member) throw new HttpError(404, 'They are not in this bank');
    if (!canRemoveMember(actor, member)) throw new RefusalError(refuseWithReason('FORBIDDEN'));

    const timestamp = context.clock.now().toISOString();
    await family.writeRows({ members: [markDeleted({ ...member, email: null }, timestamp)] });
    await family.db.deleteFrom('users').where('id', '=', memberId).execute();
  });
}
