import type { Day } from '../calendar/day';
import { LIMITS } from '../limits';
import type { Mills } from '../money/mills';
import type { Plan } from './baseline';
import { type Doubling, getDoubling } from './doubling';
import { projectPlan, removeInterest } from './projection';
import { planScenario, type Scenario, type ScenarioBaseline } from './scenario';

const LATE_START_MONTHS = 12;

interface Comparison<Value> {
  withInterest: Value;
  /** The same payments with no interest. */
  withoutInterest: Value;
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
  reachesBalanceLimit: boolean;
  /** Its day may be later than the last of `days`. */
  doubling: Doubling | null;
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
  const fullPlan = planScenario(baseline, scenario);
  const plan = { ...fullPlan, months: fullPlan.months.slice(0, scenario.monthCount) };
  const projection = projectPlan(plan);
  const lastMonth = projection[projection.length - 1];
  const withInterest = listBalances(plan, projection);
  const withoutInterest = listBalances(removeInterest(plan));
  const lateStart = listBalances(delayPlan(plan));
  const lastIndex = plan.months.length;
  const finalMills = {
    withInterest: withInterest[lastIndex] ?? 0,
    withoutInterest: withoutInterest[lastIndex] ?? 0,
    lateStart: lateStart[lastIndex] ?? 0,
  };
  return {
    days: [baseline.today, ...baseline.monthEnds.slice(0, lastIndex)],
    curves: { withInterest, withoutInterest, lateStart },
    finalMills,
    reachesCap: lastMonth !== undefined && lastMonth.baseMills === lastMonth.terms?.capMills,
    reachesBalanceLimit: finalMills.withInterest >= LIMITS.balanceMills,
    doubling: getDoubling(fullPlan, baseline.today),
  };
}
