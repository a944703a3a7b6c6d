import { type Kysely, sql } from 'kysely';
import { createSyncedTable } from './createSyncedTable';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table family_clocks (
      family_id uuid primary key,
      last_stamp bigint not null default 0,
      row_count integer not null default 0
    );

    create table stamp_ranges (
      family_id uuid not null references family_clocks on delete cascade,
      first_stamp bigint not null,
      last_stamp bigint not null,
      primary key (family_id, last_stamp)
    );

    create table receipts (
      family_id uuid not null references family_clocks on delete cascade,
      id uuid not null,
      actor_id uuid not null,
      kind text not null,
      verdict jsonb not null,
      primary key (family_id, id, actor_id, kind)
    );

    ${createSyncedTable(
      'families',
      `owner_user_id uuid not null,
      bank_name text not null,
      currency text not null,
      time_zone text not null,
      everyday_rate numeric(5, 2) not null,
      savings_rate numeric(5, 2) not null,
      bonus_rate numeric(5, 2) not null,
      finest_scale smallint not null,
      unique (id),
      check (id = family_id),
      foreign key (family_id) references family_clocks on delete cascade`,
    )};

    ${createSyncedTable(
      'members',
      `role text not null,
      name text not null,
      email text,
      foreign key (family_id) references families (id) on delete cascade`,
    )};
    create unique index members_one_family_per_user on members (id) where not deleted;

    -- Moves the open sockets of a user who sets up or joins a family to that family.
    create function notify_member_added() returns trigger language plpgsql as $$
    begin
      perform pg_notify('session_changed', id::text) from sessions where user_id = new.id;
      return null;
    end $$;
    create trigger member_added after insert on members
      for each row execute function notify_member_added();

    ${createSyncedTable(
      'children',
      `name text not null,
      colour text not null,
      foreign key (family_id) references families (id) on delete cascade`,
    )};

    ${createSyncedTable(
      'accounts',
      `child_id uuid not null,
      type text not null,
      balance_minor bigint not null check (balance_minor >= 0),
      scale smallint not null,
      foreign key (child_id, family_id) references children on delete cascade`,
    )};

    ${createSyncedTable(
      'interest_runs',
      `account_id uuid not null,
      month text collate "C" not null,
      opening_minor bigint not null,
      closing_before_minor bigint not null,
      base_rate numeric(5, 2) not null,
      bonus_rate numeric(5, 2) not null,
      bonus_applied boolean not null,
      base_minor bigint not null,
      bonus_minor bigint not null,
      scale smallint not null,
      rounding_scale smallint not null,
      posted_at timestamptz not null,
      foreign key (account_id, family_id) references accounts on delete cascade`,
    )};
    create unique index interest_runs_one_per_month on interest_runs (account_id, month, family_id)
      where not deleted;

    ${createSyncedTable(
      'transactions',
      `account_id uuid not null,
      kind text not null,
      amount_minor bigint not null check (amount_minor > 0),
      scale smallint not null,
      date date not null,
      note text not null,
      interest_run_id uuid,
      author_id uuid,
      foreign key (account_id, family_id) references accounts on delete cascade`,
    )};
    create index transactions_by_date on transactions (account_id, date);
  `.execute(db);
}
