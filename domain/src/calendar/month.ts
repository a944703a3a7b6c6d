import type { Day } from './day';

/** A calendar month as `yyyy-mm`. String order equals chronological order. */
export type Month = string;

function toMonthIndex(month: Month): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

function getMonthAtIndex(index: number): Month {
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, monthCount: number): Month {
  return getMonthAtIndex(toMonthIndex(month) + monthCount);
}

export function countMonthsBetween(from: Month, to: Month): number {
  return toMonthIndex(to) - toMonthIndex(from);
}

/** Lists `from` through `to`, inclusive. The result is empty when `to` precedes `from`. */
export function listMonths(from: Month, to: Month): Month[] {
  const firstIndex = toMonthIndex(from);
  const length = Math.max(0, countMonthsBetween(from, to) + 1);
  return Array.from({ length }, (_, offset) => getMonthAtIndex(firstIndex + offset));
}

export function getFirstDay(month: Month): Day {
  return `${month}-01`;
}

export function getLastDay(month: Month): Day {
  // Day 0 of the following month is the last day of `month`.
  const lastDate = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)), 0));
  return `${month}-${lastDate.getUTCDate()}`;
}

export function getLastCompletedMonth(today: Day): Month {
  return addMonths(getMonth(today), -1);
}
