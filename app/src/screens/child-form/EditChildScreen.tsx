import { pickChangedFields } from '@bank/domain/changes/createChange';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank } from '../../state/bankHooks';
import { useEdits } from '../../state/useEdits';
import { useConfirm } from '../../ui/ConfirmProvider';
import { NotFoundScreen } from '../../ui/NotFoundScreen';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { ChildForm } from './ChildForm';

export function EditChildScreen({ navigation, route }: ScreenProps<'EditChild'>) {
  const child = useBank().children.getLive(route.params.childId);
  const { submitEdit } = useEdits();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  if (child === undefined) {
    return <NotFoundScreen message="This child is no longer in your bank." />;
  }
  const { id, name, colour } = child;

  async function confirmAndDelete(disableDiscardGuard: () => void) {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message:
        'This removes both accounts and all their transactions, on every device. It cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await submitEdit({ table: 'children', row: { id, deleted: true } });
    showSnackbar({ message: result.ok ? 'Child deleted' : result.message });
    if (result.ok) {
      disableDiscardGuard();
      navigation.popToTop();
    }
  }

  return (
    <ChildForm
      title="Edit child"
      childId={id}
      initialFields={{ name, colour }}
      createEdit={(fields, initialFields) => ({
        table: 'children',
        row: { id, ...pickChangedFields(initialFields, fields) },
      })}
      onDelete={(disableDiscardGuard) => void confirmAndDelete(disableDiscardGuard)}
    />
  );
}
