import { formatDay } from '@bank/domain/calendar/formatDate';
import { getDayInZone } from '@bank/domain/calendar/timeZone';
import type { Device } from '@bank/domain/protocol/devices';
import { mdiCellphone, mdiTablet } from '@mdi/js';
import { useFamily, useToday } from '../../state/bankHooks';
import { useSignOutDevice } from '../../state/signedInDeviceHooks';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ListRow } from '../../ui/ListRow';
import { useSnackbar } from '../../ui/SnackbarProvider';

export function DeviceRow({ device, actorName }: { device: Device; actorName: string }) {
  const { timeZone } = useFamily();
  const today = useToday();
  const { mutateAsync, isPending } = useSignOutDevice();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();

  function formatTimestamp(timestamp: string) {
    const day = getDayInZone(Date.parse(timestamp), timeZone);
    return day === today ? 'today' : formatDay(day);
  }

  async function confirmAndSignOut() {
    const isConfirmed = await confirmAction({
      title: `Sign ${actorName} out of ${device.name}?`,
      message: 'It loses access at once, and the bank is cleared from it when it is next online.',
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (!isConfirmed) return;
    await mutateAsync(device.id).then(
      () => showSnackbar({ message: 'Device signed out' }),
      ({ message }: Error) => showSnackbar({ message }),
    );
  }

  const signOutButton = (
    <Button
      variant="text"
      compact
      label="Sign out"
      accessibilityLabel={`Sign out ${device.name}, used by ${actorName}`}
      loading={isPending}
      onPress={() => void confirmAndSignOut()}
    />
  );
  return (
    <ListRow
      icon={device.actor.role === 'CHILD' ? mdiTablet : mdiCellphone}
      title={device.name}
      description={`Last used ${formatTimestamp(device.lastUsedAt)}`}
      trailing={device.isCurrent ? <Badge label="This device" tone="success" /> : signOutButton}
    >
      <AppText variant="secondary">Signed in {formatTimestamp(device.createdAt)}</AppText>
    </ListRow>
  );
}
