import { Migrator } from 'kysely';
import * as signIn from './migrations/001-signIn';
import * as bank from './migrations/002-bank';
import * as pocketMoney from './migrations/003-pocketMoney';
import * as goals from './migrations/004-goals';
import * as family from './migrations/005-family';
import * as imports from './migrations/006-imports';
import * as invitationsAndPairings from './migrations/007-invitationsAndPairings';
import type { Db } from './Tables';

const MIGRATIONS = {
  '001-signIn': signIn,
  '002-bank': bank,
  '003-pocketMoney': pocketMoney,
  '004-goals': goals,
  '005-family': family,
  '006-imports': imports,
  '007-invitationsAndPairings': invitationsAndPairings,
};

/** Applies all pending migrations in one transaction. Processes that start together take turns. */
export async function migrateDatabase(db: Db): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
