import { formatDay, formatMonth } from '../calendar/formatDate';
import { getMonth } from '../calendar/month';
import { REFUSAL_MESSAGES } from '../changes/refusal';
import { getBalanceMills } from '../ledger/account';
import { isMonthClosed, isMonthImported, type Ledger } from '../ledger/ledger';
import { getSignedMills } from '../ledger/transaction';
import { LIMITS } from '../limits';
import { formatDecimal } from '../money/formatMoney';
import type { Day } from '../calendar/day';
import { type Mills, sumMills } from '../money/mills';
import type { ImportProblem } from '../protocol/imports';
import { type AccountEntry, getEarliestDay } from './fileEntry';
import type { IdentifiedEntry } from './findDuplicates';

/** It reads only transactions dated `day` or later. */
export function getBalanceBefore({ account, transactions }: Ledger, day: Day): Mills {
  const laterRows = transactions.filter((row) => row.date >= day);
  return getBalanceMills(account) - sumMills(laterRows.map(getSignedMills));
}

export function listClosedMonthProblems(
  ledger: Ledger,
  entries: readonly AccountEntry[],
): ImportProblem[] {
  return entries
    .filter(({ date }) => isMonthClosed(ledger, getMonth(date)))
    .map(({ line, date }) => {
      const month = getMonth(date);
      const cause = isMonthImported(ledger, month)
        ? `an earlier import closed ${formatMonth(month)}. Undo that import first`
        : `interest for ${formatMonth(month)} is already calculated. Reopen it in Monthly summaries first`;
      return { line, message: `${REFUSAL_MESSAGES.MONTH_CLOSED}: ${cause}` };
    });
}

/** Names the entry that takes an end-of-day balance out of range. `ledger` includes `entries`. */
export function findBalanceProblem(
  ledger: Ledger,
  entries: readonly IdentifiedEntry[],
): ImportProblem | null {
  const linesById = new Map(entries.map(({ id, line }) => [id, line]));
  const firstDay = getEarliestDay(entries);
  const transactions = ledger.transactions.filter((row) => row.date >= firstDay);
  let balance = getBalanceBefore(ledger, firstDay);
  let withdrawalLine: number | null = null;

  for (const [index, row] of transactions.entries()) {
    const line = linesById.get(row.id) ?? null;
    balance += getSignedMills(row);
    if (balance > LIMITS.balanceMills) {
      return { line, message: 'The balance would be more than an account can hold' };
    }
    if (row.kind === 'WITHDRAWAL') withdrawalLine = line ?? withdrawalLine;
    const isLastOfDay = transactions[index + 1]?.date !== row.date;
    if (isLastOfDay && balance < 0) {
      const shortfall = formatDecimal(-balance, ledger.account.scale, '.');
      const message = `${REFUSAL_MESSAGES.NOT_ENOUGH_MONEY}: it would be ${shortfall} short on ${formatDay(row.date)}`;
      return { line: withdrawalLine, message };
    }
  }
  return null;
}
