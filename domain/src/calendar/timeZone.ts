import type { Day } from './day';

// Constructing an Intl formatter is far slower than calling one. Zone names are case-insensitive,
// so lower-case keys bound the cache to the number of zones.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let formatter = formattersByZone.get(key);
  if (!formatter) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    formatter = new Intl.DateTimeFormat('en-US', { timeZone, ...fields });
    formattersByZone.set(key, formatter);
  }
  return formatter;
}

/** Accepts IANA names only: offsets such as `+01:00` work in some engines and throw in others. */
export function isTimeZone(name: string): boolean {
  if (!/^[a-z][\w+\-/]{0,63}$/i.test(name)) return false;
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

export function getDayInZone(epochMs: number, timeZone: string): Day {
  const [month, day, year] = getFormatter(timeZone).format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}
