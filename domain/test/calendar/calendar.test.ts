import { addDays, getWeekStart, isDay } from '../../src/calendar/day';
import { getLastCompletedMonth, getLastDay, listMonths } from '../../src/calendar/month';
import { getDayInZone, isTimeZone } from '../../src/calendar/timeZone';

test.each([
  ['2024-08-31T20:24:00+05:30', 'Asia/Kolkata', '2024-08-31', '2024-07'],
  ['2024-04-13T21:08:00-04:00', 'America/New_York', '2024-04-13', '2024-03'],
  ['2024-10-31T18:00:00-07:00', 'America/Los_Angeles', '2024-10-31', '2024-09'],
  ['2024-03-01T00:30:00+13:00', 'Pacific/Auckland', '2024-03-01', '2024-02'],
])('at %s in %s it is %s, and %s is the last completed month', (instant, timeZone, day, month) => {
  const today = getDayInZone(Date.parse(instant), timeZone);
  expect([today, getLastCompletedMonth(today)]).toEqual([day, month]);
});

test.each([
  ['Europe/Dublin', true],
  ['UTC', true],
  ['Europe/Atlantis', false],
  ['+01:00', false],
  ['', false],
])('isTimeZone("%s") is %s', (name, expected) => {
  expect(isTimeZone(name)).toBe(expected);
});

test.each([
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['2024-04-31', false],
  ['2024-4-3', false],
])('isDay("%s") is %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});

test.each([
  ['2024-02', '2024-02-29'],
  ['2100-02', '2100-02-28'],
  ['2024-12', '2024-12-31'],
])('the last day of %s is %s', (month, expected) => {
  expect(getLastDay(month)).toBe(expected);
});

test('adding days crosses the end of a year', () => {
  expect(addDays('2024-12-30', 7)).toBe('2025-01-06');
});

test('a Sunday belongs to the week that began six days earlier', () => {
  expect(getWeekStart('2024-06-16')).toBe('2024-06-10');
});

test('a list of months includes both ends', () => {
  expect(listMonths('2023-11', '2024-01')).toEqual(['2023-11', '2023-12', '2024-01']);
});
