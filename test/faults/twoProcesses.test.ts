import { LIVE_NUDGE, LIVE_UNAUTHORIZED_CODE } from '@bank/domain/protocol/live';
import { openLiveSocket } from '../../server/test/support/openLiveSocket';
import { buildLodgement, buildWithdrawal, pushChanges } from '../support/changes';
import { runConcurrently } from '../support/runConcurrently';
import { generateEmail } from '../support/startBackend';
import { waitUntil } from '../support/waitUntil';
import { blockWrites } from './blockWrites';
import { readLedger } from './readLedger';
import { connectToServer, setUpCluster } from '../support/setUpCluster';

const cluster = setUpCluster();
let servers;
let family;
let childId;
let accountId;

beforeAll(async () => {
  // Both find an empty database, and migrate it at the same time.
  servers = await runConcurrently(2, () => cluster.startServer());
});

beforeEach(async () => {
  ({ family, childId, accountId } = await cluster.createFamily(servers[0]));
});

function sendToBothProcesses(requestCount, sendRequest) {
  return runConcurrently(requestCount, (index) =>
    sendRequest(connectToServer(servers[index % 2], family)),
  );
}

test('of 100 simultaneous withdrawals, only those that the balance covers succeed', async () => {
  await pushChanges(family, buildLodgement(accountId, 1000));
  const responses = await sendToBothProcesses(100, (client) =>
    pushChanges(client, buildWithdrawal(accountId, 100)),
  );
  expect(responses.flatMap(({ accepted }) => accepted)).toHaveLength(10);
  expect((await readLedger(family)).balanceMinor).toBe(0);
});

test('simultaneous interest runs pay the month once', async () => {
  await pushChanges(family, buildLodgement(accountId, 120_000));
  const responses = await sendToBothProcesses(4, (client) =>
    client.request('POST', '/interest-runs', { accountIds: [accountId], month: '2024-05' }),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect((await readLedger(family)).balanceMinor).toBe(120_000 + 50 + 100);
});

test('a write on one process nudges a socket on the other', async () => {
  const connection = await openLiveSocket(family);
  await connection.readMessage();
  await pushChanges(connectToServer(servers[1], family), buildLodgement(accountId, 100));
  expect(await connection.readMessage()).toBe(LIVE_NUDGE);
});

test('signing out on one process closes the socket on the other', async () => {
  const connection = await openLiveSocket(family);
  await connection.readMessage();
  await connectToServer(servers[1], family).requestJson('DELETE', '/auth/session');
  expect(await connection.closeCode).toBe(LIVE_UNAUTHORIZED_CODE);
});

test('the limit on sign-in codes is shared', async () => {
  const email = generateEmail();
  const responses = await sendToBothProcesses(10, (client) =>
    client.request('POST', '/auth/code', { email }),
  );
  expect(responses.filter(({ ok }) => ok)).toHaveLength(5);
});

test('two processes that start after weeks of downtime pay each payday once', async () => {
  await family.upsertRows('schedules', [
    { childId, amountMinor: 250, every: 'WEEK', startDate: '2199-01-01' },
  ]);
  // The built server has no settable clock, so the schedule is moved into the past instead.
  await cluster.database.query(
    'update schedules set start_date = current_date - 17, next_payday = current_date - 17',
  );
  const block = await blockWrites(cluster.database);
  const restartedServers = await runConcurrently(2, () => cluster.startServer());
  await block.waitForBlockedWrites(2);

  await block.release();
  await waitUntil(async () => (await readLedger(family)).balanceMinor > 0);
  await Promise.all(restartedServers.map((server) => server.stop()));

  expect(await readLedger(family)).toMatchObject({
    transactionIds: { length: 3 },
    balanceMinor: 750,
  });
});
