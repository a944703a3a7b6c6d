import type { Day } from '../calendar/day';
import type { Mills } from '../money/mills';
import type { Plan } from './baseline';
import { findTargetDay, projectPlanUntil } from './projection';
import { planScenario, type Scenario, type ScenarioBaseline } from './scenario';

export const MAX_DOUBLING_YEARS = 50;

export interface Doubling {
  startMills: Mills;
  /** With the plan's payments. Null if the plan ends first. */
  day: Day | null;
  hasPayments: boolean;
}

/** Returns when the opening balance of `plan` doubles, or null if that balance is zero. */
export function getDoubling(plan: Plan, today: Day): Doubling | null {
  if (plan.balanceMills === 0) return null;
  const targetMills = 2 * plan.balanceMills;
  return {
    startMills: plan.balanceMills,
    day: findTargetDay(plan, projectPlanUntil(plan, targetMills), targetMills, today),
    hasPayments: plan.months.some(({ payments }) => payments.length > 0),
  };
}

/** Repeats the last month of `plan` up to MAX_DOUBLING_YEARS. */
function extendPlan(plan: Plan): Plan {
  const months = [...plan.months];
  const lastMonth = months[months.length - 1];
  while (lastMonth && months.length < MAX_DOUBLING_YEARS * 12) months.push(lastMonth);
  return { ...plan, months };
}

/**
 * Counts the months until the balance left after the purchase doubles with no further payments.
 * Returns null if that is beyond MAX_DOUBLING_YEARS.
 */
export function countInterestOnlyDoublingMonths(
  baseline: ScenarioBaseline,
  scenario: Omit<Scenario, 'weeklyMills' | 'monthCount'>,
): number | null {
  const plan = planScenario(baseline, { ...scenario, weeklyMills: 0 });
  const targetMills = 2 * plan.balanceMills;
  const monthIndex = projectPlanUntil(extendPlan(plan), targetMills).findIndex(
    ({ closingMills }) => closingMills >= targetMills,
  );
  return monthIndex === -1 ? null : monthIndex + 1;
}
