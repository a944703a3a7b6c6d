import type { Day } from '../calendar/day';
import { getLastDay } from '../calendar/month';
import { getBonusStatus } from '../interest/bonus';
import { type MonthActivity, type ReplayedMonth, replayMonths } from '../interest/replayMonths';
import type { Mills } from '../money/mills';
import type { Plan, PlannedMonth } from './baseline';

function toActivity({ month, payments, hasLodgement, hasForfeit, terms }: PlannedMonth) {
  return {
    month,
    netMills: payments.reduce((sum, { mills }) => sum + mills, 0),
    bonusStatus: getBonusStatus({ hasLodgement: hasLodgement || payments.length > 0, hasForfeit }),
    terms,
  } satisfies MonthActivity;
}

/** Steps `plan` through the ledger's own interest rule. Returns one element for each month. */
export function projectPlan(plan: Plan): ReplayedMonth[] {
  return replayMonths(plan.balanceMills + plan.owedInterestMills, plan.months.map(toActivity));
}

/** Like `projectPlan`, but stops after the first month that closes at `targetMills` or more. */
export function projectPlanUntil(plan: Plan, targetMills: Mills): ReplayedMonth[] {
  const projection: ReplayedMonth[] = [];
  let balanceMills = plan.balanceMills + plan.owedInterestMills;
  for (const planned of plan.months) {
    projection.push(...replayMonths(balanceMills, [toActivity(planned)]));
    balanceMills = projection[projection.length - 1]?.closingMills ?? balanceMills;
    if (balanceMills >= targetMills) break;
  }
  return projection;
}

/** Returns the same payments with no interest and no bonus. */
export function removeInterest({ balanceMills, months }: Plan): Plan {
  return {
    balanceMills,
    owedInterestMills: 0,
    months: months.map((planned) => ({ ...planned, terms: null })),
  };
}

/**
 * Returns the payday or interest day on which the balance first reaches `targetMills`, never
 * earlier than `today`. Returns null if `projection`, which is that of `plan`, ends first.
 */
export function findTargetDay(
  plan: Plan,
  projection: readonly ReplayedMonth[],
  targetMills: Mills,
  today: Day,
): Day | null {
  if (plan.balanceMills >= targetMills) return today;
  const monthIndex = projection.findIndex(({ closingMills }) => closingMills >= targetMills);
  const replayed = projection[monthIndex];
  if (!replayed) return null;
  if (replayed.openingMills >= targetMills) return today;

  let balanceMills = replayed.openingMills;
  for (const { date, mills } of plan.months[monthIndex]?.payments ?? []) {
    balanceMills += mills;
    if (balanceMills >= targetMills) return date > today ? date : today;
  }
  return getLastDay(replayed.month);
}
