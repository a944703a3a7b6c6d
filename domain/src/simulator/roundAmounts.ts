import type { Mills } from '../money/mills';

const MULTIPLIERS = [1, 2, 5];

/** Returns the smallest of 1, 2, 5, 10, 20, 50… times `unitMills` that is at least `minimumMills`. */
export function findRoundAmount(minimumMills: number, unitMills: Mills): Mills {
  for (let magnitude = unitMills; ; magnitude *= 10) {
    const multiplier = MULTIPLIERS.find((candidate) => candidate * magnitude >= minimumMills);
    if (multiplier !== undefined) return multiplier * magnitude;
  }
}
