import { sql } from 'kysely';

/**
 * Returns the DDL of a synced table with the additional `columns`. Applied migrations depend on the
 * result, so change existing tables in a new migration, never here.
 */
export function createSyncedTable(name: string, columns: string) {
  return sql.raw(`
    create table ${name} (
      id uuid not null,
      family_id uuid not null,
      stamp bigint not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted boolean not null,
      ${columns},
      primary key (id, family_id)
    );
    create index ${name}_by_stamp on ${name} (family_id, stamp)
  `);
}
