import { type Kysely, sql } from 'kysely';
import { createSyncedTable } from './createSyncedTable';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table accounts add interest_paid_through text;

    alter table transactions add import_id uuid;

    ${createSyncedTable(
      'imports',
      `file_name text not null,
      row_count integer not null,
      accounts jsonb not null,
      foreign key (family_id) references families (id) on delete cascade`,
    )};
  `.execute(db);
}
