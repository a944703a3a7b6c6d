import { type Day, isDay } from './day';
import { formatDay, MONTH_NAMES } from './formatDate';

export type DateOrder = 'DAY_FIRST' | 'MONTH_FIRST';

export type ParsedDay =
  { ok: true; day: Day } | { ok: false; cause: 'NOT_A_DATE' | 'AMBIGUOUS'; message: string };

export const NOT_A_DATE_MESSAGE = 'Enter a date like 4 May 2024';

const TIME_SUFFIX = /(t|,?\s+)\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s*([ap]m|z|[+-]\d{2}:?\d{2})?$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)( of)?\b/;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;

function splitDate(text: string): string[] {
  return text
    .trim()
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .replace(/([a-z]+)/g, ' $1 ')
    .split(/[\s,./-]+/)
    .filter((part) => part !== '');
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return Number(year) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? `20${year}` : `19${year}`;
}

function findMonthNumber(name: string): number {
  if (name.length < 3) return 0;
  return MONTH_NAMES.findIndex((monthName) => monthName.toLowerCase().startsWith(name)) + 1;
}

function joinDate(year: string, month: string, day: string): string {
  const monthDigits = /^\d+$/.test(month) ? month : String(findMonthNumber(month));
  return `${expandYear(year)}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function listReadings(text: string, order: DateOrder | null): string[] {
  const [first, second, third, ...rest] = splitDate(text);
  if (!first || !second || !third || rest.length > 0) return [];
  if (/^\d{4}$/.test(first)) return [joinDate(first, second, third)];

  const dayFirst = joinDate(third, second, first);
  const monthFirst = joinDate(third, first, second);
  const hasMonthName = /[a-z]/.test(first + second);
  if (hasMonthName || order === null) return [dayFirst, monthFirst];
  return order === 'DAY_FIRST' ? [dayFirst] : [monthFirst];
}

/**
 * Parses a typed or imported date. `order` resolves numeric dates such as 04/05/2024; when it is
 * null, such a date is refused as AMBIGUOUS.
 */
export function parseDay(text: string, order: DateOrder | null): ParsedDay {
  const readings = text.length <= 64 ? listReadings(text, order) : [];
  const [day, otherDay] = [...new Set(readings.filter(isDay))];
  if (!day) return { ok: false, cause: 'NOT_A_DATE', message: NOT_A_DATE_MESSAGE };
  if (otherDay) {
    const message = `This could be ${formatDay(day)} or ${formatDay(otherDay)}`;
    return { ok: false, cause: 'AMBIGUOUS', message };
  }
  return { ok: true, day };
}

export function getDateOrder(locale: string): DateOrder {
  const options = { month: 'numeric', day: 'numeric', timeZone: 'UTC' } as const;
  const november22 = new Intl.DateTimeFormat(locale, options).format(Date.UTC(2000, 10, 22));
  return november22.indexOf('11') < november22.indexOf('22') ? 'MONTH_FIRST' : 'DAY_FIRST';
}
