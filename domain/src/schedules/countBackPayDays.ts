import type { Bank } from '../bank/bank';
import { daySchema } from '../bank/fields';
import { findFamily, getFamilyToday } from '../bank/queries';
import { countDaysBetween } from '../calendar/day';
import type { Change } from '../changes/change';

/** Returns how many days into the past `change` can post pocket money, without creating any rows. */
export function countBackPayDays(bank: Bank, { table, row }: Change, nowMs: number): number {
  if (table !== 'schedules' || !findFamily(bank)) return 0;
  const today = getFamilyToday(bank, nowMs);
  const countDaysSince = (value: unknown) =>
    countDaysBetween(daySchema.safeParse(value).data ?? today, today);
  const hasStarted = Boolean(bank.schedules.get(row.id)?.paidThrough);
  return Math.max(0, countDaysSince(row.resumedOn), hasStarted ? 0 : countDaysSince(row.startDate));
}
