import { randomUUID } from 'node:crypto';
import type { Db } from '../database/Tables';
import type { ServerContext } from '../ServerContext';

type SessionHolder = { userId: string } | { child: { id: string; familyId: string } };

/** Starts a session for a user or for a child's device, and returns its access token. */
export async function createSession(
  context: ServerContext,
  db: Db,
  options: SessionHolder & { deviceName?: string },
): Promise<string> {
  const id = randomUUID();
  const now = context.clock.now();
  const isUser = 'userId' in options;
  const holder = isUser
    ? { userId: options.userId }
    : { childId: options.child.id, familyId: options.child.familyId };
  const deviceName = options.deviceName?.trim() || 'Unnamed device';

  await db
    .insertInto('sessions')
    .values({ id, ...holder, deviceName, createdAt: now, lastUsedAt: now })
    .execute();
  return context.accessTokens.signToken({
    sid: id,
    sub: isUser ? options.userId : options.child.id,
  });
}
