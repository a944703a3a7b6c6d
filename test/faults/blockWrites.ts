import pg from 'pg';
import type { TestDatabase } from '../support/createTestDatabase';
import { waitUntil } from '../support/waitUntil';

const BLOCKED_CONNECTIONS_SQL = `
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Makes every write of an entry wait inside its open transaction, until `release`. */
export async function blockWrites(database: TestDatabase) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('begin; lock table transactions in share mode');

  return {
    waitForBlockedWrites: (count: number) =>
      waitUntil(async () => (await database.query(BLOCKED_CONNECTIONS_SQL)).length >= count),
    release: () => client.end(),
  };
}
