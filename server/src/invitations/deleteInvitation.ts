import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';

export class InvitationNotFoundError extends HttpError {
  constructor() {
    super(404, 'This invitation has expired, or was withdrawn or answered');
  }
}

/** The owner is authorized by `familyId`, and the invited user by `email`. */
type InvitationFilter = { id: string; familyId: string } | { id: string; email: string };

/** Deletes the unexpired invitation that matches `filter`, or throws status 404. */
export async function deleteInvitation(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  filter: InvitationFilter,
): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('invitations')
    .where((eb) => eb.and(filter))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!numDeletedRows) throw new InvitationNotFoundError();
}
