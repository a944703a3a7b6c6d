import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@bank/domain/calendar/durations';
import { EMPTY_SCOPE } from '@bank/domain/changes/scope';
import { type TokenResponse, WRONG_CODE_MESSAGE } from '@bank/domain/protocol/auth';
import {
  type Pairing,
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
  PAIRING_LIFETIME_MINUTES,
} from '@bank/domain/protocol/pairings';
import { consumeAttempt, refundAttempt } from '../attempts/attemptLimits';
import { withFamilyLock, withMemberLock } from '../bank/withFamilyLock';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { createSession } from '../sessions/createSession';
import type { Membership } from '../sessions/requestIdentity';

const CODES_PER_FAMILY = { name: 'pairings-family', maxCount: 100, windowMs: DAY_MS };
// A wrong guess names no family, so any counter wider than one client would lock other families out.
const FAILURES_PER_CLIENT = { name: 'pairing-failures', maxCount: 20, windowMs: 15 * MINUTE_MS };

function generatePairingCode(): string {
  const pickCharacter = () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)];
  return Array.from({ length: PAIRING_CODE_LENGTH }, pickCharacter).join('');
}

function hashCode(context: ServerContext, code: string): string {
  return context.hashSecret(`pairing:${code}`);
}

/** Returns a new code for `childId`, which replaces any earlier one. */
export async function issuePairingCode(
  context: ServerContext,
  { familyId, actor }: Membership,
  childId: string,
): Promise<Pairing> {
  await consumeAttempt(context, CODES_PER_FAMILY, familyId);

  return withMemberLock(context, { familyId, actor }, async (family) => {
    const child = (await family.loadBank(EMPTY_SCOPE)).children.getLive(childId);
    if (!child) throw new HttpError(404, 'This child is not in this bank');

    const code = generatePairingCode();
    const now = context.clock.now();
    const values = {
      codeHash: hashCode(context, code),
      userId: actor.id,
      expiresAt: new Date(now.getTime() + PAIRING_LIFETIME_MINUTES * MINUTE_MS),
    };
    await family.db
      .insertInto('pairings')
      .values({ familyId, childId, ...values })
      .onConflict((conflict) => conflict.columns(['familyId', 'childId']).doUpdateSet(values))
      .execute();
    return { code, issuedAt: now.toISOString() };
  });
}

/** Invalidates `code` and starts a session for its child. Otherwise throws status 401 or 429. */
export async function redeemPairingCode(
  context: ServerContext,
  { code, deviceName }: { code: string; deviceName?: string },
  clientAddress: string,
): Promise<TokenResponse> {
  await consumeAttempt(context, FAILURES_PER_CLIENT, clientAddress);
  const codeHash = hashCode(context, code);
  const pairing = await context.db
    .selectFrom('pairings')
    .select(['familyId', 'childId'])
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirst();
  if (!pairing) throw new HttpError(401, WRONG_CODE_MESSAGE);

  // The lock orders this against a second use of the code and against the child's deletion.
  return withFamilyLock(context, pairing.familyId, async ({ db, loadBank }) => {
    const { numDeletedRows } = await db
      .deleteFrom('pairings')
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    const child = (await loadBank(EMPTY_SCOPE)).children.getLive(pairing.childId);
    if (!numDeletedRows || !child) throw new HttpError(401, WRONG_CODE_MESSAGE);

    await refundAttempt({ ...context, db }, FAILURES_PER_CLIENT, clientAddress);
    const accessToken = await createSession(context, db, { child, deviceName });
    return { accessToken, actor: { id: child.id, role: 'CHILD' } };
  });
}
