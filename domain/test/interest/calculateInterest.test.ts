import fc from 'fast-check';
import { calculateInterest } from '../../src/interest/calculateInterest';
import { parseRate } from '../../src/interest/rate';
import { LIMITS } from '../../src/limits';

const TERMS = { baseRate: 3, bonusRate: 1, teachingRate: null, capMills: null, roundingScale: 2 };

test.each([
  [100_000, 3, 2, 250],
  [12_000, 0.5, 2, 0],
  [12_010, 0.5, 2, 10],
  [36_000, 0.5, 2, 20],
  [60_000, 0.5, 2, 20],
  [1_000_000, 3, 0, 2000],
  [1_400_000, 3, 0, 4000],
  [463_872, 3, 3, 1160],
  [0, 20, 2, 0],
])('%d mills at %d%% and scale %d earns %d mills', (mills, baseRate, roundingScale, expected) => {
  expect(calculateInterest(mills, false, { ...TERMS, baseRate, roundingScale }).baseMills).toBe(
    expected,
  );
});

test('the cap limits base interest but not the bonus', () => {
  expect(calculateInterest(1_200_000, true, { ...TERMS, capMills: 500 })).toEqual({
    baseMills: 500,
    bonusMills: 1000,
  });
});

test('interest stops at the balance limit', () => {
  expect(calculateInterest(LIMITS.balanceMills - 50, true, TERMS)).toEqual({
    baseMills: 50,
    bonusMills: 0,
  });
});

test('interest is the nearest cent to the exact product, and the even one on a tie', () => {
  const cents = fc.oneof(
    fc.integer({ min: 0, max: 200 }).map((count) => count * 600),
    fc.integer({ min: 0, max: 9e12 }),
  );
  const isNearest = fc.property(
    cents,
    fc.integer({ min: 0, max: 12_000 }),
    (balanceCents, basisPoints) => {
      const { baseMills } = calculateInterest(balanceCents * 10, false, {
        ...TERMS,
        baseRate: basisPoints / 100,
      });
      const paidCents = BigInt(baseMills / 10);
      const error = Math.abs(
        Number(paidCents * 120_000n - BigInt(balanceCents) * BigInt(basisPoints)),
      );
      return error < 60_000 || (error === 60_000 && paidCents % 2n === 0n);
    },
  );
  fc.assert(isNearest, { seed: 1, numRuns: 5000 });
});

test.each([
  ['3', 3],
  [' 0,5 % ', 0.5],
  ['.25', 0.25],
  ['', NaN],
  ['1e1', NaN],
  ['-1', NaN],
])('the typed rate "%s" is %d', (text, expected) => {
  expect(parseRate(text)).toBe(expected);
});
