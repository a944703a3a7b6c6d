import type { ScreenProps } from '../../navigation/ScreenProps';
import { useViewedChildId } from '../../state/childLockHooks';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { ChildScope } from '../child/ChildScope';
import { RequestForm } from './RequestForm';
import { REQUEST_FORM_KINDS } from './requestForms';

export function RequestFormScreen({ route }: ScreenProps<'RequestForm'>) {
  const childId = useViewedChildId();
  const { kind } = route.params;
  if (!REQUEST_FORM_KINDS.includes(kind)) {
    return <NotFoundScreen message="Go back and choose what to ask for." />;
  }
  return (
    <ChildScope childId={childId}>
      {(child) => <RequestForm key={kind} childId={child.id} kind={kind} />}
    </ChildScope>
  );
}
