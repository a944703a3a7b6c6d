import { type Day, getWeekdayIndex } from './day';
import type { Month } from './month';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** `2024-05` gives "May". */
export function formatMonthName(month: Month): string {
  return MONTH_NAMES[Number(month.slice(5, 7)) - 1] ?? '';
}

/** `2024-05` gives "May 2024". */
export function formatMonth(month: Month): string {
  return `${formatMonthName(month)} ${month.slice(0, 4)}`;
}

/** `2024-09-04` gives "4 Sep 2024", which reads the same in every region. */
export function formatDay(day: Day): string {
  return `${Number(day.slice(8))} ${formatMonthName(day).slice(0, 3)} ${day.slice(0, 4)}`;
}

export function formatWeekday(day: Day): string {
  return WEEKDAY_NAMES[getWeekdayIndex(day)] ?? '';
}
