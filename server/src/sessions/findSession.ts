import { DAY_MS, MINUTE_MS } from '@bank/domain/calendar/durations';
import type { Actor } from '@bank/domain/family/actor';
import type { User } from '@bank/domain/family/member';
import type { ServerContext } from '../ServerContext';
import type { TokenClaims } from './accessTokens';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Keeps most requests free of a write to the session's row. */
const RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

export interface Session {
  id: string;
  actor: Actor;
  /** Null on a child's device. */
  user: User | null;
  /** Null until the user has set up or joined a family. */
  familyId: string | null;
}

/** A session whose `lastUsedAt` is not later than the result has expired. */
export function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}

/** Resolves verified `claims` to who is asking, and renews the session. Null once it has ended. */
export async function findSession(
  { db, clock, loadSessionRow }: ServerContext,
  claims: TokenClaims,
): Promise<Session | null> {
  const row = await loadSessionRow(claims);
  if (!row) return null;

  const now = clock.now();
  const idleMs = now.getTime() - row.lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs >= RENEWAL_INTERVAL_MS) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', claims.sid)
      .execute();
  }

  return {
    id: claims.sid,
    actor: { id: claims.sub, role: row.role },
    user: row.email === null ? null : { id: claims.sub, email: row.email },
    familyId: row.familyId,
  };
}
