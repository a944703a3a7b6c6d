import type { Member } from '@bank/domain/family/member';
import { canRemoveMember } from '@bank/domain/family/permissions';
import { mdiAccountKeyOutline, mdiAccountOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useActor } from '../../state/bankHooks';
import { useRemoveMember } from '../../state/memberHooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ListRow } from '../../ui/ListRow';
import { useSnackbar } from '../../ui/SnackbarProvider';

export function MemberRow({ member }: { member: Member }) {
  const navigation = useNavigation();
  const actor = useActor();
  const isSelf = member.id === actor.id;
  const isOwner = member.role === 'OWNER';
  const tags = [isSelf && 'you', isOwner && 'owner'].filter(Boolean).join(', ');

  const renameButton = (
    <Button
      variant="text"
      compact
      label="Edit name"
      onPress={() => navigation.navigate('MemberName')}
    />
  );
  const removeButton = canRemoveMember(actor, member) && <RemoveButton member={member} />;
  return (
    <ListRow
      icon={isOwner ? mdiAccountKeyOutline : mdiAccountOutline}
      title={tags ? `${member.name} (${tags})` : member.name}
      description={member.email ?? undefined}
      trailing={isSelf ? renameButton : removeButton}
    />
  );
}

function RemoveButton({ member }: { member: Member }) {
  const { mutate, isPending } = useRemoveMember();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();

  async function confirmAndRemove() {
    const isConfirmed = await confirmAction({
      title: `Remove ${member.name}?`,
      message:
        "They are signed out at once, and the bank is cleared from their devices. Their entries stay. So do any children's devices they connected, which you can sign out in Devices.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) mutate(member.id, { onError: ({ message }) => showSnackbar({ message }) });
  }

  return (
    <Button
      variant="text"
      compact
      label="Remove"
      accessibilityLabel={`Remove ${member.name}`}
      loading={isPending}
      onPress={() => void confirmAndRemove()}
    />
  );
}
