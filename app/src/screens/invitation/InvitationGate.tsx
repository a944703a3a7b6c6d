import type { ReactNode } from 'react';
import { useReceivedInvitations } from '../../state/invitationHooks';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { InvitationQuestion } from './InvitationQuestion';

/** A user on Setup may be waiting for an invitation that is being sent at that moment. */
const POLL_INTERVAL_MS = 10_000;

/** Asks about each invitation before it shows `children`. A failed check does not block Setup. */
export function InvitationGate({ children }: { children: ReactNode }) {
  const { data: invitations = [], isFetched } = useReceivedInvitations(POLL_INTERVAL_MS);
  const [invitation] = invitations;

  if (!isFetched) {
    return (
      <Screen title="Welcome" width="form">
        <LoadingState label="Looking for invitations" />
      </Screen>
    );
  }
  return invitation ? <InvitationQuestion key={invitation.id} invitation={invitation} /> : children;
}
