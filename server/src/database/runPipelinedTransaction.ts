import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { createQueryBuilder } from './createQueryBuilder';
import type { Db } from './Tables';

type Work<Result> = (db: Db) => Promise<Result>;

async function beginAndRun<Result>(client: PostgresPoolClient, work: Work<Result>) {
  const beginning = client.query('begin', []);
  // Each statement of `work` reports this failure instead.
  beginning.catch(() => undefined);
  let hasEnded = false;

  async function query(text: string, values: unknown[]) {
    // A task of `work` can outlive the failure of a concurrent one.
    if (hasEnded) throw new Error('The transaction has ended');
    const [, result] = await Promise.all([beginning, client.query(text, values)]);
    return result;
  }

  const transaction = { query: query as unknown as PostgresPoolClient['query'], release() {} };
  try {
    return await work(createQueryBuilder({ connect: async () => transaction, async end() {} }));
  } finally {
    hasEnded = true;
  }
}

/**
 * Runs `work` in a transaction whose concurrent statements share a round trip; Kysely's own waits
 * for each reply. The first statement is sent together with BEGIN, so it must not be a write.
 */
export async function runPipelinedTransaction<Result>(
  pool: PostgresPool,
  work: Work<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const result = await beginAndRun(client, work);
    await client.query('commit', []);
    return result;
  } catch (error) {
    await client.query('rollback', []);
    throw error;
  } finally {
    client.release();
  }
}
