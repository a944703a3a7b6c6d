import { formatMonth } from '../calendar/formatDate';
import { addMonths, getMonth, type Month } from '../calendar/month';
import { LIMITS } from '../limits';
import type { ImportProblem } from '../protocol/imports';

/** Interest dated early in a month may be the previous month's, but no older. */
export function getEarliestPaidThrough(lastInterestMonth: Month | null): Month {
  return lastInterestMonth ? addMonths(lastInterestMonth, -1) : getMonth(LIMITS.earliestDay);
}

export function checkPaidThrough(
  requested: Month,
  lastInterestMonth: Month | null,
  lastCompletedMonth: Month,
): ImportProblem[] {
  if (requested > lastCompletedMonth) {
    return [{ line: null, message: `${formatMonth(requested)} is not over yet` }];
  }
  if (requested >= getEarliestPaidThrough(lastInterestMonth)) return [];
  const message = `The file has interest for months after ${formatMonth(requested)}, which would be paid twice`;
  return [{ line: null, message }];
}
