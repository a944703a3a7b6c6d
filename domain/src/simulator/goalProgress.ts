import type { Bank } from '../bank/bank';
import { getChildLedger, listOpenGoals } from '../bank/queries';
import type { Day } from '../calendar/day';
import type { Goal } from '../goals/goal';
import { getAmountMills, type Mills } from '../money/mills';
import { getBaseline, MAX_HORIZON_MONTHS } from './baseline';
import { findTargetDay, projectPlan, removeInterest } from './projection';

export interface GoalProgress {
  goal: Goal;
  priceMills: Mills;
  /** The part of the Savings balance that goals of higher priority leave, up to the price. */
  savedMills: Mills;
  isReached: boolean;
  /** Assumes no withdrawals. Null if that is beyond MAX_HORIZON_MONTHS. */
  targetDay: Day | null;
  targetDayWithoutInterest: Day | null;
}

/** Allocates Savings to the child's open goals in order of priority. */
export function listGoalProgress(bank: Bank, childId: string, today: Day): GoalProgress[] {
  const goals = listOpenGoals(bank, childId);
  if (goals.length === 0) return [];
  const savings = getChildLedger(bank, childId, 'SAVINGS');
  const plan = getBaseline(bank, savings, today, MAX_HORIZON_MONTHS);
  const projection = projectPlan(plan);
  const planWithoutInterest = removeInterest(plan);
  const projectionWithoutInterest = projectPlan(planWithoutInterest);

  let targetMills = 0;
  return goals.map((goal) => {
    const priceMills = getAmountMills(goal);
    const savedMills = Math.min(priceMills, Math.max(0, plan.balanceMills - targetMills));
    targetMills += priceMills;
    return {
      goal,
      priceMills,
      savedMills,
      isReached: savedMills === priceMills,
      targetDay: findTargetDay(plan, projection, targetMills, today),
      targetDayWithoutInterest: findTargetDay(
        planWithoutInterest,
        projectionWithoutInterest,
        targetMills,
        today,
      ),
    };
  });
}
