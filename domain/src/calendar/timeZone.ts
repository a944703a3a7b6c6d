import type { Day } from './day';
import { listZoneNames } from './timeZoneAliases';

/** A change of time zone can move "today" back by up to two days. */
export const TIME_ZONE_MARGIN_DAYS = 2;

const DAY_FIELDS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

// Constructing an Intl formatter is far slower than calling one. Zone names are case-insensitive,
// so lower-case keys bound the cache to the number of zones.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

/** Returns undefined when the engine knows `timeZone` under none of its names. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  for (const name of listZoneNames(timeZone)) {
    try {
      return new Intl.DateTimeFormat('en-US', { timeZone: name, ...DAY_FIELDS });
    } catch {
      // Intl reports an unknown zone name only by throwing.
    }
  }
  return undefined;
}

function findFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  const key = timeZone.toLowerCase();
  const formatter = formattersByZone.get(key) ?? createFormatter(timeZone);
  if (formatter) formattersByZone.set(key, formatter);
  return formatter;
}

/** Accepts IANA names only: offsets such as `+01:00` work in some engines and throw in others. */
export function isTimeZone(name: string): boolean {
  return /^[a-z][\w+\-/]{0,63}$/i.test(name) && findFormatter(name) !== undefined;
}

/**
 * A device whose zone database predates `timeZone` uses its own zone instead. The server stores
 * only zones that it knows, and checks each change's date again.
 */
function formatDayInZone(epochMs: number, timeZone: string): Day {
  const formatter = findFormatter(timeZone) ?? new Intl.DateTimeFormat('en-US', DAY_FIELDS);
  const [month, day, year] = formatter.format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}

// Formatting is slow, and consecutive calls ask about the same second, within which no day ends.
let lastResult = { epochSeconds: NaN, timeZone: '', day: '' };

export function getDayInZone(epochMs: number, timeZone: string): Day {
  const epochSeconds = Math.floor(epochMs / 1000);
  if (epochSeconds !== lastResult.epochSeconds || timeZone !== lastResult.timeZone) {
    lastResult = { epochSeconds, timeZone, day: formatDayInZone(epochMs, timeZone) };
  }
  return lastResult.day;
}
