import { type Kysely, sql } from 'kysely';
import { createSyncedTable } from './createSyncedTable';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table children
      add teaching_rate numeric(5, 2),
      add teaching_from text,
      add teaching_cap_minor bigint,
      add scale smallint not null default 2;

    alter table interest_runs add teaching_rate numeric(5, 2), add cap_minor bigint;

    ${createSyncedTable(
      'goals',
      `child_id uuid not null,
      name text not null,
      emoji text not null,
      amount_minor bigint not null,
      scale smallint not null,
      position double precision not null,
      bought_on date,
      foreign key (child_id, family_id) references children on delete cascade`,
    )};
  `.execute(db);
}
