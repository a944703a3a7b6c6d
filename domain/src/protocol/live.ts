import * as z from 'zod';

/**
 * The live-update WebSocket. The client's first message carries its token, which keeps the token
 * out of URLs and logs. The server sends LIVE_NUDGE on accepting the token and after each change.
 */
export const LIVE_PATH = '/live';

export const liveHelloSchema = z.object({ accessToken: z.string().max(2000) });

export const LIVE_NUDGE = 'changed';

/** The close code for a missing, invalid or ended session. */
export const LIVE_UNAUTHORIZED_CODE = 4401;
