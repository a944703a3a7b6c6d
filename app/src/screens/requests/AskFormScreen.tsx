import type { ScreenProps } from '../../navigation/ScreenProps';
import { useViewedChildId } from '../../state/childLockHooks';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { ChildScope } from '../child-view/ChildScope';
import { AskForm } from './AskForm';
import { ASK_KINDS } from './askForms';

export function AskFormScreen({ route }: ScreenProps<'AskForm'>) {
  const childId = useViewedChildId();
  const { kind } = route.params;
  if (!ASK_KINDS.includes(kind)) {
    return <NotFoundScreen message="Go back and choose what to ask for." />;
  }
  return (
    <ChildScope childId={childId}>
      {(child) => <AskForm key={kind} childId={child.id} kind={kind} />}
    </ChildScope>
  );
}
