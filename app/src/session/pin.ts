import { MINUTE_MS } from '@bank/domain/calendar/durations';
import { getBackoffMs } from '../sync/getBackoffMs';
import type { StoredPin } from './sessionRecord';

export const PIN_LENGTH = 4;

const UNTHROTTLED_FAILURE_COUNT = 2;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * MINUTE_MS;

/** Returns the device time before which no attempt is checked, or null when there is no delay. */
export function getRetryAtMs({ failureCount, lastFailureMs }: StoredPin): number | null {
  if (failureCount <= UNTHROTTLED_FAILURE_COUNT) return null;
  return (
    lastFailureMs +
    getBackoffMs(failureCount - UNTHROTTLED_FAILURE_COUNT, FIRST_DELAY_MS, MAX_DELAY_MS)
  );
}
