import type { Day } from '../calendar/day';
import { addMonths, getLastDay, getMonth, listMonths } from '../calendar/month';
import { LIMITS } from '../limits';
import type { Mills } from '../money/mills';
import { MAX_HORIZON_MONTHS, type Plan } from './baseline';
import { findTargetDay, projectPlan, removeInterest } from './projection';
import { planScenario, type Scenario, type ScenarioBaseline } from './scenario';

const LATE_START_MONTHS = 12;
export const MAX_DOUBLING_YEARS = 50;

interface Comparison<Value> {
  withInterest: Value;
  /** The same payments with no interest. */
  jar: Value;
  /** No payments and no interest for a year, and the same plan from then on. */
  lateStart: Value;
}

export interface WhatIf {
  /** Today, and then the last day of each month. */
  days: Day[];
  /** The balance on each of `days`. */
  curves: Comparison<Mills[]>;
  finalMills: Comparison<Mills>;
  /** Whether the cap limits the last month's interest, which makes the curve straight. */
  reachesCap: boolean;
  reachesCeiling: boolean;
}

export interface Doubling {
  startMills: Mills;
  /** With the scenario's payments. Null if that is beyond MAX_HORIZON_MONTHS. */
  day: Day | null;
  /** With no further payments. Null if that is beyond MAX_DOUBLING_YEARS. */
  interestOnlyMonthCount: number | null;
  hasPayments: boolean;
}

function delayPlan(plan: Plan): Plan {
  const months = plan.months.map((planned, index) =>
    index < LATE_START_MONTHS ? { ...planned, payments: [], terms: null } : planned,
  );
  return { ...plan, months };
}

function listBalances(plan: Plan, projection = projectPlan(plan)): Mills[] {
  return [plan.balanceMills, ...projection.map(({ closingMills }) => closingMills)];
}

export function projectWhatIf(baseline: ScenarioBaseline, scenario: Scenario): WhatIf {
  const plan = planScenario(baseline, scenario);
  const projection = projectPlan(plan);
  const lastMonth = projection[projection.length - 1];
  const withInterest = listBalances(plan, projection);
  const jar = listBalances(removeInterest(plan));
  const lateStart = listBalances(delayPlan(plan));
  const lastIndex = plan.months.length;
  const finalMills = {
    withInterest: withInterest[lastIndex] ?? 0,
    jar: jar[lastIndex] ?? 0,
    lateStart: lateStart[lastIndex] ?? 0,
  };
  return {
    days: [baseline.today, ...plan.months.map(({ month }) => getLastDay(month))],
    curves: { withInterest, jar, lateStart },
    finalMills,
    reachesCap: lastMonth !== undefined && lastMonth.baseMills === lastMonth.terms?.capMills,
    reachesCeiling: finalMills.withInterest >= LIMITS.balanceMills,
  };
}

/** Extends `plan` to MAX_DOUBLING_YEARS at its last terms, without its payments. */
function planInterestOnly(plan: Plan, today: Day): Plan {
  const firstMonth = getMonth(today);
  const lastTerms = plan.months[plan.months.length - 1]?.terms ?? null;
  const idleMonth = { hasLodgement: false, hasForfeit: false, terms: lastTerms };
  const months = listMonths(firstMonth, addMonths(firstMonth, MAX_DOUBLING_YEARS * 12 - 1)).map(
    (month, index) => ({ ...(plan.months[index] ?? idleMonth), month, payments: [] }),
  );
  return { ...plan, months };
}

/** Returns when the balance left after the purchase doubles, or null if nothing is left. */
export function getDoubling(baseline: ScenarioBaseline, scenario: Scenario): Doubling | null {
  const { today } = baseline;
  const plan = planScenario(baseline, { ...scenario, monthCount: MAX_HORIZON_MONTHS });
  if (plan.balanceMills === 0) return null;
  const targetMills = 2 * plan.balanceMills;
  const monthIndex = projectPlan(planInterestOnly(plan, today)).findIndex(
    ({ closingMills }) => closingMills >= targetMills,
  );
  return {
    startMills: plan.balanceMills,
    day: findTargetDay(plan, projectPlan(plan), targetMills, today),
    interestOnlyMonthCount: monthIndex === -1 ? null : monthIndex + 1,
    hasPayments: plan.months.some(({ payments }) => payments.length > 0),
  };
}
