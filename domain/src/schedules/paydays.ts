import { addDays, countDaysBetween, type Day } from '../calendar/day';
import { addMonths, getLastDay, getMonth, type Month } from '../calendar/month';
import type { Schedule } from './schedule';

export type Recurrence = Pick<Schedule, 'every' | 'startDate'>;

const INTERVAL_DAYS = { WEEK: 7, FORTNIGHT: 14 };

/** The start date's day of the month, or the last day of a shorter month. */
function getMonthlyPayday(startDate: Day, month: Month): Day {
  const sameDay = `${month}-${startDate.slice(8)}`;
  const lastDay = getLastDay(month);
  return sameDay < lastDay ? sameDay : lastDay;
}

/** Returns the first payday later than `after`, or the start date when `after` is null. */
export function getPaydayAfter({ every, startDate }: Recurrence, after: Day | null): Day {
  if (after === null || after < startDate) return startDate;
  if (every === 'MONTH') {
    const inSameMonth = getMonthlyPayday(startDate, getMonth(after));
    if (inSameMonth > after) return inSameMonth;
    return getMonthlyPayday(startDate, addMonths(getMonth(after), 1));
  }
  const intervalDays = INTERVAL_DAYS[every];
  return addDays(after, intervalDays - (countDaysBetween(startDate, after) % intervalDays));
}

/** Lists the paydays later than `after`, up to and including `through`. */
export function listPaydays(recurrence: Recurrence, after: Day | null, through: Day): Day[] {
  const paydays = [];
  let payday = getPaydayAfter(recurrence, after);
  while (payday <= through) {
    paydays.push(payday);
    payday = getPaydayAfter(recurrence, payday);
  }
  return paydays;
}

/** Splits one payment in minor units. Savings' share is rounded down and Everyday gets the rest. */
export function splitPayment({
  amountMinor,
  savingsPercent,
}: Pick<Schedule, 'amountMinor' | 'savingsPercent'>) {
  const savingsMinor = Math.floor((amountMinor * savingsPercent) / 100);
  return { SAVINGS: savingsMinor, EVERYDAY: amountMinor - savingsMinor };
}
