import { formatWeekday } from '../calendar/formatDate';
import type { Recurrence } from './paydays';

const SHORTEST_MONTH_DAYS = 28;

/** Returns a phrase such as "every Friday" or "monthly on day 5". */
export function describeRecurrence({ every, startDate }: Recurrence): string {
  if (every === 'WEEK') return `every ${formatWeekday(startDate)}`;
  if (every === 'FORTNIGHT') return `every second ${formatWeekday(startDate)}`;
  const dayOfMonth = Number(startDate.slice(8));
  const fallback = dayOfMonth > SHORTEST_MONTH_DAYS ? ', or the last day of a shorter month' : '';
  return `monthly on day ${dayOfMonth}${fallback}`;
}
