import { formatDayCount } from '../../src/ui/formatDuration';

test.each([
  [1, '1 day'],
  [7, '1 week'],
  [20, '3 weeks'],
  [92, '3 months'],
  [365, '1 year'],
  [820, '2 years and 3 months'],
])('%d days read as %s', (dayCount, expectedText) => {
  expect(formatDayCount(dayCount)).toBe(expectedText);
});
