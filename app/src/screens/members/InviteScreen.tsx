import { emailSchema } from '@bank/domain/protocol/auth';
import {
  INVITATION_LIFETIME_DAYS,
  INVITATION_MAIL_FAILED_MESSAGE,
} from '@bank/domain/protocol/invitations';
import { useState } from 'react';
import { hasStatus } from '../../api/ApiError';
import { useSendInvitation } from '../../state/invitationHooks';
import { useSession } from '../../state/sessionHooks';
import { useIsOnline } from '../../state/syncHooks';
import { AppText } from '../../ui/AppText';
import { useAppForm } from '../../ui/form/useAppForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { useCloseScreen } from '../../ui/useCloseScreen';

export function InviteScreen() {
  const closeScreen = useCloseScreen();
  const { serverUrl } = useSession();
  const isOnline = useIsOnline();
  const { mutateAsync: sendInvitation } = useSendInvitation();
  const showSnackbar = useSnackbar();
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useAppForm({
    defaultValues: { email: '' },
    async onSubmit({ value }) {
      try {
        await sendInvitation(value.email);
        showSnackbar({ message: 'Invitation sent' });
        closeScreen();
      } catch (error) {
        const isMailFailure = hasStatus(error, 503);
        setErrorMessage(isMailFailure ? INVITATION_MAIL_FAILED_MESSAGE : (error as Error).message);
      }
    },
  });
  useDiscardGuard(form);

  return (
    <form.AppForm>
      <Screen
        title="Invite a grown-up"
        width="form"
        errorMessage={errorMessage}
        actions={<form.SubmitButton label="Send invitation" disabled={!isOnline} />}
      >
        <form.AppField name="email" validators={{ onSubmit: emailSchema }}>
          {(field) => (
            <field.TextField
              label="E-mail"
              autoFocus
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <AppText tone="muted" selectable>
          They get an e-mail, and have {INVITATION_LIFETIME_DAYS} days to sign in at {serverUrl} and
          say yes.
        </AppText>
        {!isOnline && <Notice message="Connect to send an invitation" />}
      </Screen>
    </form.AppForm>
  );
}
