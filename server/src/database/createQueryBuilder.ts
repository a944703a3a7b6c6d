import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Db, Tables } from './Tables';

const PLUGINS = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

export function createQueryBuilder(pool: PostgresPool): Db {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: PLUGINS });
}
