import { DAY_MS } from './durations';

/** A calendar date as `yyyy-mm-dd`. String order equals chronological order. */
export type Day = string;

function toUtcMs(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`);
}

export function getUtcDay(utcMs: number): Day {
  return new Date(utcMs).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  const utcMs = /^\d{4}-\d{2}-\d{2}$/.test(text) ? toUtcMs(text) : NaN;
  return !Number.isNaN(utcMs) && getUtcDay(utcMs) === text;
}

export function addDays(day: Day, dayCount: number): Day {
  return getUtcDay(toUtcMs(day) + dayCount * DAY_MS);
}

export function countDaysBetween(from: Day, to: Day): number {
  return (toUtcMs(to) - toUtcMs(from)) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(day: Day): number {
  return (new Date(toUtcMs(day)).getUTCDay() + 6) % 7;
}

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: Day): Day {
  return addDays(day, -getWeekdayIndex(day));
}
