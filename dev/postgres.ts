import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_PORT = 5432;
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE = 'postgres';

/** Prefers the Unix socket, where both peer and trust authentication work without a password. */
function getLocalServerUrl(): string {
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${DEFAULT_PORT}`),
  );
  const host = encodeURIComponent(socketDirectory ?? '127.0.0.1');
  return `postgresql://${host}:${DEFAULT_PORT}`;
}

/**
 * Returns the URL of `databaseName` on the server in DATABASE_URL, or else on the local server.
 * The database that DATABASE_URL itself names is never opened, since it may hold real data.
 */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || getLocalServerUrl());
  url.pathname = `/${databaseName}`;
  // pg reads its default user from $USER, which can be unset where psql still works.
  url.username ||= encodeURIComponent(userInfo().username);
  return url.href;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    const result = await client.query<Row>(statement, parameters);
    return result.rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(statement: string, parameters?: unknown[]) {
  return runQuery(getDatabaseUrl(MAINTENANCE_DATABASE), statement, parameters);
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const rows = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
