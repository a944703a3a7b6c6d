import { MINUTE_MS } from '@bank/domain/calendar/durations';
import { getBackoffMs } from '../sync/getBackoffMs';
import type { StoredPin } from './sessionRecord';

export const PIN_LENGTH = 4;

const FREE_FAILURE_COUNT = 2;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * MINUTE_MS;

/** Returns the device time before which no further try is checked, or null when tries are free. */
export function getRetryAtMs({ failureCount, lastFailureMs }: StoredPin): number | null {
  if (failureCount <= FREE_FAILURE_COUNT) return null;
  return (
    lastFailureMs + getBackoffMs(failureCount - FREE_FAILURE_COUNT, FIRST_DELAY_MS, MAX_DELAY_MS)
  );
}
