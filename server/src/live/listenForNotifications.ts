import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/createDatabase';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 30_000;

interface ListenOptions {
  /** By channel name. */
  handlers: Record<string, (payload: string) => void>;
  /** Called on each connection. Notifications sent while disconnected are lost. */
  onConnect(): void;
  log: FastifyBaseLogger;
  signal: AbortSignal;
}

/** Holds one LISTEN connection. Rejects when it fails or `signal` aborts. */
async function listenOnce(
  database: Database,
  { handlers, onConnect, signal }: ListenOptions,
): Promise<void> {
  const client = database.createClient();
  const failure = new AbortController();
  client.on('error', () => failure.abort());
  client.on('notification', ({ channel, payload = '' }) => handlers[channel]?.(payload));
  const interruption = AbortSignal.any([signal, failure.signal]);

  try {
    await client.connect();
    for (const channel of Object.keys(handlers)) await client.query(`listen ${channel}`);
    onConnect();
    for (;;) {
      await sleep(PROBE_INTERVAL_MS, undefined, { signal: interruption });
      // A connection that only listens does not detect a half-open socket.
      await client.query('select 1');
    }
  } finally {
    await client.end();
  }
}

/** Listens, and reconnects after any failure. Resolves once `options.signal` has aborted. */
export async function listenForNotifications(
  database: Database,
  options: ListenOptions,
): Promise<void> {
  let isOutageLogged = false;
  function onConnect(): void {
    isOutageLogged = false;
    options.onConnect();
  }

  while (!options.signal.aborted) {
    try {
      await listenOnce(database, { ...options, onConnect });
    } catch (error) {
      if (options.signal.aborted) return;
      if (!isOutageLogged) options.log.warn({ err: error }, 'LISTEN connection lost; reconnecting');
      isOutageLogged = true;
      await sleep(RECONNECT_DELAY_MS);
    }
  }
}
