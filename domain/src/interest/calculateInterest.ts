import { calculator, halfEven } from 'dinero.js/bigint';
import { LIMITS } from '../limits';
import { type Mills, type Scale, toMills } from '../money/mills';
import { toBasisPoints } from './rate';
import type { InterestTerms } from './terms';

const BASIS_POINTS_PER_UNIT = 10_000;
const MONTHS_PER_YEAR = 12;

export interface MonthInterest {
  baseMills: Mills;
  bonusMills: Mills;
}

/** For non-negative operands. Only a tie calls `halfEven`, which allocates closures on each call. */
function divideHalfEven(dividend: bigint, divisor: bigint): bigint {
  const isTie = 2n * (dividend % divisor) === divisor;
  return isTie ? halfEven(dividend, divisor, calculator) : (dividend + divisor / 2n) / divisor;
}

/** balance × rate ÷ 100 ÷ 12, rounded half to even at `scale`. */
function applyAnnualRate(balanceMills: Mills, annualPercent: number, scale: Scale): Mills {
  if (balanceMills <= 0) return 0;
  const dividend = BigInt(balanceMills) * BigInt(toBasisPoints(annualPercent));
  const divisor = BigInt(BASIS_POINTS_PER_UNIT * MONTHS_PER_YEAR * toMills(1, scale));
  return toMills(Number(divideHalfEven(dividend, divisor)), scale);
}

/** The interest rule. Interest stops where it would take the balance past LIMITS.balanceMills. */
export function calculateInterest(
  closingBeforeMills: Mills,
  earnsBonus: boolean,
  terms: InterestTerms,
): MonthInterest {
  const headroomMills = Math.max(0, LIMITS.balanceMills - closingBeforeMills);
  const fullBase = applyAnnualRate(closingBeforeMills, terms.baseRate, terms.roundingScale);
  const baseMills = Math.min(fullBase, terms.capMills ?? Infinity, headroomMills);
  if (!earnsBonus) return { baseMills, bonusMills: 0 };
  const fullBonus = applyAnnualRate(closingBeforeMills, terms.bonusRate, terms.roundingScale);
  return { baseMills, bonusMills: Math.min(fullBonus, headroomMills - baseMills) };
}
