import { LIVE_NUDGE, LIVE_UNAUTHORIZED_CODE } from '@bank/domain/protocol/live';
import { LiveConnection } from '../../src/sync/LiveConnection';
import { createManualClock } from '../support/createManualClock';

const ABNORMAL_CLOSE_CODE = 1006;

function openConnection() {
  const clock = createManualClock(0);
  const sockets = [];
  const onNudge = jest.fn();
  function openSocket(url, handlers) {
    sockets.push({ url, openedAtMs: clock.now(), ...handlers, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const credentials = { serverUrl: 'https://bank.example.com', accessToken: 'secret' };
  const connection = new LiveConnection({ clock, openSocket }, credentials, onNudge);
  connection.connect();
  return { connection, clock, sockets, onNudge };
}

test('sends the token in the first message, not in the URL', () => {
  const [socket] = openConnection().sockets;
  socket.onOpen();
  expect(socket.url).toBe('wss://bank.example.com/live');
  expect(socket.send).toHaveBeenCalledWith('{"accessToken":"secret"}');
});

test('reconnects with a backoff, which a message resets', () => {
  const { clock, sockets } = openConnection();
  for (const index of [0, 1, 2, 3]) {
    if (index === 3) sockets[index].onMessage(LIVE_NUDGE);
    sockets[index].onClose(ABNORMAL_CLOSE_CODE);
    for (let second = 0; second < 10; second++) clock.advanceTime(1000);
  }
  expect(sockets.map((socket) => socket.openedAtMs)).toEqual([0, 1000, 12_000, 24_000, 31_000]);
});

test('asks for a pull when the server ends the session', () => {
  const { sockets, onNudge } = openConnection();
  sockets[0].onClose(LIVE_UNAUTHORIZED_CODE);
  expect(onNudge).toHaveBeenCalledTimes(1);
});

test('stays closed after disconnecting', () => {
  const { connection, clock, sockets } = openConnection();
  connection.disconnect();
  sockets[0].onClose(ABNORMAL_CLOSE_CODE);
  clock.advanceTime(60_000);
  expect(sockets).toHaveLength(1);
});

test('closes a socket that opens after it was replaced, without sending the token', () => {
  const { connection, sockets } = openConnection();
  connection.connect();
  sockets[0].close.mockClear();
  sockets[0].onOpen();
  expect(sockets[0].close).toHaveBeenCalledTimes(1);
  expect(sockets[0].send).not.toHaveBeenCalled();
});
