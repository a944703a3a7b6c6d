import { DAY_MS, MINUTE_MS } from '@bank/domain/calendar/durations';
import { SIGN_IN_UNAVAILABLE_MESSAGE, WRONG_CODE_MESSAGE } from '@bank/domain/protocol/auth';
import { consumeAttempt, refundAttempt } from '../attempts/attemptLimits';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { generateCode } from './generateCode';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_GUESSES_PER_CODE = 5;

const CODES_PER_EMAIL = { name: 'codes-email', maxCount: 5, windowMs: 15 * MINUTE_MS };
const CODES_PER_CLIENT = { name: 'codes-client', maxCount: 200, windowMs: 15 * MINUTE_MS };
const FAILURES_PER_EMAIL = { name: 'failures-email', maxCount: 20, windowMs: DAY_MS };
const FAILURES_PER_CLIENT = { name: 'failures-client', maxCount: 200, windowMs: 15 * MINUTE_MS };

interface SignInAttempt {
  email: string;
  clientAddress: string;
}

function hashEmail(context: ServerContext, email: string): string {
  return context.hashSecret(`email:${email}`);
}

function hashCode(context: ServerContext, email: string, code: string): string {
  return context.hashSecret(`code:${email}:${code}`);
}

/** Sends a new code, which replaces any earlier one. It never reads whether `email` has a user. */
export async function issueCode(
  context: ServerContext,
  { email, clientAddress }: SignInAttempt,
): Promise<void> {
  await consumeAttempt(context, CODES_PER_CLIENT, clientAddress);
  await consumeAttempt(context, CODES_PER_EMAIL, email);

  const code = generateCode();
  const values = {
    codeHash: hashCode(context, email, code),
    guessCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.db
    .insertInto('signInCodes')
    .values({ emailHash: hashEmail(context, email), ...values })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(values))
    .execute();

  try {
    await context.codeSender.sendCode(email, code);
  } catch (error) {
    context.log.error(
      { err: error },
      'Sending a sign-in code failed; check SMTP_URL and MAIL_FROM',
    );
    await refundAttempt(context, CODES_PER_EMAIL, email);
    throw new HttpError(503, SIGN_IN_UNAVAILABLE_MESSAGE);
  }
}

/** Counts one guess. The update locks the code's row, so concurrent guesses are checked in turn. */
async function checkGuess(context: ServerContext, email: string, code: string): Promise<boolean> {
  const emailHash = hashEmail(context, email);
  const stored = await context.db
    .updateTable('signInCodes')
    .set((eb) => ({ guessCount: eb('guessCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('guessCount', '<', MAX_GUESSES_PER_CODE)
    .where('expiresAt', '>', context.clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (!stored) return false;

  await consumeAttempt(context, FAILURES_PER_EMAIL, email);
  if (stored.codeHash !== hashCode(context, email, code)) return false;

  await refundAttempt(context, FAILURES_PER_EMAIL, email);
  await context.db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
  return true;
}

/** Invalidates `code` if it is the current one for the address. Otherwise throws status 401 or 429. */
export async function redeemCode(
  context: ServerContext,
  { email, clientAddress }: SignInAttempt,
  code: string,
): Promise<void> {
  await consumeAttempt(context, FAILURES_PER_CLIENT, clientAddress);
  const isCorrect = await context.db
    .transaction()
    .execute((db) => checkGuess({ ...context, db }, email, code));
  if (!isCorrect) throw new HttpError(401, WRONG_CODE_MESSAGE);
  await refundAttempt(context, FAILURES_PER_CLIENT, clientAddress);
}
