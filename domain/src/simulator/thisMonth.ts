import type { Bank } from '../bank/bank';
import type { Day } from '../calendar/day';
import { getMonth } from '../calendar/month';
import { calculateInterest } from '../interest/calculateInterest';
import type { ReplayedMonth } from '../interest/replayMonths';
import { getCurrentTerms, type InterestTerms } from '../interest/terms';
import type { Ledger } from '../ledger/ledger';
import { summariseHistory } from '../ledger/summaries';
import type { Mills } from '../money/mills';
import { getBaseline } from './baseline';
import { projectPlan } from './projection';

/** One account's current month if nothing changes. Pocket money that is still due counts. */
export interface MonthForecast extends ReplayedMonth {
  ledger: Ledger;
  terms: InterestTerms;
  /** The payday that will make the month's first lodgement, if there is none yet. */
  qualifyingPayday: Day | null;
  /** The bonus on the closing balance, whether or not the month qualifies. */
  possibleBonusMills: Mills;
  owedInterestMills: Mills;
}

export function forecastMonth(bank: Bank, ledger: Ledger, today: Day): MonthForecast {
  const baseline = getBaseline(bank, ledger, today, 1);
  const [planned] = baseline.months;
  const [replayed] = projectPlan(baseline);
  if (!planned || !replayed) throw new Error(`Baseline has no month for today=${today}`);
  const terms = getCurrentTerms(bank, ledger.account, planned.month);
  return {
    ...replayed,
    ledger,
    terms,
    qualifyingPayday: planned.hasLodgement ? null : (planned.payments[0]?.date ?? null),
    possibleBonusMills: calculateInterest(replayed.closingBeforeMills, true, terms).bonusMills,
    owedInterestMills: baseline.owedInterestMills,
  };
}

/**
 * Counts the latest consecutive months that qualify for the bonus. A current month without any
 * lodgement or withdrawal can still qualify, so it neither counts nor ends the streak.
 */
export function countStreakMonths(ledger: Ledger, today: Day): number {
  const statuses = summariseHistory(ledger, getMonth(today)).map(({ bonusStatus }) => bonusStatus);
  if (statuses[statuses.length - 1] === 'NO_LODGEMENT') statuses.pop();
  let monthCount = 0;
  while (statuses.pop() === 'EARNED') monthCount += 1;
  return monthCount;
}
