import { executeSql } from '../database/executeSql';
import type { LockedFamily } from './withFamilyLock';

/** Ids are unique within one scope, so no actor can read or pre-empt another's verdict. */
export interface ReceiptScope {
  actorId: string;
  kind: 'CHANGE' | 'INTEREST';
}

/** Returns the stored verdicts for those of `ids` that were answered before. */
export async function loadReceipts<Verdict>(
  family: LockedFamily,
  { actorId, kind }: ReceiptScope,
  ids: string[],
): Promise<Map<string, Verdict>> {
  const receipts = await executeSql<{ id: string; verdict: Verdict }>(
    family.db,
    // LIMIT forces one key lookup for each id; `id = any($2)` may scan all the family's receipts.
    `select receipt.* from unnest($2::uuid[]) as requested_id, lateral (
      select id, verdict from receipts
      where family_id = $1 and id = requested_id and actor_id = $3 and kind = $4 limit 1
    ) as receipt`,
    [family.familyId, ids, actorId, kind],
  );
  return new Map(receipts.map(({ id, verdict }) => [id, verdict]));
}

export async function saveReceipts<Verdict>(
  family: LockedFamily,
  { actorId, kind }: ReceiptScope,
  verdictsById: Map<string, Verdict>,
): Promise<void> {
  if (verdictsById.size === 0) return;
  await executeSql(
    family.db,
    `insert into receipts (family_id, id, actor_id, kind, verdict)
    select $1, key::uuid, $2, $3, value from jsonb_each($4)`,
    [family.familyId, actorId, kind, JSON.stringify(Object.fromEntries(verdictsById))],
  );
}
