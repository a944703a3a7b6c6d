import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table invitations (
      id uuid primary key,
      family_id uuid not null references families (id) on delete cascade,
      email text not null,
      expires_at timestamptz not null,
      unique (family_id, email)
    );
    create index invitations_by_email on invitations (email);

    -- No row may hold the address of a deleted user, in any family.
    create function delete_received_invitations() returns trigger language plpgsql as $$
    begin
      delete from invitations where email = old.email;
      return null;
    end $$;
    create trigger user_deleted after delete on users
      for each row execute function delete_received_invitations();

    create table pairings (
      family_id uuid not null,
      child_id uuid not null,
      code_hash text not null unique,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null,
      primary key (family_id, child_id),
      foreign key (child_id, family_id) references children on delete cascade
    );
    create index pairings_by_user on pairings (user_id);
  `.execute(db);
}
