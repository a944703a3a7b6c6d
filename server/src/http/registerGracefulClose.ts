import type { FastifyInstance } from 'fastify';

const SWEEP_INTERVAL_MS = 50;

/**
 * `server.close()` waits for requests in flight, but drops only the connections that are idle when
 * it is called. This drops each of the others once its response is sent.
 */
export function registerGracefulClose(server: FastifyInstance): void {
  let sweepTimer: NodeJS.Timeout | undefined;
  server.addHook('preClose', async () => {
    sweepTimer = setInterval(() => server.server.closeIdleConnections(), SWEEP_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(sweepTimer));
}
