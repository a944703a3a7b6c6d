import { getDayInZone } from '../../src/calendar/timeZone';

/** Makes `Intl` reject `unknownName`, as Hermes does for a name that the phone's system lacks. */
function removeZoneName(unknownName: string) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === unknownName) throw new RangeError(`Unknown timeZone=${unknownName}`);
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test.each(['Asia/Kolkata', 'Asia/Saigon', 'Europe/Kyiv'])(
  'an engine without the name %s gets the day from its alias',
  (timeZone) => {
    removeZoneName(timeZone);
    expect(getDayInZone(Date.parse('2024-08-31T22:00:00Z'), timeZone)).toBe('2024-09-01');
  },
);
