import type { Month } from '../calendar/month';
import type { Mills } from '../money/mills';
import type { BonusStatus } from './bonus';
import { calculateInterest, type MonthInterest } from './calculateInterest';
import type { InterestTerms } from './terms';

export interface MonthActivity {
  month: Month;
  /** The month's change in balance, without the interest that the replay calculates. */
  netMills: Mills;
  bonusStatus: BonusStatus;
  /** Null leaves the month uncalculated. */
  terms: InterestTerms | null;
}

export interface ReplayedMonth extends MonthActivity, MonthInterest {
  openingMills: Mills;
  closingBeforeMills: Mills;
  closingMills: Mills;
}

const NO_INTEREST: MonthInterest = { baseMills: 0, bonusMills: 0 };

/**
 * Applies each consecutive month's activity and then its interest, oldest first. Runs, catching up,
 * recalculation, corrections and projections all compound through this function.
 */
export function replayMonths(
  firstOpeningMills: Mills,
  months: readonly MonthActivity[],
): ReplayedMonth[] {
  let closingMills = firstOpeningMills;
  return months.map(({ month, netMills, bonusStatus, terms }) => {
    const openingMills = closingMills;
    const closingBeforeMills = openingMills + netMills;
    const { baseMills, bonusMills } = terms
      ? calculateInterest(closingBeforeMills, bonusStatus === 'EARNED', terms)
      : NO_INTEREST;
    closingMills = closingBeforeMills + baseMills + bonusMills;
    return {
      month,
      netMills,
      bonusStatus,
      terms,
      openingMills,
      closingBeforeMills,
      baseMills,
      bonusMills,
      closingMills,
    };
  });
}
