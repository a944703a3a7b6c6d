import { type Bank, putRows } from '../bank/bank';
import { getFamilyScale } from '../bank/queries';
import { mergeRows, type Rows } from '../bank/tables';
import type { Day } from '../calendar/day';
import { type Account, getBalanceMills } from '../ledger/account';
import { getLowestBalanceFrom } from '../ledger/balances';
import type { Ledger } from '../ledger/ledger';
import { getSignedMills, type Transaction } from '../ledger/transaction';
import { LIMITS } from '../limits';
import { type Mills, toAmount } from '../money/mills';
import { type Refusal, refuseWithReason, refuseAtLimit } from './refusal';

/** Rows to write together, and the bank as it is once they are written. */
export interface Draft {
  ok: true;
  bank: Bank;
  rows: Rows;
}

export function createDraft(bank: Bank): Draft {
  return { ok: true, bank, rows: {} };
}

function getLiveMills(transaction: Transaction | undefined): Mills {
  return transaction && !transaction.deleted ? getSignedMills(transaction) : 0;
}

function updateBalances(bank: Bank, rows: Rows): Account[] {
  const deltasByAccount = new Map<string, Mills>();
  for (const row of rows.transactions ?? []) {
    const delta = getLiveMills(row) - getLiveMills(bank.transactions.get(row.id));
    deltasByAccount.set(row.accountId, (deltasByAccount.get(row.accountId) ?? 0) + delta);
  }
  return [...deltasByAccount].map(([accountId, delta]) => {
    const account =
      rows.accounts?.find(({ id }) => id === accountId) ?? bank.accounts.get(accountId);
    if (!account) throw new Error(`Transaction references unknown accountId=${accountId}`);
    const { amountMinor, scale } = toAmount(getBalanceMills(account) + delta, getFamilyScale(bank));
    return { ...account, balanceMinor: amountMinor, scale };
  });
}

/** Adds `rows` to the draft, with the account rows whose balances they change. */
export function stageRows(draft: Draft, rows: Rows): Draft {
  const staged = mergeRows([rows, { accounts: updateBalances(draft.bank, rows) }]);
  return { ok: true, bank: putRows(draft.bank, staged), rows: mergeRows([draft.rows, staged]) };
}

/** For each live account that `draft` changes, returns the first day whose balance may differ. */
export function listEarliestChangedDays(
  before: Bank,
  draft: Draft,
): { ledger: Ledger; day: Day }[] {
  const daysByAccount = new Map<string, Day>();
  for (const row of draft.rows.transactions ?? []) {
    for (const day of [row.date, before.transactions.get(row.id)?.date ?? row.date]) {
      const earliest = daysByAccount.get(row.accountId);
      if (earliest === undefined || day < earliest) daysByAccount.set(row.accountId, day);
    }
  }
  return [...daysByAccount].flatMap(([accountId, day]) => {
    const ledger = draft.bank.ledgers.get(accountId);
    return ledger ? [{ ledger, day }] : [];
  });
}

/** Checks the invariants of every write: no end-of-day balance below zero, and the row limit. */
export function checkDraft(before: Bank, draft: Draft): Draft | Refusal {
  if (draft.bank.rowCount > Math.max(before.rowCount, LIMITS.familyRowCount)) {
    return refuseAtLimit('This bank is full: it can hold 1,000,000 records');
  }
  const isOverdrawn = listEarliestChangedDays(before, draft).some(
    ({ ledger, day }) => getLowestBalanceFrom(ledger, day) < 0,
  );
  return isOverdrawn ? refuseWithReason('NOT_ENOUGH_MONEY', 'amountMinor') : draft;
}
