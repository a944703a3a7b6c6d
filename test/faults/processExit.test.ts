import { openLiveSocket } from '../../server/test/support/openLiveSocket';
import { buildLodgement, pushChanges } from '../support/changes';
import { waitUntil } from '../support/waitUntil';
import { blockWrites } from './blockWrites';
import { readLedger } from './readLedger';
import { connectToServer, setUpCluster } from '../support/setUpCluster';

const cluster = setUpCluster();
let secondServer;

beforeAll(async () => {
  secondServer = await cluster.startServer();
});

test('SIGKILL amid writes loses nothing acknowledged, and retries double nothing', async () => {
  const server = await cluster.startServer();
  const { family, accountId } = await cluster.createFamily(server);
  const changes = Array.from({ length: 150 }, () => buildLodgement(accountId, 100));
  const unsentChanges = changes.values();
  const acknowledgedIds = [];

  async function sendUntilFailure() {
    for (const change of unsentChanges) {
      await pushChanges(family, change);
      if (acknowledgedIds.push(change.row.id) === 30) await server.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, sendUntilFailure));

  const client = connectToServer(secondServer, family);
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(30);
  expect(acknowledgedIds.length).toBeLessThan(changes.length);
  expect((await readLedger(client)).transactionIds).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
  await pushChanges(client, ...changes);
  expect(await readLedger(client)).toMatchObject({
    transactionIds: { length: 150 },
    balanceMinor: 15_000,
  });
});

test('SIGKILL inside a transaction leaves no part of the write', async () => {
  const server = await cluster.startServer();
  const { family, accountId } = await cluster.createFamily(server);
  const block = await blockWrites(cluster.database);
  const failure = expect(pushChanges(family, buildLodgement(accountId, 100))).rejects.toThrow();

  await block.waitForBlockedWrites(1);
  await server.stop('SIGKILL');
  await block.release();
  await failure;

  const client = connectToServer(secondServer, family);
  const next = buildLodgement(accountId, 7);
  await pushChanges(client, next);
  expect(await readLedger(client)).toEqual({ transactionIds: [next.row.id], balanceMinor: 7 });
});

test('SIGTERM finishes the request in flight, closes sockets and exits with code 0', async () => {
  const server = await cluster.startServer();
  const { family, accountId } = await cluster.createFamily(server);
  const connection = await openLiveSocket(family);
  const block = await blockWrites(cluster.database);
  const response = pushChanges(family, buildLodgement(accountId, 100));
  await block.waitForBlockedWrites(1);

  const exitCode = server.stop('SIGTERM');
  await connection.closeCode;
  await waitUntil(() =>
    family.request('GET', '/health').then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  await block.release();

  expect((await response).accepted).toHaveLength(1);
  expect(await exitCode).toBe(0);
  expect((await readLedger(connectToServer(secondServer, family))).balanceMinor).toBe(100);
});
