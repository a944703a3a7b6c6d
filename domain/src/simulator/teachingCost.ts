import { type Bank, putRows } from '../bank/bank';
import { getChildLedger } from '../bank/queries';
import type { Day } from '../calendar/day';
import type { Child } from '../family/child';
import { type Mills, sumMills } from '../money/mills';
import { getBaseline } from './baseline';
import { projectPlan } from './projection';

const COST_MONTH_COUNTS = [12, 36];

interface TeachingCost {
  monthCount: number;
  /** All interest and bonus paid on Savings with the teaching rate. */
  totalMills: Mills;
  /** The same at the family's Savings rate. */
  familyRateMills: Mills;
}

function sumSavingsInterest(bank: Bank, child: Child, today: Day, monthCount: number): Mills {
  const proposedBank = putRows(bank, { children: [child] });
  const savings = getChildLedger(proposedBank, child.id, 'SAVINGS');
  const baseline = getBaseline(proposedBank, savings, today, monthCount);
  const monthlyMills = projectPlan(baseline).map((month) => month.baseMills + month.bonusMills);
  return baseline.owedInterestMills + sumMills(monthlyMills);
}

/** Returns the cost over one and three years, with no withdrawals. `child` has the proposed rate. */
export function listTeachingCosts(bank: Bank, child: Child, today: Day): TeachingCost[] {
  return COST_MONTH_COUNTS.map((monthCount) => ({
    monthCount,
    totalMills: sumSavingsInterest(bank, child, today, monthCount),
    familyRateMills: sumSavingsInterest(bank, { ...child, teachingRate: null }, today, monthCount),
  }));
}
