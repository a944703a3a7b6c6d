import { mdiExitToApp } from '@mdi/js';
import { useFamily } from '../../state/bankHooks';
import { useLeaveFamily } from '../../state/memberHooks';
import { useLocalChangeCount } from '../../state/syncHooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { formatCount } from '../../ui/formatCount';
import { useSnackbar } from '../../ui/SnackbarProvider';

const LEAVE_MESSAGE =
  'You are signed out on all your devices, and need a new invitation to come back. Your entries stay in the bank.';

export function LeaveButton() {
  const { bankName } = useFamily();
  const { mutate, isPending } = useLeaveFamily();
  const localChangeCount = useLocalChangeCount();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();

  async function confirmAndLeave() {
    const lossWarning = `You will lose ${formatCount(localChangeCount, 'change')} that only this device has.`;
    const isConfirmed = await confirmAction({
      title: `Leave ${bankName}?`,
      message: localChangeCount === 0 ? LEAVE_MESSAGE : `${LEAVE_MESSAGE} ${lossWarning}`,
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (isConfirmed) mutate(undefined, { onError: ({ message }) => showSnackbar({ message }) });
  }

  return (
    <Button
      variant="danger"
      icon={mdiExitToApp}
      label="Leave this bank"
      loading={isPending}
      onPress={() => void confirmAndLeave()}
    />
  );
}
