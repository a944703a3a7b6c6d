import type { AccountType } from '../ledger/account';
import type { Transaction } from '../ledger/transaction';

export type BonusStatus = 'EARNED' | 'NO_LODGEMENT' | 'WITHDRAWAL';

/** Any withdrawal forfeits the month's bonus, except a transfer from Everyday into Savings. */
export function forfeitsBonus(
  transaction: Pick<Transaction, 'kind' | 'counterpartId'>,
  accountType: AccountType,
): boolean {
  const isTransferFromEveryday = accountType === 'EVERYDAY' && transaction.counterpartId !== null;
  return transaction.kind === 'WITHDRAWAL' && !isTransferFromEveryday;
}

export function getBonusStatus(month: { hasLodgement: boolean; hasForfeit: boolean }): BonusStatus {
  if (month.hasForfeit) return 'WITHDRAWAL';
  return month.hasLodgement ? 'EARNED' : 'NO_LODGEMENT';
}
