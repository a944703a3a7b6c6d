import { calculator, halfEven } from 'dinero.js/bigint';
import { getExactScale, type Mills, type Scale, toMills } from '../money/mills';

/** A balance divided by origin. The three fields sum to the balance exactly. */
export interface Layers {
  putInMills: Mills;
  /** Interest and bonus earned by `putInMills`. */
  interestMills: Mills;
  /** Interest and bonus earned by the two interest layers. */
  compoundMills: Mills;
}

export const EMPTY_LAYERS: Layers = { putInMills: 0, interestMills: 0, compoundMills: 0 };

export function sumLayers({ putInMills, interestMills, compoundMills }: Layers): Mills {
  return putInMills + interestMills + compoundMills;
}

export function addLayers(left: Layers, right: Layers): Layers {
  return {
    putInMills: left.putInMills + right.putInMills,
    interestMills: left.interestMills + right.interestMills,
    compoundMills: left.compoundMills + right.compoundMills,
  };
}

export function subtractLayers(left: Layers, right: Layers): Layers {
  return {
    putInMills: left.putInMills - right.putInMills,
    interestMills: left.interestMills - right.interestMills,
    compoundMills: left.compoundMills - right.compoundMills,
  };
}

/**
 * Deducts `mills` from `putInMills`, then from `interestMills`, then from `compoundMills`. Any
 * remainder stays as a negative `putInMills`, which the next call deducts again.
 */
export function deductFromLayers(layers: Layers, mills: Mills): Layers {
  const deficit = Math.max(0, mills - layers.putInMills);
  const fromInterest = Math.min(deficit, layers.interestMills);
  const fromCompound = Math.min(deficit - fromInterest, layers.compoundMills);
  return subtractLayers(layers, {
    putInMills: mills - fromInterest - fromCompound,
    interestMills: fromInterest,
    compoundMills: fromCompound,
  });
}

/** Returns the share of `paidMills` that the interest layers earned, in whole minor units. */
function getCompoundShare(layers: Layers, paidMills: Mills, scale: Scale): Mills {
  const earnedMills = layers.interestMills + layers.compoundMills;
  if (earnedMills === 0 || paidMills === 0) return 0;
  const unitMills = toMills(1, getExactScale(paidMills, scale));
  const dividend = BigInt(paidMills / unitMills) * BigInt(earnedMills);
  return Number(halfEven(dividend, BigInt(sumLayers(layers)), calculator)) * unitMills;
}

/** Divides `paidMills` between the interest layers in proportion to the money that earned it. */
export function addInterestToLayers(layers: Layers, paidMills: Mills, scale: Scale): Layers {
  const compoundMills = getCompoundShare(layers, paidMills, scale);
  const paid = { putInMills: 0, interestMills: paidMills - compoundMills, compoundMills };
  // A withdrawal may already have spent this interest on the day on which it was paid.
  return deductFromLayers(addLayers(layers, paid), 0);
}
