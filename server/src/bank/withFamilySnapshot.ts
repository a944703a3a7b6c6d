import type { Bank } from '@bank/domain/bank/bank';
import type { BankScope } from '@bank/domain/changes/scope';
import type { Db } from '../database/Tables';
import type { ServerContext } from '../ServerContext';
import { loadBank } from './loadBank';

export interface FamilySnapshot {
  familyId: string;
  /** The open transaction. Using the pool meanwhile can exhaust it and deadlock. */
  db: Db;
  /** Loads the resident tables and `scope`, or adds `scope` to the already loaded `base`. */
  loadBank(scope: BankScope, base?: Bank): Promise<Bank>;
}

/** Runs `work` on one consistent, read-only view of the family, without blocking its writes. */
export function withFamilySnapshot<Result>(
  context: ServerContext,
  familyId: string,
  work: (family: FamilySnapshot) => Promise<Result>,
): Promise<Result> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((db) =>
      work({ familyId, db, loadBank: (scope, base) => loadBank(db, familyId, scope, base) }),
    );
}
