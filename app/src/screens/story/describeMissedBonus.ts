import type { Transaction } from '@bank/domain/ledger/transaction';
import { getAmountMills } from '@bank/domain/money/mills';
import type { Format } from '../../ui/FormatContext';

export function describeMissedBonus(
  withdrawal: Transaction | undefined,
  { formatDay, formatMoney }: Format,
): string {
  if (withdrawal === undefined) return 'No bonus this time, because no money was put in.';
  const amount = formatMoney(getAmountMills(withdrawal));
  return `No bonus this time, because ${amount} was taken out on ${formatDay(withdrawal.date)}.`;
}
