import { LIVE_PATH } from '@bank/domain/protocol/live';
import type { WebSocket } from '@fastify/websocket';
import type { Api } from '../http/Api';
import type { ServerContext } from '../ServerContext';
import { serveSocket, TRY_AGAIN_LATER_CODE } from './serveSocket';

export function registerLiveRoute(api: Api, context: ServerContext): void {
  const sockets = api.websocketServer.clients;
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  // Detects dead peers, and keeps proxies from closing an idle socket.
  function sendHeartbeats(): void {
    for (const socket of sockets) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }
  const heartbeatTimer = setInterval(sendHeartbeats, context.limits.socketHeartbeatMs).unref();

  api.addHook('preClose', async () => {
    clearInterval(heartbeatTimer);
    // A closing handshake with an unresponsive peer would delay the shutdown by 30 s.
    for (const socket of sockets) socket.terminate();
  });

  // Public because browsers cannot set headers on a WebSocket: `serveSocket` checks the token.
  api.get(LIVE_PATH, { websocket: true, config: { access: 'public' } }, (socket) => {
    if (sockets.size > context.limits.socketsPerProcess) {
      return socket.close(TRY_AGAIN_LATER_CODE, 'Too many sockets on this server');
    }
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    serveSocket(context, socket);
  });
}
