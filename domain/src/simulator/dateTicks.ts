import { addDays, countDaysBetween, type Day } from '../calendar/day';
import { formatMonthName } from '../calendar/formatDate';
import {
  countMonthsBetween,
  getFirstDay,
  getMonth,
  listMonths,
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
  const months = listMonths(getMonth(from), getMonth(through)).filter(
    (month) => getFirstDay(month) >= from,
  );
  const step = MONTH_STEPS.find((size) => months.length <= size * maxCount) ?? LARGEST_MONTH_STEP;
  return months
    .filter((month) => countMonthsBetween(STEP_ORIGIN_MONTH, month) % step === 0)
    .map((month) => ({
      day: getFirstDay(month),
      label: month.endsWith('-01') ? month.slice(0, 4) : abbreviateMonth(month),
    }));
}

/** Lists at most `maxCount` evenly spaced ticks. January is labelled with its year. */
export function listDateTicks(from: Day, through: Day, maxCount: number): DateTick[] {
  const spanDays = countDaysBetween(from, through);
  return spanDays <= MAX_DAY_TICK_SPAN_DAYS
    ? listDayTicks(from, spanDays, maxCount)
    : listMonthTicks(from, through, maxCount);
}
