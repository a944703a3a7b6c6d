import { addDays, countDaysBetween, type Day } from '../calendar/day';
import { formatMonthName } from '../calendar/formatDate';
import {
  addMonths,
  countMonthsBetween,
  getFirstDay,
  getMonth,
  type Month,
} from '../calendar/month';

interface DateTick {
  day: Day;
  label: string;
}

const MAX_DAY_TICK_SPAN_DAYS = 62;
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120];
const LARGEST_MONTH_STEP = 240;
const STEP_ORIGIN_MONTH = '1800-01';

function abbreviateMonth(month: Month): string {
  return formatMonthName(month).slice(0, 3);
}

function listDayTicks(from: Day, spanDays: number, maxCount: number): DateTick[] {
  const stepDays = Math.ceil((spanDays + 1) / maxCount);
  return Array.from({ length: Math.floor(spanDays / stepDays) + 1 }, (_, index) => {
    const day = addDays(from, index * stepDays);
    return { day, label: `${Number(day.slice(8))} ${abbreviateMonth(getMonth(day))}` };
  });
}

function listMonthTicks(from: Day, through: Day, maxCount: number): DateTick[] {
  // The indexes count from STEP_ORIGIN_MONTH, and bound the months whose first day is in range.
  const firstIndex = countMonthsBetween(STEP_ORIGIN_MONTH, getMonth(addDays(from, -1))) + 1;
  const lastIndex = countMonthsBetween(STEP_ORIGIN_MONTH, getMonth(through));
  const monthCount = lastIndex - firstIndex + 1;
  const step = MONTH_STEPS.find((size) => monthCount <= size * maxCount) ?? LARGEST_MONTH_STEP;
  const ticks = [];
  for (let index = Math.ceil(firstIndex / step) * step; index <= lastIndex; index += step) {
    const month = addMonths(STEP_ORIGIN_MONTH, index);
    const label = month.endsWith('-01') ? month.slice(0, 4) : abbreviateMonth(month);
    ticks.push({ day: getFirstDay(month), label });
  }
  return ticks;
}

/** Lists at most `maxCount` evenly spaced ticks. January is labelled with its year. */
export function listDateTicks(from: Day, through: Day, maxCount: number): DateTick[] {
  const spanDays = countDaysBetween(from, through);
  return spanDays <= MAX_DAY_TICK_SPAN_DAYS
    ? listDayTicks(from, spanDays, maxCount)
    : listMonthTicks(from, through, maxCount);
}
