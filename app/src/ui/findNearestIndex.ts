/** Returns the index of the value closest to `target`, and the last one in a tie. */
export function findNearestIndex(values: readonly number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.lastIndexOf(Math.min(...distances));
}
