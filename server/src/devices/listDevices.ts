import type { Device } from '@bank/domain/protocol/devices';
import type { ServerContext } from '../ServerContext';
import { getIdleCutoff } from '../sessions/findSession';

async function selectFamilySessions({ db, clock }: ServerContext, familyId: string) {
  const unexpiredSessions = db
    .selectFrom('sessions')
    .select(['sessions.id', 'sessions.deviceName', 'sessions.createdAt', 'sessions.lastUsedAt'])
    .where('sessions.lastUsedAt', '>', getIdleCutoff(clock.now()))
    .orderBy('sessions.lastUsedAt', 'desc');

  const parentSessions = await unexpiredSessions
    .innerJoin('members', 'members.id', 'sessions.userId')
    .select(['members.id as actorId', 'members.role'])
    .where('members.familyId', '=', familyId)
    .where('members.deleted', '=', false)
    .execute();
  const childSessions = await unexpiredSessions
    .select('sessions.childId as actorId')
    .where('sessions.familyId', '=', familyId)
    .$narrowType<{ actorId: string }>()
    .execute();
  return [...parentSessions, ...childSessions.map((row) => ({ ...row, role: 'CHILD' as const }))];
}

/** Lists the family's unexpired sessions: the parents', then the children's. */
export async function listDevices(
  context: ServerContext,
  familyId: string,
  currentSessionId: string,
): Promise<Device[]> {
  const sessions = await selectFamilySessions(context, familyId);
  return sessions.map((session) => ({
    id: session.id,
    name: session.deviceName,
    actor: { id: session.actorId, role: session.role },
    createdAt: session.createdAt.toISOString(),
    lastUsedAt: session.lastUsedAt.toISOString(),
    isCurrent: session.id === currentSessionId,
  }));
}
