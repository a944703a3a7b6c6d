import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

// Stored ids depend on this value and on each caller's `causes`; neither may change.
const ID_NAMESPACE = parseUuid('6f1d2c0e-8b57-4a39-9c41-3e7a5d90b2f8');

/** Returns the same id on every device and server for a row that has the same `causes`. */
export function deriveId(...causes: string[]): string {
  return createNameBasedUuid(causes.join('/'), ID_NAMESPACE);
}
