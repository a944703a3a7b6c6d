import { idSchema } from '@bank/domain/bank/fields';
import { actorSchema } from '@bank/domain/family/actor';
import * as z from 'zod';

const identitySchema = z.object({
  /** Pairs this record with the token, which lives in another store. */
  signInId: idSchema,
  actor: actorSchema,
  /** Null on a child's device. */
  email: z.string().nullable(),
});

const pinSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  failureCount: z.int(),
  lastFailureMs: z.number(),
});

export const sessionRecordSchema = z.object({
  serverUrl: z.string(),
  identity: identitySchema.nullable(),
  /** The server answered 401. `identity` stays, because its outbox and the child lock do. */
  isExpired: z.boolean(),
  pin: pinSchema.nullable(),
  lockedChildId: idSchema.nullable(),
});

export type Identity = z.infer<typeof identitySchema>;
export type StoredPin = z.infer<typeof pinSchema>;
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export type SessionEvent =
  | { type: 'serverChanged'; serverUrl: string }
  | { type: 'signedIn'; serverUrl: string; identity: Identity }
  | { type: 'expired'; signInId: string }
  | { type: 'signedOut' }
  | { type: 'pinSet'; salt: string; hash: string }
  | { type: 'locked'; childId: string }
  | { type: 'pinAttempted'; nowMs: number }
  | { type: 'unlocked' }
  | { type: 'pinReset' };

export function createSessionRecord(serverUrl: string): SessionRecord {
  return { serverUrl, identity: null, isExpired: false, pin: null, lockedChildId: null };
}

/** The child lock refuses every event that would lead to a parent's screens or erase their data. */
export function isBlockedByLock(record: SessionRecord, event: SessionEvent): boolean {
  if (record.lockedChildId === null) return false;
  if (event.type === 'signedIn') return event.identity.email !== record.identity?.email;
  return ['serverChanged', 'signedOut', 'pinSet', 'locked'].includes(event.type);
}

export function reduceSession(record: SessionRecord, event: SessionEvent): SessionRecord {
  const { pin } = record;
  switch (event.type) {
    case 'serverChanged':
      return event.serverUrl === record.serverUrl ? record : createSessionRecord(event.serverUrl);
    case 'signedIn': {
      const { serverUrl, identity } = event;
      const isSameUser =
        serverUrl === record.serverUrl && identity.actor.id === record.identity?.actor.id;
      return {
        ...(isSameUser ? record : createSessionRecord(serverUrl)),
        identity,
        isExpired: false,
      };
    }
    case 'expired':
      return event.signInId === record.identity?.signInId ? { ...record, isExpired: true } : record;
    case 'signedOut':
      return createSessionRecord(record.serverUrl);
    case 'pinSet':
      return {
        ...record,
        pin: { salt: event.salt, hash: event.hash, failureCount: 0, lastFailureMs: 0 },
      };
    case 'locked':
      return pin ? { ...record, lockedChildId: event.childId } : record;
    case 'pinAttempted':
      return {
        ...record,
        pin: pin && { ...pin, failureCount: pin.failureCount + 1, lastFailureMs: event.nowMs },
      };
    case 'unlocked':
      return { ...record, lockedChildId: null, pin: pin && { ...pin, failureCount: 0 } };
    case 'pinReset':
      return { ...record, lockedChildId: null, pin: null };
  }
}
