import { type Kysely, sql } from 'kysely';
import { createSyncedTable } from './createSyncedTable';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table transactions add counterpart_id uuid;

    alter table families
      add auto_interest boolean not null default false,
      add auto_interest_through text collate "C";

    ${createSyncedTable(
      'schedules',
      `child_id uuid not null,
      amount_minor bigint not null,
      scale smallint not null,
      every text not null,
      start_date date not null,
      savings_percent smallint not null,
      paused boolean not null,
      paid_through date,
      next_payday date,
      foreign key (child_id, family_id) references children on delete cascade`,
    )};
    create index schedules_by_next_payday on schedules (next_payday) where not deleted;
  `.execute(db);
}
