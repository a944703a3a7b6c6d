import type { Day } from '@bank/domain/calendar/day';
import { addMonths, getMonth, type Month } from '@bank/domain/calendar/month';
import { getDayInZone } from '@bank/domain/calendar/timeZone';

/** Returns today in the time zone of the `family` fixture. */
export function getToday(): Day {
  return getDayInZone(Date.now(), 'Europe/Dublin');
}

export function getPastMonth(monthsAgo: number): Month {
  return addMonths(getMonth(getToday()), -monthsAgo);
}

export function getDayInPastMonth(monthsAgo: number): Day {
  return `${getPastMonth(monthsAgo)}-10`;
}
