import { ACCOUNT_NAMES, type AccountType, getOtherAccountType } from './account';
import { KIND_NAMES, type Transaction } from './transaction';

/** Names the kind of a transaction in an account of `accountType`, such as "Moved to Savings". */
export function describeKind(
  { kind, counterpartId }: Pick<Transaction, 'kind' | 'counterpartId'>,
  accountType: AccountType,
): string {
  if (counterpartId === null) return KIND_NAMES[kind];
  const otherAccountName = ACCOUNT_NAMES[getOtherAccountType(accountType)];
  return `Moved ${kind === 'WITHDRAWAL' ? 'to' : 'from'} ${otherAccountName}`;
}
