import { LIVE_NUDGE, LIVE_UNAUTHORIZED_CODE } from '@bank/domain/protocol/live';
import { openLiveSocket } from '../../server/test/support/openLiveSocket';
import { buildLodgement, pullPage, pushChanges } from '../support/changes';
import { waitUntil } from '../support/waitUntil';
import { blockWrites } from './blockWrites';
import { readLedger } from './readLedger';
import { setUpCluster } from '../support/setUpCluster';
import { startDatabaseProxy } from './startDatabaseProxy';

const cluster = setUpCluster();
let proxy;
let server;
let family;
let accountId;

beforeAll(async () => {
  proxy = await startDatabaseProxy(cluster.database.url);
  server = await cluster.startServer({ databaseUrl: proxy.url });
});

beforeEach(async () => {
  ({ family, accountId } = await cluster.createFamily(server));
});

afterAll(() => proxy.stop());

async function endOutage() {
  proxy.restoreConnections();
  await waitUntil(async () => (await family.request('GET', '/health')).ok);
}

test('requests get 503 during an outage, and succeed after it', async () => {
  proxy.cutConnections();
  expect((await family.request('GET', '/health')).status).toBe(503);
  expect((await family.request('GET', '/sync')).status).toBe(503);
  await endOutage();
  expect((await family.request('GET', '/sync')).status).toBe(200);
});

test('a write cut off inside its transaction gets 503, and its retry applies it once', async () => {
  const change = buildLodgement(accountId, 100);
  const block = await blockWrites(cluster.database);
  const response = family.request('POST', '/sync', { upserts: [change] });
  await block.waitForBlockedWrites(1);

  proxy.cutConnections();
  await block.release();

  expect((await response).status).toBe(503);
  await endOutage();
  expect((await readLedger(family)).balanceMinor).toBe(0);
  await pushChanges(family, change);
  expect((await readLedger(family)).balanceMinor).toBe(100);
});

test('an interest run whose COMMIT reply is lost gets 503, and its retry gets the stored run', async () => {
  const body = { accountIds: [accountId], month: '2024-05', requestId: crypto.randomUUID() };

  proxy.dropNextCommitReply();
  expect((await family.request('POST', '/interest-runs', body)).status).toBe(503);

  const runs = await family.pullRows('interestRuns');
  expect(runs).toHaveLength(1);
  expect(await family.requestJson('POST', '/interest-runs', body)).toEqual({ runs });
});

test('an open socket is nudged after an outage, in case it missed a change', async () => {
  const connection = await openLiveSocket(family);
  await connection.readMessage();
  proxy.cutConnections();
  await endOutage();
  expect(await connection.readMessage()).toBe(LIVE_NUDGE);
});

test('the socket of a session that ended during an outage is closed after it', async () => {
  const { actor } = await pullPage(family);
  const connection = await openLiveSocket(family);
  await connection.readMessage();

  proxy.cutConnections();
  await cluster.database.query('delete from sessions where user_id = $1', [actor.id]);
  await endOutage();

  expect(await connection.closeCode).toBe(LIVE_UNAUTHORIZED_CODE);
});
