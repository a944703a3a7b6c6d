import { execFileSync } from 'node:child_process';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildLodgement, pullPage, pushChanges } from '../support/changes';
import { readLedger } from './readLedger';
import { connectToServer, setUpCluster } from '../support/setUpCluster';

const cluster = setUpCluster();
let restoredDatabase;
let client;
let accountId;
let savedChange;
let savedCursor;
let lostCursor;

beforeAll(async () => {
  const created = await cluster.createFamily(await cluster.startServer());
  accountId = created.accountId;
  savedChange = buildLodgement(accountId, 100);
  await pushChanges(created.family, savedChange);
  savedCursor = (await pullPage(created.family)).cursor;

  const backup = execFileSync('pg_dump', ['--format=custom', cluster.database.url]);

  await pushChanges(created.family, buildLodgement(accountId, 20));
  lostCursor = (await pullPage(created.family)).cursor;

  restoredDatabase = await createTestDatabase();
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${restoredDatabase.url}`],
    { input: backup },
  );
  client = connectToServer(
    await cluster.startServer({ databaseUrl: restoredDatabase.url }),
    created.family,
  );
});

afterAll(() => restoredDatabase.drop());

test('the restored database has the sessions and entries of the backup', async () => {
  expect(await readLedger(client)).toEqual({
    transactionIds: [savedChange.row.id],
    balanceMinor: 100,
  });
});

test('a device that saw newer data is told to fetch everything again', async () => {
  expect(await pullPage(client, lostCursor)).toMatchObject({
    reset: true,
    transactions: [{ amountMinor: 100 }],
  });
});

describe("once a new write has moved the family's clock past the lost cursor", () => {
  beforeAll(() => pushChanges(client, buildLodgement(accountId, 3)));

  test('that device is still told', async () => {
    expect(await pullPage(client, lostCursor)).toMatchObject({
      reset: true,
      transactions: [{ amountMinor: 100 }, { amountMinor: 3 }],
    });
  });

  test('a device that saw nothing newer gets only the new write', async () => {
    expect(await pullPage(client, savedCursor)).toMatchObject({
      reset: false,
      transactions: [{ amountMinor: 3 }],
    });
  });
});
