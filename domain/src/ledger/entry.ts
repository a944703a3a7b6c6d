import type { Bank } from '../bank/bank';
import { deriveId } from '../bank/deriveId';
import type { Change } from '../changes/change';
import { type Edit, pickChangedFields } from '../changes/createChange';
import { getAmountMills, type Mills, type Scale, toAmount } from '../money/mills';
import {
  type ManualKind,
  manualKindSchema,
  transactionSchema,
  type Transaction,
} from './transaction';

/** A lodgement, withdrawal or transfer, as a form holds it. */
export interface Entry extends Pick<
  Transaction,
  'id' | 'accountId' | 'counterpartId' | 'date' | 'note'
> {
  kind: ManualKind;
  mills: Mills;
}

const entryRowSchema = transactionSchema
  .pick({ id: true, accountId: true, amountMinor: true, scale: true, date: true })
  .extend({
    kind: manualKindSchema,
    note: transactionSchema.shape.note.default(''),
    counterpartId: transactionSchema.shape.counterpartId.default(null),
  });

function parseEntry(row: unknown): Entry | null {
  const parsed = entryRowSchema.safeParse(row);
  if (!parsed.success) return null;
  const { amountMinor, scale, ...fields } = parsed.data;
  return { ...fields, mills: getAmountMills({ amountMinor, scale }) };
}

/** Returns null for a deleted or unknown transaction, and for interest and bonus. */
export function findEntry(bank: Bank, transactionId: string): Entry | null {
  return parseEntry(bank.transactions.getLive(transactionId));
}

/**
 * A delete is final, so undoing one adds a copy. The copy's ids derive from the deleted rows' ids,
 * so undoing the same delete twice makes one entry.
 */
function copyDeletedEntry(entry: Entry): Entry {
  const counterpartId = entry.counterpartId && deriveId('undo', entry.counterpartId);
  return { ...entry, id: deriveId('undo', entry.id), counterpartId };
}

/** Returns the entry as `change` would leave it, or null for a change to another table. */
export function findChangedEntry(bank: Bank, { table, row }: Change): Entry | null {
  if (table !== 'transactions') return null;
  return parseEntry({ ...bank.transactions.get(row.id), ...row });
}

/** Like `findChangedEntry`, but returns a copy of an entry that has been deleted. */
export function findRefusedEntry(bank: Bank, change: Change): Entry | null {
  const entry = findChangedEntry(bank, change);
  return entry && bank.transactions.get(entry.id)?.deleted ? copyDeletedEntry(entry) : entry;
}

function getEditableFields({ kind, mills, date, note }: Entry, scale: Scale) {
  return { kind, ...toAmount(mills, scale), date, note: note.trim() };
}

function getNewRowFields(entry: Entry, scale: Scale) {
  const { id, accountId, counterpartId } = entry;
  return { id, accountId, counterpartId, ...getEditableFields(entry, scale) };
}

/** `scale` is that of the family's currency. */
export function createAddEdit(entry: Entry, scale: Scale): Edit {
  return { table: 'transactions', row: getNewRowFields(entry, scale) };
}

/** Adds a copy of `deleted`, on the condition that its delete is accepted. */
export function createUndoEdit(deleted: Entry, scale: Scale): Edit {
  const fields = getNewRowFields(copyDeletedEntry(deleted), scale);
  return { table: 'transactions', row: { ...fields, copyOfId: deleted.id } };
}

/** Carries only the fields that differ from `original`. Returns null when none does. */
export function createUpdateEdit(original: Entry, entry: Entry, scale: Scale): Edit | null {
  const changedFields = pickChangedFields(
    getEditableFields(original, scale),
    getEditableFields(entry, scale),
  );
  if (Object.keys(changedFields).length === 0) return null;
  return { table: 'transactions', row: { id: original.id, ...changedFields } };
}
