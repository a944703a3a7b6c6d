import type { Bank } from '../bank/bank';
import type { Day } from '../calendar/day';
import { createDraft, stageRows } from '../changes/draft';
import { createTransaction, type ManualKind } from '../ledger/transaction';
import { type Mills, toAmount } from '../money/mills';

export interface Payment {
  date: Day;
  mills: Mills;
}

/** Returns `bank` as if `payments` were posted. No rule is checked, so the result is never stored. */
export function addHypotheticalEntries(
  bank: Bank,
  accountId: string,
  kind: ManualKind,
  payments: readonly Payment[],
): Bank {
  if (payments.length === 0) return bank;
  const transactions = payments.map(({ date, mills }, index) => {
    const id = `hypothetical-${kind}-${index}`;
    return createTransaction({ id, accountId, kind, date, ...toAmount(mills, 0) }, date);
  });
  return stageRows(createDraft(bank), { transactions }).bank;
}
