import * as z from 'zod';
import { amountFields, createRowFields, daySchema, idSchema, rowFields } from '../bank/fields';
import { noteSchema } from '../bank/text';
import { getAmountMills, type Mills } from '../money/mills';

export const manualKindSchema = z.enum(['LODGEMENT', 'WITHDRAWAL']);

export const transactionSchema = z.object({
  ...rowFields,
  accountId: idSchema,
  kind: z.enum([...manualKindSchema.options, 'INTEREST', 'BONUS']),
  ...amountFields,
  date: daySchema,
  note: noteSchema,
  interestRunId: idSchema.nullable(),
  counterpartId: idSchema.nullable().describe("A transfer's row in the child's other account"),
  importId: idSchema.nullable(),
  authorId: idSchema.nullable().describe('Null when the server posted the row by itself'),
});

export type Transaction = z.infer<typeof transactionSchema>;
export type TransactionKind = Transaction['kind'];
export type ManualKind = z.infer<typeof manualKindSchema>;

export const KIND_NAMES: Record<TransactionKind, string> = {
  LODGEMENT: 'Lodgement',
  WITHDRAWAL: 'Withdrawal',
  INTEREST: 'Interest',
  BONUS: 'Bonus',
};

type RequiredField = 'id' | 'accountId' | 'kind' | 'amountMinor' | 'scale' | 'date';

export type NewTransaction = Pick<Transaction, RequiredField> & Partial<Transaction>;

export function createTransaction(fields: NewTransaction, timestamp: string): Transaction {
  const defaults = {
    note: '',
    interestRunId: null,
    counterpartId: null,
    importId: null,
    authorId: null,
  };
  return { ...createRowFields(fields.id, timestamp), ...defaults, ...fields };
}

export function isManualKind(kind: TransactionKind): kind is ManualKind {
  return kind === 'LODGEMENT' || kind === 'WITHDRAWAL';
}

/** Returns the effect on the balance: negative for a withdrawal. */
export function getSignedMills(
  transaction: Pick<Transaction, 'kind' | 'amountMinor' | 'scale'>,
): Mills {
  const mills = getAmountMills(transaction);
  return transaction.kind === 'WITHDRAWAL' ? -mills : mills;
}
