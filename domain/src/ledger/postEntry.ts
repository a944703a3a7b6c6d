import type { Bank } from '../bank/bank';
import { getChildLedger, getFamilyToday, getLedger } from '../bank/queries';
import type { Rows } from '../bank/tables';
import { getMonth } from '../calendar/month';
import { type Refusal, refuseWithReason, refuseAtLimit } from '../changes/refusal';
import type { RuleContext } from '../changes/tableRule';
import { LIMITS } from '../limits';
import { getBalanceMills, getOtherAccountType } from './account';
import { isMonthClosed, isMonthImported } from './ledger';
import {
  createTransaction,
  getSignedMills,
  type NewTransaction,
  type Transaction,
} from './transaction';

/** Returns the rows of one entry: `transaction`, and for a transfer its counterpart too. */
export function listEntryRows(bank: Bank, transaction: Transaction): Transaction[] {
  if (transaction.counterpartId === null) return [transaction];
  const { childId, type } = getLedger(bank, transaction.accountId).account;
  const otherLedger = getChildLedger(bank, childId, getOtherAccountType(type));
  const counterpart: Transaction = {
    ...transaction,
    id: transaction.counterpartId,
    counterpartId: transaction.id,
    accountId: otherLedger.account.id,
    kind: transaction.kind === 'WITHDRAWAL' ? 'LODGEMENT' : 'WITHDRAWAL',
  };
  return [transaction, counterpart];
}

export function checkMonthsOpen(
  transactions: readonly Transaction[],
  { bank, isCorrection }: Pick<RuleContext, 'bank' | 'isCorrection'>,
): Refusal | null {
  const isLocked = isCorrection ? isMonthImported : isMonthClosed;
  const hasLockedMonth = transactions.some((row) =>
    isLocked(getLedger(bank, row.accountId), getMonth(row.date)),
  );
  return hasLockedMonth ? refuseWithReason('MONTH_CLOSED', 'date') : null;
}

function exceedsBalanceLimit(bank: Bank, row: Transaction): boolean {
  const replaced = bank.transactions.get(row.id);
  const delta = getSignedMills(row) - (replaced ? getSignedMills(replaced) : 0);
  const balance = getBalanceMills(getLedger(bank, row.accountId).account);
  return delta > 0 && balance + delta > LIMITS.balanceMills;
}

/** Checks a new or edited manual entry, and returns its rows. */
export function writeEntry(transaction: Transaction, context: RuleContext): Rows | Refusal {
  const { bank, nowMs } = context;
  if (transaction.date > getFamilyToday(bank, nowMs))
    return refuseWithReason('FUTURE_DATE', 'date');
  const transactions = listEntryRows(bank, transaction);
  if (transactions.some((row) => exceedsBalanceLimit(bank, row))) {
    return refuseAtLimit('An account can hold at most 100,000,000,000');
  }
  return checkMonthsOpen(transactions, context) ?? { transactions };
}

/** Writes a new manual entry with the actor as its author. */
export function postEntry(fields: NewTransaction, context: RuleContext): Rows | Refusal {
  const authored = { ...fields, authorId: context.actor.id };
  return writeEntry(createTransaction(authored, context.timestamp), context);
}
