import { type Kysely, sql } from 'kysely';
import { createSyncedTable } from './createSyncedTable';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions
      alter user_id drop not null,
      add family_id uuid,
      add child_id uuid,
      add foreign key (child_id, family_id) references children match full on delete cascade,
      add check ((user_id is null) <> (child_id is null));
    create index sessions_by_child on sessions (family_id, child_id);

    create function end_child_sessions() returns trigger language plpgsql as $$
    begin
      delete from sessions where family_id = new.family_id and child_id = new.id;
      return null;
    end $$;
    create trigger child_deleted after update on children
      for each row when (new.deleted) execute function end_child_sessions();

    ${createSyncedTable(
      'jobs',
      `child_id uuid,
      title text not null,
      amount_minor bigint not null,
      scale smallint not null,
      repeat text not null,
      paid_week date,
      foreign key (family_id) references families (id) on delete cascade,
      foreign key (child_id, family_id) references children on delete cascade`,
    )};

    ${createSyncedTable(
      'requests',
      `child_id uuid not null,
      kind text not null,
      amount_minor bigint not null,
      scale smallint not null,
      note text not null,
      emoji text,
      job_id uuid,
      week date,
      status text not null,
      reply text not null,
      decided_on date,
      foreign key (child_id, family_id) references children on delete cascade`,
    )};
    create index requests_waiting on requests (family_id) where status = 'WAITING' and not deleted;
  `.execute(db);
}
