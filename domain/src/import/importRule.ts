import { type Bank, putRows } from '../bank/bank';
import { markDeleted } from '../bank/fields';
import type { Month } from '../calendar/month';
import { readOnlyRule } from '../changes/readOnlyRule';
import type { TableRule } from '../changes/tableRule';
import { checkMonthsOpen } from '../ledger/postEntry';
import type { ImportRecord } from './importRecord';

function getPaidThroughWithout(bank: Bank, undone: ImportRecord, accountId: string): Month | null {
  const months = bank.imports
    .listLive()
    .filter((record) => record.id !== undone.id)
    .flatMap((record) => record.accounts)
    .filter((imported) => imported.accountId === accountId)
    .flatMap((imported) => imported.interestPaidThrough ?? []);
  return months.sort().pop() ?? null;
}

/** Deleting an import record deletes its transactions and reopens the months that it closed. */
export const importRule: TableRule<ImportRecord, object> = {
  ...readOnlyRule,
  remove(current, { bank, timestamp, isCorrection }) {
    const ledgers = current.accounts.flatMap(({ accountId }) => bank.ledgers.get(accountId) ?? []);
    const accounts = ledgers.map(({ account }) => ({
      ...account,
      interestPaidThrough: getPaidThroughWithout(bank, current, account.id),
    }));
    const transactions = ledgers
      .flatMap((ledger) => ledger.transactions.filter((row) => row.importId === current.id))
      .map((row) => markDeleted(row, timestamp));
    const refusal = checkMonthsOpen(transactions, {
      bank: putRows(bank, { accounts }),
      isCorrection,
    });
    return refusal ?? { imports: [markDeleted(current, timestamp)], accounts, transactions };
  },
};
