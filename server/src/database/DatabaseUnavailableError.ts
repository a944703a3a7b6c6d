import pg from 'pg';

/** SQLSTATE prefixes: connection, timeouts, rollback, resources, shutdown, read-only standby. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25P03|55P03|40|53|57|25006)/;

/** PostgreSQL was unreachable or could not serve a valid statement. A retry may succeed. */
export class DatabaseUnavailableError extends Error {
  readonly code: string | undefined;

  constructor(cause: NodeJS.ErrnoException) {
    // Node reports a refusal on several addresses as an AggregateError with an empty message.
    super(cause.message || cause.code, { cause });
    this.code = cause.code;
  }
}

/** Whether `error`, thrown by a query, describes the connection rather than the statement. */
export function isTransientError(error: Error): boolean {
  return !(error instanceof pg.DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
}
