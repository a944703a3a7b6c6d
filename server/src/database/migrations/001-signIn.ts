import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      device_name text not null,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index sessions_by_user on sessions (user_id);
    create index sessions_by_last_use on sessions (last_used_at);

    -- A trigger also sees cascaded deletes, so no ended session keeps a socket on any process.
    create function notify_session_ended() returns trigger language plpgsql as $$
    begin
      perform pg_notify('session_changed', old.id::text);
      return null;
    end $$;
    create trigger session_ended after delete on sessions
      for each row execute function notify_session_ended();

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      guess_count integer not null,
      expires_at timestamptz not null
    );

    create table attempts (
      key_hash text primary key,
      expiry_times timestamptz[] not null,
      expires_at timestamptz not null
    );
    create index attempts_by_expiry on attempts (expires_at);
  `.execute(db);
}
