import { executeSql } from '../database/executeSql';
import type { LockedFamily } from './withFamilyLock';

/** Ids are unique within one scope, so no actor can read or pre-empt another's verdict. */
export interface ReceiptScope {
  actorId: string;
  kind: 'CHANGE' | 'INTEREST';
}

// The SELECT does not see the rows that its own statement inserts. LIMIT forces one key lookup for
// each id; `id = any($2)` may scan all the family's receipts.
const CLAIM_SQL = `
  with claimed as (
    insert into receipts (family_id, id, actor_id, kind, verdict)
    select $1, unnest($2::uuid[]), $3, $4, '{"ok": true}' on conflict do nothing
  )
  select receipt.* from unnest($2::uuid[]) as requested_id, lateral (
    select id, verdict from receipts
    where family_id = $1 and id = requested_id and actor_id = $3 and kind = $4 limit 1
  ) as receipt`;

const SAVE_SQL = `
  insert into receipts (family_id, id, actor_id, kind, verdict)
  select $1, key::uuid, $2, $3, value from jsonb_each($4)
  on conflict (family_id, id, actor_id, kind) do update set verdict = excluded.verdict`;

/**
 * Returns the stored verdicts for those of `ids` that were answered before. Each other id gets the
 * verdict `{ ok: true }`, so only a different verdict needs `saveReceipts`, in the same transaction.
 */
export async function claimReceipts<Verdict>(
  family: LockedFamily,
  { actorId, kind }: ReceiptScope,
  ids: string[],
): Promise<Map<string, Verdict>> {
  const values = [family.familyId, ids, actorId, kind];
  const receipts = await executeSql<{ id: string; verdict: Verdict }>(family.db, CLAIM_SQL, values);
  return new Map(receipts.map(({ id, verdict }) => [id, verdict]));
}

export async function saveReceipts<Verdict>(
  family: LockedFamily,
  { actorId, kind }: ReceiptScope,
  verdictsById: Map<string, Verdict>,
): Promise<void> {
  if (verdictsById.size === 0) return;
  const verdictsJson = JSON.stringify(Object.fromEntries(verdictsById));
  await executeSql(family.db, SAVE_SQL, [family.familyId, actorId, kind, verdictsJson]);
}
