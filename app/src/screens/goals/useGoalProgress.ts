import { type GoalProgress, listGoalProgress } from '@bank/domain/simulator/goalProgress';
import { useMemo } from 'react';
import { useBank, useToday } from '../../state/bankHooks';

export function useGoalProgress(childId: string): GoalProgress[] {
  const bank = useBank();
  const today = useToday();
  return useMemo(() => listGoalProgress(bank, childId, today), [bank, childId, today]);
}
