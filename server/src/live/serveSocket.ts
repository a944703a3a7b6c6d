import { LIVE_NUDGE, LIVE_UNAUTHORIZED_CODE, liveHelloSchema } from '@bank/domain/protocol/live';
import type { WebSocket } from '@fastify/websocket';
import type { ServerContext } from '../ServerContext';
import type { TokenClaims } from '../sessions/accessTokens';
import { findSession } from '../sessions/findSession';

/** The registered WebSocket close code "Try Again Later". */
export const TRY_AGAIN_LATER_CODE = 1013;

function parseAccessToken(message: string): string | null {
  try {
    return liveHelloSchema.parse(JSON.parse(message)).accessToken;
  } catch {
    return null;
  }
}

/** Nudges `socket` for its session's family, and closes it when the session ends. */
function subscribeSocket(context: ServerContext, socket: WebSocket, claims: TokenClaims): void {
  const { familyEvents, sessionEvents } = context.liveUpdates;
  const sendNudge = () => socket.send(LIVE_NUDGE);
  let familyId: string | null = null;

  async function checkSession(): Promise<void> {
    try {
      const session = await findSession(context, claims);
      if (!session) return socket.close(LIVE_UNAUTHORIZED_CODE);
      if (socket.readyState !== socket.OPEN) return;
      if (familyId === null && session.familyId !== null) {
        familyId = session.familyId;
        familyEvents.on(familyId, sendNudge);
      }
      sendNudge();
    } catch (error) {
      context.log.warn({ err: error }, "Checking a socket's session failed");
      socket.close(TRY_AGAIN_LATER_CODE);
    }
  }

  // Subscribing before the first check leaves no interval in which a sign-out could be missed.
  sessionEvents.on(claims.sid, checkSession);
  socket.once('close', () => {
    sessionEvents.off(claims.sid, checkSession);
    if (familyId !== null) familyEvents.off(familyId, sendNudge);
  });
  void checkSession();
}

/** Waits for the first message of `socket`, which must carry a valid access token. */
export function serveSocket(context: ServerContext, socket: WebSocket): void {
  const { accessTokens, limits, liveUpdates } = context;
  const helloTimer = setTimeout(() => socket.terminate(), limits.socketHelloTimeoutMs);
  socket.once('close', () => clearTimeout(helloTimer));

  socket.once('message', async (message) => {
    clearTimeout(helloTimer);
    const accessToken = parseAccessToken(String(message));
    const claims = accessToken && (await accessTokens.verifyToken(accessToken));
    if (socket.readyState !== socket.OPEN) return;
    if (!claims) return socket.close(LIVE_UNAUTHORIZED_CODE);
    if (liveUpdates.sessionEvents.listenerCount(claims.sid) >= limits.socketsPerSession) {
      return socket.close(TRY_AGAIN_LATER_CODE, 'Too many sockets for this session');
    }
    subscribeSocket(context, socket, claims);
  });
}
