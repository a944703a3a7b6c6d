import { formatMonth } from '@bank/domain/calendar/formatDate';
import { getMonth } from '@bank/domain/calendar/month';
import { KIND_NAMES, type Transaction } from '@bank/domain/ledger/transaction';

/** Returns a title such as "Bonus for May 2024". */
export function formatInterestTitle({ kind, date }: Transaction): string {
  return `${KIND_NAMES[kind]} for ${formatMonth(getMonth(date))}`;
}
