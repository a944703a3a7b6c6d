import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { getBackoffMs } from '../sync/getBackoffMs';
import type { StoredPin } from './sessionRecord';

export const PIN_LENGTH = 4;

// Hermes has no JIT, and no work factor protects 10,000 PINs from someone who can read the storage.
const ITERATION_COUNT = 1000;

const FREE_FAILURE_COUNT = 2;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 15 * 60_000;

export function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATION_COUNT, dkLen: 32 }));
}

/** Returns the device time before which no further try is checked, or null when tries are free. */
export function getRetryAtMs({ failureCount, lastFailureMs }: StoredPin): number | null {
  if (failureCount <= FREE_FAILURE_COUNT) return null;
  return (
    lastFailureMs + getBackoffMs(failureCount - FREE_FAILURE_COUNT, FIRST_DELAY_MS, MAX_DELAY_MS)
  );
}
