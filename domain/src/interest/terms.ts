import type { Bank } from '../bank/bank';
import { getFamily } from '../bank/queries';
import type { Month } from '../calendar/month';
import type { Account } from '../ledger/account';
import { getCurrencyScale } from '../money/currencies';
import { type Mills, type Scale, toMills } from '../money/mills';
import type { InterestRun } from './interestRun';
import { toBasisPoints } from './rate';

/** The parameters of one month's interest on one account. */
export interface InterestTerms {
  /** Percent a year. */
  baseRate: number;
  /** Percent a year. */
  bonusRate: number;
  /** Percent a month, when `baseRate` comes from a teaching rate. */
  teachingRate: number | null;
  /** The most base interest in a month. */
  capMills: Mills | null;
  roundingScale: Scale;
}

function applyTeachingRate(
  terms: InterestTerms,
  teachingRate: number,
  capMills: Mills | null,
): InterestTerms {
  return { ...terms, baseRate: (toBasisPoints(teachingRate) * 12) / 100, teachingRate, capMills };
}

/** Returns the terms at which `month` would be calculated now. */
export function getCurrentTerms(bank: Bank, account: Account, month: Month): InterestTerms {
  const family = getFamily(bank);
  const terms = {
    baseRate: account.type === 'SAVINGS' ? family.savingsRate : family.everydayRate,
    bonusRate: family.bonusRate,
    teachingRate: null,
    capMills: null,
    roundingScale: getCurrencyScale(family.currency),
  };
  const child = bank.children.get(account.childId);
  if (account.type !== 'SAVINGS' || !child?.teachingRate || !child.teachingFrom) return terms;
  if (month < child.teachingFrom) return terms;
  const capMills =
    child.teachingCapMinor === null ? null : toMills(child.teachingCapMinor, child.scale);
  return applyTeachingRate(terms, child.teachingRate, capMills);
}

export function getStoredTerms(run: InterestRun): InterestTerms {
  const { baseRate, bonusRate, teachingRate, roundingScale } = run;
  const capMills = run.capMinor === null ? null : toMills(run.capMinor, run.scale);
  return { baseRate, bonusRate, teachingRate, capMills, roundingScale };
}
