import type { Bank } from '../bank/bank';
import { getFamilyScale } from '../bank/queries';
import type { AccountType } from '../ledger/account';
import { type Mills, toMills } from '../money/mills';
import { EMPTY_ACCOUNT_LAYERS, listLayerHistory } from './layerHistory';
import { type Layers, sumLayers } from './layers';
import { findRoundAmount } from './roundAmounts';

const MAX_COIN_COUNT = 30;
const MAJOR_UNIT_MILLS = toMills(1, 0);

export interface CoinJar {
  balanceMills: Mills;
  coinCount: number;
  /** How many of `coinCount` came from interest. */
  interestCoinCount: number;
  /** Whether the balance exceeds the value of its whole coins. */
  hasRemainder: boolean;
}

function fillJar(layers: Layers, coinMills: Mills): CoinJar {
  const balanceMills = sumLayers(layers);
  return {
    balanceMills,
    coinCount: Math.floor(balanceMills / coinMills),
    interestCoinCount: Math.floor((balanceMills - layers.putInMills) / coinMills),
    hasRemainder: balanceMills % coinMills > 0,
  };
}

/** Expresses both balances in coins of one value, so that the fuller jar holds more money. */
export function getCoinJars(
  bank: Bank,
  childId: string,
): { coinMills: Mills; jars: Record<AccountType, CoinJar> } {
  const { EVERYDAY, SAVINGS } =
    listLayerHistory(bank, childId).pop()?.accounts ?? EMPTY_ACCOUNT_LAYERS;
  const largestMills = Math.max(sumLayers(EVERYDAY), sumLayers(SAVINGS));
  const needsMinorUnits = largestMills > 0 && largestMills < MAJOR_UNIT_MILLS;
  const unitMills = needsMinorUnits ? toMills(1, getFamilyScale(bank)) : MAJOR_UNIT_MILLS;
  const coinMills = findRoundAmount(largestMills / MAX_COIN_COUNT, unitMills);
  return {
    coinMills,
    jars: { EVERYDAY: fillJar(EVERYDAY, coinMills), SAVINGS: fillJar(SAVINGS, coinMills) },
  };
}
