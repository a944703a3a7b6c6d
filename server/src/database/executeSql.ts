import { CompiledQuery } from 'kysely';
import type { Db } from './Tables';

/** Runs `text` without the query builder, for generated statements and those of every request. */
export async function executeSql<Row>(db: Db, text: string, values: unknown[]): Promise<Row[]> {
  const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(text, values));
  return rows;
}

/** Adds a value to a statement's parameters, and returns its placeholder, such as `$2`. */
export type BindValue = (value: unknown) => string;

export function createParameters(): { values: unknown[]; bind: BindValue } {
  const values: unknown[] = [];
  return { values, bind: (value) => `$${values.push(value)}` };
}
