import type { GoalProgress } from '@bank/domain/simulator/goalProgress';

export interface HomeContentProps {
  childId: string;
  nextGoal: GoalProgress | undefined;
}
