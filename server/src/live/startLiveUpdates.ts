import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/createDatabase';
import { executeSql } from '../database/executeSql';
import { listenForNotifications } from './listenForNotifications';

const NOTIFY_DELAY_MS = 20;
/** A NOTIFY payload holds fewer than 8,000 bytes. */
const IDS_PER_NOTIFICATION = 200;

export interface LiveUpdates {
  /** Emits a family's id after a commit on any process that changed its rows. */
  familyEvents: EventEmitter;
  /** Emits a session's id when it may have ended, joined a family or missed a nudge. */
  sessionEvents: EventEmitter;
  nudgeFamily(familyId: string): void;
  stop(): Promise<void>;
}

export function startLiveUpdates(database: Database, log: FastifyBaseLogger): LiveUpdates {
  const processId = randomUUID();
  const familyEvents = new EventEmitter().setMaxListeners(0);
  const sessionEvents = new EventEmitter().setMaxListeners(0);
  const pendingFamilyIds = new Set<string>();
  const shutdown = new AbortController();
  let notifyTimer: NodeJS.Timeout | undefined;

  // NOTIFY inside a write's transaction would serialise the commits of all families.
  async function notifyOtherProcesses(): Promise<void> {
    clearTimeout(notifyTimer);
    notifyTimer = undefined;
    const familyIds = [...pendingFamilyIds];
    pendingFamilyIds.clear();
    try {
      while (familyIds.length > 0) {
        const payload = [processId, ...familyIds.splice(0, IDS_PER_NOTIFICATION)].join(' ');
        await executeSql(database.db, `select pg_notify('family_changed', $1)`, [payload]);
      }
    } catch (error) {
      log.warn(
        { err: error },
        'NOTIFY failed; devices on other processes update at their next pull',
      );
    }
  }

  const listening = listenForNotifications(database, {
    handlers: {
      family_changed(payload) {
        const [senderId, ...familyIds] = payload.split(' ');
        if (senderId === processId) return;
        for (const familyId of familyIds) familyEvents.emit(familyId);
      },
      // Sent by the triggers on `sessions` and `members`.
      session_changed: (sessionId) => sessionEvents.emit(sessionId),
    },
    onConnect() {
      for (const sessionId of sessionEvents.eventNames()) sessionEvents.emit(sessionId);
    },
    log,
    signal: shutdown.signal,
  });

  return {
    familyEvents,
    sessionEvents,
    nudgeFamily(familyId) {
      familyEvents.emit(familyId);
      pendingFamilyIds.add(familyId);
      notifyTimer ??= setTimeout(notifyOtherProcesses, NOTIFY_DELAY_MS);
    },
    async stop() {
      shutdown.abort();
      await Promise.all([listening, notifyOtherProcesses()]);
    },
  };
}
