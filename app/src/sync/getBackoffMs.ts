/** Returns `firstMs` after the first failure, doubling with each further one up to `maxMs`. */
export function getBackoffMs(failureCount: number, firstMs: number, maxMs: number): number {
  return Math.min(maxMs, firstMs * 2 ** (failureCount - 1));
}
