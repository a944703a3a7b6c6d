import { randomBytes } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  runQuery,
} from '../../dev/postgres';

export interface TestDatabase {
  url: string;
  query<Row extends QueryResultRow>(statement: string, parameters?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name. The caller drops it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `children_savings_test_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabaseIfMissing(name);
  return {
    url,
    query: (statement, parameters) => runQuery(url, statement, parameters),
    drop: () => dropDatabase(name),
  };
}
