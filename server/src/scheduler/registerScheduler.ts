import { MINUTE_MS } from '@bank/domain/calendar/durations';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../ServerContext';
import { runDueWork } from './runDueWork';

const PASS_INTERVAL_MS = MINUTE_MS;

/** Runs `runDueWork` when the server is ready, and then once a minute until it closes. */
export function registerScheduler(server: FastifyInstance, context: ServerContext): void {
  const shutdown = new AbortController();
  let currentPass: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  function startPass(): void {
    currentPass ??= runDueWork(context, shutdown.signal)
      .catch((error: unknown) => context.log.error({ err: error }, 'Scheduler pass failed'))
      .finally(() => {
        currentPass = undefined;
      });
  }

  server.addHook('onReady', async () => {
    startPass();
    timer = setInterval(startPass, PASS_INTERVAL_MS);
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    shutdown.abort();
    await currentPass;
  });
}
