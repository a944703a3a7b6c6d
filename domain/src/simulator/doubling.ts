import type { Day } from '../calendar/day';
import type { Mills } from '../money/mills';
import { MAX_HORIZON_MONTHS, type Plan } from './baseline';
import { findTargetDay, projectPlanUntil } from './projection';
import { planScenario, type Scenario, type ScenarioBaseline } from './scenario';

export const MAX_DOUBLING_YEARS = 50;

export interface Doubling {
  startMills: Mills;
  /** With the scenario's payments. Null if that is beyond MAX_HORIZON_MONTHS. */
  day: Day | null;
  /** With no further payments. Null if that is beyond MAX_DOUBLING_YEARS. */
  interestOnlyMonthCount: number | null;
  hasPayments: boolean;
}

/** Removes the payments of `plan`, and repeats its last month up to MAX_DOUBLING_YEARS. */
function planInterestOnly(plan: Plan): Plan {
  const months = plan.months.map((planned) => ({ ...planned, payments: [] }));
  const lastMonth = months[months.length - 1];
  while (lastMonth && months.length < MAX_DOUBLING_YEARS * 12) months.push(lastMonth);
  return { ...plan, months };
}

/** Returns when the balance left after the purchase doubles, or null if nothing is left. */
export function getDoubling(baseline: ScenarioBaseline, scenario: Scenario): Doubling | null {
  const plan = planScenario(baseline, { ...scenario, monthCount: MAX_HORIZON_MONTHS });
  if (plan.balanceMills === 0) return null;
  const targetMills = 2 * plan.balanceMills;
  const monthIndex = projectPlanUntil(planInterestOnly(plan), targetMills).findIndex(
    ({ closingMills }) => closingMills >= targetMills,
  );
  return {
    startMills: plan.balanceMills,
    day: findTargetDay(plan, projectPlanUntil(plan, targetMills), targetMills, baseline.today),
    interestOnlyMonthCount: monthIndex === -1 ? null : monthIndex + 1,
    hasPayments: plan.months.some(({ payments }) => payments.length > 0),
  };
}
