import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pullResponseSchema } from '@bank/domain/protocol/sync';
import { buildWithdrawal, pullPage, pushChanges } from '../../test/support/changes';
import { createTestDatabase } from '../../test/support/createTestDatabase';
import { startTestServer } from './support/startTestServer';

const FIRST_FORMAT_ROWS = {
  families: [{ bankName: 'Maple Bank', savingsRate: 3 }],
  children: [{ name: 'Ava' }],
  accounts: [{ type: 'EVERYDAY' }, { type: 'SAVINGS', balanceMinor: 10_033 }],
  interestRuns: [{ month: '2024-05', baseMinor: 25, bonusMinor: 8 }],
};

/**
 * Each fixture is a `pg_dump --inserts`, named after its last migration. Every later version must
 * open it, so add new fixtures and never edit these.
 */
const EXPECTED_ROWS = {
  '002-bank': FIRST_FORMAT_ROWS,
  '007-invitationsAndPairings': {
    ...FIRST_FORMAT_ROWS,
    members: [{ role: 'OWNER' }, { role: 'PARENT' }],
    children: [{ name: 'Ava', teachingRate: 5 }],
    imports: [{ rowCount: 1 }],
    schedules: [{ amountMinor: 250, nextPayday: '2024-06-22' }],
    goals: [{ name: 'Bike', emoji: '🚲' }],
    jobs: [{ title: 'Dishes' }],
    requests: [{ note: 'Comic', status: 'WAITING' }],
  },
};

describe.each(Object.entries(EXPECTED_ROWS))('a database saved at %s', (name, expectedRows) => {
  let testDatabase;
  let server;
  let owner;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    await testDatabase.query(await readFile(join(__dirname, 'fixtures', `${name}.sql`), 'utf8'));
    server = await startTestServer({ testDatabase });
    owner = await server.signIn('mum@example.com');
  });

  afterAll(async () => {
    await server.stop();
    await testDatabase.drop();
  });

  test('keeps its rows', async () => {
    expect(pullResponseSchema.parse(await pullPage(owner))).toMatchObject(expectedRows);
  });

  async function pushWithdrawal(date) {
    const [{ accountId }] = (await pullPage(owner)).interestRuns;
    return pushChanges(owner, buildWithdrawal(accountId, 1, { date }));
  }

  test('keeps its closed month', async () => {
    expect((await pushWithdrawal('2024-05-20')).rejected).toMatchObject([
      { reason: 'MONTH_CLOSED' },
    ]);
  });

  test('accepts new entries', async () => {
    expect((await pushWithdrawal('2024-06-01')).accepted).toHaveLength(1);
  });
});
