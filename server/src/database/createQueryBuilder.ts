import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  PostgresQueryCompiler,
} from 'kysely';
import type { Db, Tables } from './Tables';

const PLUGINS = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
const QUERY_COMPILER = new PostgresQueryCompiler();

/** Each pipelined transaction has its own query builder, and a compiler is slow to construct. */
class SharedCompilerDialect extends PostgresDialect {
  override createQueryCompiler() {
    return QUERY_COMPILER;
  }
}

export function createQueryBuilder(pool: PostgresPool): Db {
  return new Kysely<Tables>({ dialect: new SharedCompilerDialect({ pool }), plugins: PLUGINS });
}
