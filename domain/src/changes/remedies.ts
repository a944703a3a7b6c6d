import type { Bank } from '../bank/bank';
import { getChildLedger, listChildren } from '../bank/queries';
import type { Day } from '../calendar/day';
import { findChangedEntry } from '../ledger/entry';
import type { Change } from './change';
import type { Edit } from './createChange';

/** What a parent can do about a refused change, besides discarding it. */
export type Remedy = 'DATE_TODAY' | 'CORRECT' | 'EDIT' | 'MOVE_TO_CHILD' | 'RETRY';

const FINAL_REASONS = ['DELETED', 'FORBIDDEN', 'ALREADY_DECIDED', 'ALREADY_PAID', 'NOT_DELETED'];
const DATE_REASONS = ['MONTH_CLOSED', 'FUTURE_DATE', 'NOT_ENOUGH_MONEY'];
/** The fields, from any table, that date the entries which a change makes. */
const DATE_FIELDS = ['date', 'decidedOn', 'boughtOn', 'resumedOn', 'startDate'];

function listFieldsToRedate({ row }: Change, today: Day): string[] {
  return DATE_FIELDS.filter((field) => typeof row[field] === 'string' && row[field] !== today);
}

/** Lists the remedies that fit a change refused for `reason`, the most likely one first. */
export function listRemedies(bank: Bank, change: Change, reason: string, today: Day): Remedy[] {
  const entry = findChangedEntry(bank, change);
  const isNewEntry = entry !== null && !bank.transactions.get(change.row.id);
  if (isNewEntry && !bank.ledgers.has(entry.accountId)) {
    return listChildren(bank).length > 0 ? ['MOVE_TO_CHILD'] : [];
  }
  if (FINAL_REASONS.includes(reason)) return [];

  const canBeRedated =
    DATE_REASONS.includes(reason) && listFieldsToRedate(change, today).length > 0;
  if (entry === null) return canBeRedated ? ['DATE_TODAY', 'RETRY'] : ['RETRY'];
  if (!isNewEntry && reason === 'MONTH_CLOSED') return ['CORRECT'];
  if (change.row.deleted) return ['RETRY'];

  const remedies: Remedy[] = [];
  if (isNewEntry && canBeRedated) remedies.push('DATE_TODAY');
  if (reason === 'MONTH_CLOSED') remedies.push('CORRECT');
  return [...remedies, 'EDIT'];
}

/** Returns `change` as a new edit with `overrides` applied. Submitting it validates the fields. */
export function createRetryEdit({ table, row }: Change, overrides: object = {}): Edit {
  return { table, row: { ...row, ...overrides } } as Edit;
}

export function createRedateEdit(change: Change, today: Day): Edit {
  const overrides = listFieldsToRedate(change, today).map((field) => [field, today]);
  return createRetryEdit(change, Object.fromEntries(overrides));
}

/** Redirects a new transaction to the account of the same type that belongs to `childId`. */
export function createMoveEdit(bank: Bank, change: Change, childId: string): Edit {
  const entry = findChangedEntry(bank, change);
  const account = entry && bank.accounts.get(entry.accountId);
  const target = getChildLedger(bank, childId, account?.type ?? 'EVERYDAY').account;
  return createRetryEdit(change, { accountId: target.id });
}
