import type { Bank } from '../bank/bank';
import { getFamilyScale, listChildLedgers } from '../bank/queries';
import type { Day } from '../calendar/day';
import { getAmountMills, getExactScale, type Mills, type Scale, sumMills } from '../money/mills';
import { getBalanceMills } from './account';
import type { Ledger } from './ledger';
import { getSignedMills, isManualKind, type Transaction } from './transaction';

/**
 * Returns the lowest end-of-day balance on or after `day`: the most that can be withdrawn on it.
 * It works backwards from the current balance, so it reads only transactions dated after `day`.
 */
export function getLowestBalanceFrom({ account, transactions }: Ledger, day: Day): Mills {
  let balance = getBalanceMills(account);
  let lowest = balance;
  for (let index = transactions.length - 1; index >= 0; index--) {
    const transaction = transactions[index];
    if (!transaction || transaction.date <= day) break;
    balance -= getSignedMills(transaction);
    const isFirstOfDay = transactions[index - 1]?.date !== transaction.date;
    if (isFirstOfDay) lowest = Math.min(lowest, balance);
  }
  return lowest;
}

export function getChildTotalMills(bank: Bank, childId: string): Mills {
  const [everyday, savings] = listChildLedgers(bank, childId);
  return getBalanceMills(everyday.account) + getBalanceMills(savings.account);
}

/** Lists the INTEREST and BONUS rows of both accounts. */
export function listInterestTransactions(bank: Bank, childId: string): Transaction[] {
  return listChildLedgers(bank, childId).flatMap((ledger) =>
    ledger.transactions.filter(({ kind }) => !isManualKind(kind)),
  );
}

export function getInterestEarnedMills(bank: Bank, childId: string): Mills {
  return sumMills(listInterestTransactions(bank, childId).map(getAmountMills));
}

/**
 * Returns the decimals that a form accepts: the currency's, or more while the balance or the
 * `edited` transaction holds a finer amount from an earlier currency.
 */
export function getEntryScale(bank: Bank, { account }: Ledger, edited?: Transaction): Scale {
  const balanceScale = getExactScale(getBalanceMills(account), getFamilyScale(bank));
  return edited ? getExactScale(getAmountMills(edited), balanceScale) : balanceScale;
}
