import type { Edit } from '../changes/createChange';
import { deriveId } from '../bank/deriveId';
import type { ManualKind, Transaction } from './transaction';

/**
 * A delete is final, so undoing one adds a copy. The copy's ids derive from the deleted rows' ids,
 * so undoing the same delete twice, or on two devices, makes one entry.
 */
export function createUndoEdit(deleted: Transaction & { kind: ManualKind }): Edit {
  const { accountId, kind, amountMinor, scale, date, note } = deleted;
  const id = deriveId('undo', deleted.id);
  const counterpartId = deleted.counterpartId && deriveId('undo', deleted.counterpartId);
  return {
    table: 'transactions',
    row: { id, counterpartId, accountId, kind, amountMinor, scale, date, note },
  };
}
