import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError, isTransientError } from './DatabaseUnavailableError';

const MAX_PREPARED_STATEMENT_COUNT = 300;
const MAX_PREPARED_PARAMETER_COUNT = 100;

/** `pg` discards a failed connection itself, and the query that used it rejects with the error. */
function ignoreConnectionError(): void {}

/** Combines the statements of one tick into one system call. */
function corkUntilNextTick({ connection }: pg.PoolClient): void {
  connection.stream.cork();
  process.nextTick(() => connection.stream.uncork());
}

/**
 * Adapts a `pg` pool for Kysely. It names each statement, so that PostgreSQL parses and plans it once
 * for each connection, and reports connection failures as `DatabaseUnavailableError`.
 */
export function createPreparingPool(config: pg.PoolConfig): PostgresPool {
  const pool = new pg.Pool(config);
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETER_COUNT) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch((error: Error) => {
      throw new DatabaseUnavailableError(error);
    });
    let hasFailed = false;

    function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      const name = getStatementName(text, values.length);
      corkUntilNextTick(client);
      // `pg` copies a config object by property descriptors, which is slow, so it holds the minimum.
      return client.query(name ? { name, text } : text, values).catch((error: Error) => {
        if (!isTransientError(error)) throw error;
        hasFailed = true;
        throw new DatabaseUnavailableError(error);
      });
    }

    return {
      // Kysely uses the cursor overload of `query` only for `stream()`, which is not configured.
      query: query as unknown as PostgresPoolClient['query'],
      release: (shouldDestroy?: boolean) => client.release(shouldDestroy || hasFailed),
    };
  }

  return { connect, end: () => pool.end() };
}
