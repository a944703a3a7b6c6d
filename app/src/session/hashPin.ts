import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// Hermes has no JIT, and no work factor protects 10,000 PINs from someone who can read the storage.
const ITERATION_COUNT = 1000;

export function hashPin(pin: string, salt: string): string {
  return bytesToHex(pbkdf2(sha256, pin, salt, { c: ITERATION_COUNT, dkLen: 32 }));
}
