import { once } from 'node:events';
import { LIVE_NUDGE, LIVE_UNAUTHORIZED_CODE } from '@bank/domain/protocol/live';
import { createFamily } from '../../dev/api/familyClient';
import { runConcurrently } from '../../test/support/runConcurrently';
import { connectSocket, openLiveSocket } from './support/openLiveSocket';
import { setUpTestServer } from './support/setUpTestServer';

const CLOSE_CODES = { abnormal: 1006, messageTooBig: 1009, tryAgainLater: 1013 };

/** Opens a socket and reads the nudge that confirms its token. */
async function openConfirmedSocket(client, options?) {
  const connection = await openLiveSocket(client, options);
  expect(await connection.readMessage()).toBe(LIVE_NUDGE);
  return connection;
}

describe('sockets', () => {
  const server = setUpTestServer({ limits: { socketsPerSession: 2, socketsPerProcess: 4 } });

  afterEach(async () => {
    for (const socket of server.fastify.websocketServer.clients) {
      socket.terminate();
      await once(socket, 'close');
    }
  });

  test("a write nudges the family's sockets and no others", async () => {
    const [family, other] = await runConcurrently(2, () => server.createFamily());
    const connection = await openConfirmedSocket(family);
    const otherConnection = await openConfirmedSocket(await server.signIn(other.email));

    await family.addChild('Ava');
    otherConnection.socket.close();

    expect(await connection.readMessage()).toBe(LIVE_NUDGE);
    expect(await otherConnection.readMessage()).toBeNull();
  });

  test('a socket opened before Setup follows the new family', async () => {
    const user = await server.signIn();
    const connection = await openConfirmedSocket(user);
    const family = await createFamily(user);
    expect(await connection.readMessage()).toBe(LIVE_NUDGE);
    await family.addChild('Ava');
    expect(await connection.readMessage()).toBe(LIVE_NUDGE);
  });

  test.each(['/auth/session', '/family'])('DELETE %s closes the socket', async (path) => {
    const family = await server.createFamily();
    const connection = await openConfirmedSocket(family);
    await family.requestJson('DELETE', path);
    expect(await connection.closeCode).toBe(LIVE_UNAUTHORIZED_CODE);
  });

  test.each(['', 'null', '{"accessToken":7}', '{"accessToken":"a.b.c"}'])(
    'the first message %j closes the socket',
    async (message) => {
      const connection = await connectSocket(server.url);
      connection.socket.send(message);
      expect(await connection.closeCode).toBe(LIVE_UNAUTHORIZED_CODE);
    },
  );

  test('an oversized message closes the socket', async () => {
    const connection = await connectSocket(server.url);
    connection.socket.send('x'.repeat(5000));
    expect(await connection.closeCode).toBe(CLOSE_CODES.messageTooBig);
  });

  test("a socket beyond the session's limit is refused", async () => {
    const family = await server.createFamily();
    await runConcurrently(2, () => openConfirmedSocket(family));
    expect(await (await openLiveSocket(family)).closeCode).toBe(CLOSE_CODES.tryAgainLater);
  });

  test("a socket beyond the process's limit is refused", async () => {
    await runConcurrently(4, () => connectSocket(server.url));
    expect(await (await connectSocket(server.url)).closeCode).toBe(CLOSE_CODES.tryAgainLater);
  });
});

describe('timeouts', () => {
  const server = setUpTestServer({ limits: { socketHelloTimeoutMs: 300, socketHeartbeatMs: 300 } });

  test('a socket that sends no token is dropped', async () => {
    expect(await (await connectSocket(server.url)).closeCode).toBe(CLOSE_CODES.abnormal);
  });

  test('a socket that answers no ping is dropped', async () => {
    const connection = await openLiveSocket(await server.signIn(), { autoPong: false });
    expect(await connection.closeCode).toBe(CLOSE_CODES.abnormal);
  });
});
