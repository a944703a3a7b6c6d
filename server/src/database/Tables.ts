import type { RowOf, TableName } from '@bank/domain/bank/tables';
import type { Generated, Kysely } from 'kysely';

/** Kysely may read a synced table, but every write goes through `writeRows`, which stamps it. */
type SyncedTable<Row> = {
  [Field in keyof Row]: Field extends `${string}At` ? Date : Row[Field];
} & {
  familyId: string;
  stamp: number;
};

type SyncedTables = { [Table in TableName]: SyncedTable<RowOf<Table>> };

/** Tables and columns are camelCase here, and snake_case in PostgreSQL. */
export interface Tables extends SyncedTables {
  users: { id: string; email: string; createdAt: Date };
  /** A parent's session has `userId`. A child's device has `familyId` and `childId` instead. */
  sessions: {
    id: string;
    userId: string | null;
    familyId: string | null;
    childId: string | null;
    deviceName: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
  signInCodes: { emailHash: string; codeHash: string; guessCount: number; expiresAt: Date };
  invitations: { id: string; familyId: string; email: string; expiresAt: Date };
  /** `userId` is the parent who issued the code. */
  pairings: {
    familyId: string;
    childId: string;
    codeHash: string;
    userId: string;
    expiresAt: Date;
  };
  attempts: { keyHash: string; expiryTimes: Date[]; expiresAt: Date };
  /** The row that every write locks. Deleting it cascades to all of the family's data. */
  familyClocks: { familyId: string; lastStamp: Generated<number>; rowCount: Generated<number> };
}

/** The connection pool, or one transaction. */
export type Db = Kysely<Tables>;
