import { getDateOrder, parseDay } from '../../src/calendar/parseDay';

test.each([
  '2025-01-18',
  '2025/1/18',
  '20250118',
  '2025-01-18T23:30:00Z',
  '2025-01-18 09:15',
  '18.01.2025',
  '18/1/25',
  '01/18/2025',
  '1/18/2025 3:04 PM',
  '18 Jan 2025',
  '18-JAN-25',
  '18th of January 2025',
  'January 18, 2025',
  'Sat, 18 Jan 2025',
])('"%s" is 18 January 2025 in any region', (text) => {
  expect(parseDay(text, null)).toEqual({ ok: true, day: '2025-01-18' });
});

test.each(['', 'soon', '18 Jan', '31/02/2025', '13/13/2025', '18 Ja 2025', '1/1/202'])(
  '"%s" is not a date',
  (text) => {
    expect(parseDay(text, 'DAY_FIRST')).toMatchObject({ ok: false, cause: 'NOT_A_DATE' });
  },
);

test('without an order, a date with two readings is refused with both', () => {
  expect(parseDay('04/05/2024', null)).toEqual({
    ok: false,
    cause: 'AMBIGUOUS',
    message: 'This could be 4 May 2024 or 5 Apr 2024',
  });
});

test.each([
  ['en-IE', '2024-05-04'],
  ['en-US', '2024-04-05'],
])('in %s, 04/05/2024 is %s', (locale, day) => {
  expect(parseDay('04/05/2024', getDateOrder(locale))).toEqual({ ok: true, day });
});
