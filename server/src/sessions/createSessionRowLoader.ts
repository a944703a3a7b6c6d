import type { Actor } from '@bank/domain/family/actor';
import { executeSql } from '../database/executeSql';
import type { Db } from '../database/Tables';
import type { TokenClaims } from './accessTokens';

interface SessionRow {
  /** The 1-based index of the row's claims in their batch. */
  ordinal: number;
  lastUsedAt: Date;
  email: string | null;
  familyId: string | null;
  role: Actor['role'];
}

type RowsByOrdinal = Map<number, SessionRow>;

export type SessionRowLoader = (claims: TokenClaims) => Promise<SessionRow | undefined>;

// LIMIT forces one key lookup for each session; a plain join may scan `users` and `members`.
const SESSIONS_SQL = `
  select claims.ordinal, session.*
  from unnest($1::uuid[], $2::uuid[]) with ordinality as claims (sid, sub, ordinal), lateral (
    select sessions.last_used_at, users.email,
      coalesce(members.family_id, sessions.family_id) as family_id,
      case when sessions.child_id is null then coalesce(members.role, 'OWNER') else 'CHILD' end as role
    from sessions
    left join users on users.id = sessions.user_id
    left join members on members.id = sessions.user_id and not members.deleted
    where sessions.id = claims.sid and coalesce(sessions.user_id, sessions.child_id) = claims.sub
    limit 1
  ) as session`;

async function selectSessionRows(db: Db, batch: TokenClaims[]): Promise<RowsByOrdinal> {
  const values = [batch.map(({ sid }) => sid), batch.map(({ sub }) => sub)];
  const rows = await executeSql<SessionRow>(db, SESSIONS_SQL, values);
  return new Map(rows.map((row) => [row.ordinal, row]));
}

/**
 * Returns a function that reads the session row of `claims`. Calls that wait for a pooled connection
 * together share one statement. It is sent after the last of them, so no result is stale.
 */
export function createSessionRowLoader(db: Db): SessionRowLoader {
  let waiting: { batch: TokenClaims[]; rows: Promise<RowsByOrdinal> } | undefined;

  function closeBatch(batch: TokenClaims[]): void {
    if (waiting?.batch === batch) waiting = undefined;
  }

  function openBatch() {
    const batch: TokenClaims[] = [];
    const rows = db.connection().execute((connection) => {
      closeBatch(batch);
      return selectSessionRows(connection, batch);
    });
    // A batch that gets no connection must close too.
    return { batch, rows: rows.finally(() => closeBatch(batch)) };
  }

  return async (claims) => {
    waiting ??= openBatch();
    const ordinal = waiting.batch.push(claims);
    const rows = await waiting.rows;
    return rows.get(ordinal);
  };
}
