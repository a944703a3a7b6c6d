import { sql } from 'kysely';
import { TooManyRequestsError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';

/** At most `maxCount` attempts by one subject in any period of `windowMs`. */
export interface AttemptLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Inside a transaction, pass `{ ...context, db: transaction }`. */
type AttemptContext = Pick<ServerContext, 'db' | 'clock' | 'hashSecret'>;

function hashKey(context: AttemptContext, limit: AttemptLimit, subject: string): string {
  return context.hashSecret(`attempt:${limit.name}:${subject}`);
}

/**
 * Records an attempt by `subject`, or throws `TooManyRequestsError` when `limit` is reached. A single
 * statement checks and counts, so the limit is exact across concurrent requests and processes.
 */
export async function consumeAttempt(
  context: AttemptContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const keyHash = hashKey(context, limit, subject);
  const now = context.clock.now();
  const expiresAt = new Date(now.getTime() + limit.windowMs);
  const unexpiredTimes = sql`array(
    select expiry from unnest(attempts.expiry_times) as expiry where expiry > ${now}
  )`;

  const { numAffectedRows } = await sql`
    insert into attempts (key_hash, expiry_times, expires_at)
    values (${keyHash}, array[${expiresAt}::timestamptz], ${expiresAt})
    on conflict (key_hash) do update
      set expiry_times = ${unexpiredTimes} || excluded.expiry_times, expires_at = excluded.expires_at
      where cardinality(${unexpiredTimes}) < ${limit.maxCount}
  `.execute(context.db);
  if (numAffectedRows) return;

  const counter = await context.db
    .selectFrom('attempts')
    .select('expiryTimes')
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();
  const retryAt = counter?.expiryTimes[0] ?? expiresAt;
  throw new TooManyRequestsError(
    Math.max(1, Math.ceil((retryAt.getTime() - now.getTime()) / 1000)),
  );
}

/** Removes the latest attempt by `subject`, for limits that count only failures. */
export async function refundAttempt(
  context: AttemptContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await context.db
    .updateTable('attempts')
    .set({ expiryTimes: sql`expiry_times[:cardinality(expiry_times) - 1]` })
    .where('keyHash', '=', hashKey(context, limit, subject))
    .execute();
}
