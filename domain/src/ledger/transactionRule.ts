import type * as z from 'zod';
import { idSchema, markDeleted } from '../bank/fields';
import {
  checkReference,
  checkUnchanged,
  requireFields,
  resolveAmount,
} from '../changes/fieldChecks';
import { isRefusal, type Refusal, refuseWithReason, refuseInvalid } from '../changes/refusal';
import type { RuleContext, TableRule } from '../changes/tableRule';
import { checkMonthsOpen, listEntryRows, postEntry, writeEntry } from './postEntry';
import { isManualKind, manualKindSchema, type Transaction, transactionSchema } from './transaction';

const patchSchema = transactionSchema
  .pick({
    accountId: true,
    amountMinor: true,
    scale: true,
    date: true,
    note: true,
    counterpartId: true,
  })
  .extend({ kind: manualKindSchema, copyOfId: idSchema })
  .partial();

function checkEditable(current: Transaction, context: RuleContext): Refusal | null {
  if (!isManualKind(current.kind)) {
    return refuseInvalid('kind', 'Interest and bonus entries cannot be changed');
  }
  return checkMonthsOpen(listEntryRows(context.bank, current), context);
}

/** An undo queued behind a delete that was refused would otherwise double the entry. */
function checkOriginalDeleted(copyOfId: string | undefined, { bank }: RuleContext): Refusal | null {
  if (copyOfId === undefined || bank.transactions.get(copyOfId)?.deleted) return null;
  return refuseWithReason('NOT_DELETED', 'copyOfId');
}

/** A change with `counterpartId` is a transfer: it writes, edits and deletes both rows together. */
export const transactionRule: TableRule<Transaction, z.infer<typeof patchSchema>> = {
  patchSchema,

  create(id, { copyOfId, ...patch }, context) {
    const { bank } = context;
    const fields = requireFields(patch, ['accountId', 'kind', 'date']);
    if (isRefusal(fields)) return fields;
    const amount = resolveAmount(bank, patch);
    if (isRefusal(amount)) return amount;
    if (
      patch.counterpartId &&
      (patch.counterpartId === id || bank.transactions.get(patch.counterpartId))
    ) {
      return refuseInvalid('counterpartId', 'counterpartId must be a new id');
    }
    return (
      checkReference(bank.accounts.get(fields.accountId), 'accountId') ??
      checkOriginalDeleted(copyOfId, context) ??
      postEntry({ id, ...fields, ...amount }, context)
    );
  },

  update(current, { copyOfId, ...patch }, context) {
    const amount = resolveAmount(context.bank, patch, current);
    if (isRefusal(amount)) return amount;
    return (
      checkEditable(current, context) ??
      checkUnchanged(current, patch, ['accountId', 'counterpartId']) ??
      checkOriginalDeleted(copyOfId, context) ??
      writeEntry({ ...current, ...patch, ...amount, updatedAt: context.timestamp }, context)
    );
  },

  remove(current, context) {
    const transactions = listEntryRows(context.bank, markDeleted(current, context.timestamp));
    return checkEditable(current, context) ?? { transactions };
  },
};
