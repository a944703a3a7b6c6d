import { formatCount } from './formatCount';

const DAYS_PER_MONTH = 365.25 / 12;

/** `18` gives "18 months", `24` gives "2 years", and `27` gives "2 years and 3 months". */
export function formatMonthCount(monthCount: number): string {
  const years = formatCount(Math.floor(monthCount / 12), 'year');
  if (monthCount % 12 === 0) return years;
  if (monthCount < 24) return formatCount(monthCount, 'month');
  return `${years} and ${formatCount(monthCount % 12, 'month')}`;
}

/** Rounds to weeks from 14 days on, and to months from 70 days on. */
export function formatDayCount(dayCount: number): string {
  if (dayCount < 14 && dayCount !== 7) return formatCount(dayCount, 'day');
  if (dayCount < 70) return formatCount(Math.round(dayCount / 7), 'week');
  return formatMonthCount(Math.round(dayCount / DAYS_PER_MONTH));
}
