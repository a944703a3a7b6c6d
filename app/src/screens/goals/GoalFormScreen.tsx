import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank } from '../../state/bankHooks';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { ChildScope } from '../child/ChildScope';
import { GoalForm } from './GoalForm';

export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>) {
  const { childId, goalId } = route.params;
  const bank = useBank();
  const goal = goalId === undefined ? undefined : bank.goals.getLive(goalId);
  if (goalId !== undefined && goal === undefined) {
    return <NotFoundScreen message="This goal has been deleted." />;
  }
  return (
    <ChildScope childId={childId}>{() => <GoalForm childId={childId} goal={goal} />}</ChildScope>
  );
}
