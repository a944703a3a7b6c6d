import type { Bank } from '../bank/bank';
import { getLedger } from '../bank/queries';
import { ACCOUNT_NAMES } from '../ledger/account';
import { getSignedMills, KIND_NAMES, type Transaction } from '../ledger/transaction';
import { formatDecimal } from '../money/formatMoney';
import { guardText } from './textGuard';

export const EXPORT_HEADER = ['Date', 'Child', 'Account', 'Kind', 'Amount', 'Note'];

/** Returns the cells of one exported row. `bank` needs its children and accounts only. */
export function getExportCells(bank: Bank, transaction: Transaction): string[] {
  const { account } = getLedger(bank, transaction.accountId);
  return [
    transaction.date,
    guardText(bank.children.get(account.childId)?.name ?? ''),
    ACCOUNT_NAMES[account.type],
    transaction.counterpartId === null ? KIND_NAMES[transaction.kind] : 'Transfer',
    formatDecimal(getSignedMills(transaction), transaction.scale, '.'),
    guardText(transaction.note),
  ];
}
