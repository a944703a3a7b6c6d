import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@bank/domain/calendar/durations';
import { refuseAtLimit } from '@bank/domain/changes/refusal';
import { LIMITS } from '@bank/domain/limits';
import {
  INVITATION_LIFETIME_DAYS,
  INVITATION_MAIL_FAILED_MESSAGE,
  type SentInvitation,
} from '@bank/domain/protocol/invitations';
import { consumeAttempt, refundAttempt } from '../attempts/attemptLimits';
import { withFamilyLock } from '../bank/withFamilyLock';
import { HttpError, RefusalError, UnauthorizedError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';

const MAILS_PER_RECIPIENT = { name: 'invitations-recipient', maxCount: 3, windowMs: DAY_MS };
const MAILS_PER_FAMILY = { name: 'invitations-family', maxCount: 20, windowMs: DAY_MS };
const MAILS_PER_CLIENT = { name: 'invitations-client', maxCount: 100, windowMs: DAY_MS };

type QueryContext = Pick<ServerContext, 'db' | 'clock'>;

interface NewInvitation {
  familyId: string;
  email: string;
  inviterEmail: string;
  clientAddress: string;
}

export async function listSentInvitations(
  { db, clock }: QueryContext,
  familyId: string,
): Promise<SentInvitation[]> {
  const rows = await db
    .selectFrom('invitations')
    .select(['id', 'email', 'expiresAt'])
    .where('familyId', '=', familyId)
    .where('expiresAt', '>', clock.now())
    .orderBy('email')
    .execute();
  return rows.map((row) => ({ ...row, expiresAt: row.expiresAt.toISOString() }));
}

/** Reads only this family's rows, so the result cannot reveal whether `email` has an account. */
async function assertCanInvite(
  context: QueryContext,
  { familyId, email }: NewInvitation,
): Promise<void> {
  const members = await context.db
    .selectFrom('members')
    .select('email')
    .where('familyId', '=', familyId)
    .where('deleted', '=', false)
    .execute();
  if (members.some((member) => member.email === email)) {
    throw new HttpError(409, 'They are already a grown-up in this bank', { field: 'email' });
  }

  const invitations = await listSentInvitations(context, familyId);
  const otherInvitations = invitations.filter((invitation) => invitation.email !== email);
  if (members.length + otherInvitations.length >= LIMITS.memberCount) {
    const message = `A bank can have up to ${LIMITS.memberCount} grown-ups, counting invitations`;
    throw new RefusalError(refuseAtLimit(message));
  }
}

async function sendInvitationMail(
  context: ServerContext,
  { familyId, email, inviterEmail, clientAddress }: NewInvitation,
): Promise<void> {
  const family = await context.db
    .selectFrom('families')
    .select('bankName')
    .where('id', '=', familyId)
    .executeTakeFirst();
  if (!family) throw new UnauthorizedError();

  // Keyed by family too, so that one family can neither block nor observe another's invitations.
  const recipientKey = `${familyId}:${email}`;
  await context.db.transaction().execute(async (db) => {
    await consumeAttempt({ ...context, db }, MAILS_PER_CLIENT, clientAddress);
    await consumeAttempt({ ...context, db }, MAILS_PER_FAMILY, familyId);
    await consumeAttempt({ ...context, db }, MAILS_PER_RECIPIENT, recipientKey);
  });

  try {
    await context.codeSender.sendInvitation(email, { bankName: family.bankName, inviterEmail });
  } catch (error) {
    context.log.error({ err: error }, 'Sending an invitation failed; check SMTP_URL and MAIL_FROM');
    await refundAttempt(context, MAILS_PER_RECIPIENT, recipientKey);
    throw new HttpError(503, INVITATION_MAIL_FAILED_MESSAGE);
  }
}

/** Inviting the same address again renews its invitation. Nothing is stored if the mail fails. */
export async function sendInvitation(
  context: ServerContext,
  invitation: NewInvitation,
): Promise<SentInvitation> {
  const { familyId, email } = invitation;
  await assertCanInvite(context, invitation);
  await sendInvitationMail(context, invitation);

  return withFamilyLock(context, familyId, async ({ db }) => {
    // The lock is not held during the SMTP call, so the first check may be out of date.
    await assertCanInvite({ ...context, db }, invitation);
    const expiresAt = new Date(context.clock.now().getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);
    const { id } = await db
      .insertInto('invitations')
      .values({ id: randomUUID(), familyId, email, expiresAt })
      .onConflict((conflict) => conflict.columns(['familyId', 'email']).doUpdateSet({ expiresAt }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return { id, email, expiresAt: expiresAt.toISOString() };
  });
}
