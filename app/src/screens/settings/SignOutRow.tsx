import { mdiLogout } from '@mdi/js';
import { useSession, useSessionActions } from '../../state/sessionHooks';
import { useLocalChangeCount } from '../../state/syncHooks';
import { useConfirm } from '../../ui/ConfirmProvider';
import { formatCount } from '../../ui/formatCount';
import { ListRow } from '../../ui/ListRow';
import { useSnackbar } from '../../ui/SnackbarProvider';

export function SignOutRow() {
  const { email } = useSession();
  const { signOut } = useSessionActions();
  const localChangeCount = useLocalChangeCount();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();

  async function confirmAndSignOut() {
    const canSignOut =
      localChangeCount === 0 ||
      (await confirmAction({
        title: `Sign out and lose ${formatCount(localChangeCount, 'change')}?`,
        message:
          'Changes that have not reached your bank exist only on this device, and signing out removes them.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (!canSignOut) return;
    const result = await signOut();
    if (!result.ok) showSnackbar({ message: result.message });
  }

  return (
    <ListRow
      icon={mdiLogout}
      title="Sign out"
      description={email ?? undefined}
      trailing={null}
      onPress={() => void confirmAndSignOut()}
    />
  );
}
