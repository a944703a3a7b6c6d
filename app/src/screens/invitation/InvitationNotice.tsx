import { useActor } from '../../state/bankHooks';
import { useAnswerInvitation, useReceivedInvitations } from '../../state/invitationHooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useSnackbar } from '../../ui/SnackbarProvider';

const POLL_INTERVAL_MS = 600_000;

const OWNER_STEPS = 'save a backup and delete this bank in Settings';
const PARENT_STEPS = 'leave this bank in Settings, under Grown-ups';

/** Tells a user who already has a bank why they cannot accept an invitation. */
export function InvitationNotice() {
  const { role } = useActor();
  const { data: invitations = [] } = useReceivedInvitations(POLL_INTERVAL_MS);
  const { mutate, isPending } = useAnswerInvitation();
  const showSnackbar = useSnackbar();
  const [invitation] = invitations;
  if (invitation === undefined) return null;

  const { id, inviterEmail, bankName } = invitation;
  const steps = role === 'OWNER' ? OWNER_STEPS : PARENT_STEPS;

  function declineInvitation() {
    mutate({ id, answer: 'decline' }, { onError: ({ message }) => showSnackbar({ message }) });
  }

  return (
    <Notice
      title={`${inviterEmail} invited you to ${bankName}`}
      message={`You can't join, because you already have a bank. Nothing here has changed. If you know them and want to switch, ${steps}, then ask for a new invitation.`}
    >
      <Button
        variant="outlined"
        label="Decline invitation"
        loading={isPending}
        onPress={declineInvitation}
      />
    </Notice>
  );
}
