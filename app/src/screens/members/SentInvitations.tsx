import { formatDay } from '@bank/domain/calendar/formatDate';
import { getDayInZone } from '@bank/domain/calendar/timeZone';
import type { SentInvitation } from '@bank/domain/protocol/invitations';
import { mdiEmailOutline } from '@mdi/js';
import { useFamily } from '../../state/bankHooks';
import { useSentInvitations, useWithdrawInvitation } from '../../state/invitationHooks';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { QueryNotice } from '../../ui/QueryNotice';
import { Section } from '../../ui/Section';
import { useSnackbar } from '../../ui/SnackbarProvider';

export function SentInvitations() {
  const query = useSentInvitations();
  if (!query.isSuccess) return <QueryNotice query={query} loadingLabel="Loading invitations" />;
  if (query.data.length === 0) return null;
  return (
    <Section title="Invited" gap="none">
      {query.data.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}

function InvitationRow({ invitation }: { invitation: SentInvitation }) {
  const { timeZone } = useFamily();
  const { mutateAsync, isPending } = useWithdrawInvitation();
  const showSnackbar = useSnackbar();
  const expiryDay = getDayInZone(Date.parse(invitation.expiresAt), timeZone);

  function withdrawInvitation() {
    mutateAsync(invitation.id).then(
      () => showSnackbar({ message: 'Invitation withdrawn' }),
      ({ message }: Error) => showSnackbar({ message }),
    );
  }

  return (
    <ListRow
      icon={mdiEmailOutline}
      title={invitation.email}
      description={`Expires on ${formatDay(expiryDay)}`}
      trailing={
        <Button
          variant="text"
          compact
          label="Withdraw"
          accessibilityLabel={`Withdraw the invitation to ${invitation.email}`}
          loading={isPending}
          onPress={withdrawInvitation}
        />
      }
    />
  );
}
