import { getTable, type Bank } from '@bank/domain/bank/bank';
import type { TableName } from '@bank/domain/bank/tables';
import type { Change } from '@bank/domain/changes/change';
import { ACCOUNT_NAMES } from '@bank/domain/ledger/account';
import { findChangedEntry } from '@bank/domain/ledger/entry';
import { KIND_NAMES } from '@bank/domain/ledger/transaction';
import { toMills } from '@bank/domain/money/mills';
import { scaleSchema } from '@bank/domain/bank/fields';
import * as z from 'zod';
import type { Format } from '../../ui/FormatContext';

const SUBJECTS: Record<TableName, string> = {
  families: 'Settings',
  children: 'Child',
  accounts: 'Account',
  transactions: 'Entry',
  interestRuns: 'Interest',
  schedules: 'Pocket money',
  goals: 'Goal',
  jobs: 'Job',
  requests: 'Request',
  members: 'Grown-up',
  imports: 'Import',
};

/** The fields, from any table, by which a parent recognises a row. */
const summarySchema = z
  .object({
    accountId: z.string(),
    childId: z.string().nullable(),
    amountMinor: z.number(),
    scale: scaleSchema,
    date: z.string(),
    month: z.string(),
    bankName: z.string(),
    name: z.string(),
    title: z.string(),
    note: z.string(),
  })
  .partial()
  .catch({});

function getSubject(bank: Bank, change: Change): string {
  const entry = findChangedEntry(bank, change);
  if (entry === null) return SUBJECTS[change.table];
  return entry.counterpartId ? 'Move' : KIND_NAMES[entry.kind];
}

/** For example "Withdrawal of €6.00", with the details "Ava · Everyday · 4 May 2024 · Comic". */
export function describeChange(bank: Bank, change: Change, format: Format) {
  const storedRow = getTable(bank, change.table).get(change.row.id);
  const fields = summarySchema.parse({ ...storedRow, ...change.row });
  const account = fields.accountId ? bank.accounts.get(fields.accountId) : undefined;
  const childId = account?.childId ?? fields.childId;

  let title = getSubject(bank, change);
  if (fields.amountMinor !== undefined && fields.scale !== undefined) {
    title += ` of ${format.formatMoney(toMills(fields.amountMinor, fields.scale))}`;
  }
  if (change.row.deleted) title = `Delete: ${title}`;
  else if (storedRow) title = `Edit: ${title}`;

  const details = [
    childId && bank.children.get(childId)?.name,
    account && ACCOUNT_NAMES[account.type],
    fields.date && format.formatDay(fields.date),
    fields.month && format.formatMonth(fields.month),
    fields.bankName ?? fields.name ?? fields.title ?? fields.note,
  ];
  return { title, details: details.filter(Boolean).join(' · ') };
}
