import { on, once } from 'node:events';
import { LIVE_PATH } from '@bank/domain/protocol/live';
import { type ClientOptions, WebSocket } from 'ws';
import { type ApiClient, getAccessToken } from '../../../dev/api/apiClient';

/** Opens the live-update socket of `serverUrl`, and sends nothing. */
export async function connectSocket(serverUrl: string, options?: ClientOptions) {
  const socket = new WebSocket(`${serverUrl}${LIVE_PATH}`, options);
  const messages = on(socket, 'message', { close: ['close'] });
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    socket,
    closeCode,
    /** Returns the oldest unread message, or null once the socket has closed and none is left. */
    async readMessage(): Promise<string | null> {
      const { done, value } = await messages.next();
      return done ? null : String(value[0]);
    },
  };
}

/** Opens the live-update socket and sends the token of `client`. */
export async function openLiveSocket(client: ApiClient, options?: ClientOptions) {
  const connection = await connectSocket(client.serverUrl, options);
  const accessToken = getAccessToken(client);
  connection.socket.send(JSON.stringify({ accessToken }));
  return connection;
}
