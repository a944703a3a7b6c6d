import type { ReceivedInvitation } from '@bank/domain/protocol/invitations';
import { StyleSheet } from 'react-native';
import { useAnswerInvitation } from '../../state/invitationHooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { LeafCard } from '../../ui/LeafCard';
import { Plant } from '../../ui/Plant';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/SnackbarProvider';
import { spacing } from '../../ui/theme/tokens';
import { SignOutRow } from '../settings/SignOutRow';

export function InvitationQuestion({ invitation }: { invitation: ReceivedInvitation }) {
  const { mutateAsync, isPending, variables } = useAnswerInvitation();
  const showSnackbar = useSnackbar();
  const pendingAnswer = isPending ? variables.answer : null;

  // A snackbar outlives this screen, which closes when the invitation turns out to be withdrawn.
  function sendAnswer(answer: 'accept' | 'decline') {
    mutateAsync({ id: invitation.id, answer }).catch(({ message }: Error) =>
      showSnackbar({ message }),
    );
  }

  return (
    <Screen
      title="You are invited"
      width="form"
      actions={
        <>
          <Button
            label="Join this bank"
            loading={pendingAnswer === 'accept'}
            disabled={pendingAnswer === 'decline'}
            onPress={() => sendAnswer('accept')}
          />
          <Button
            variant="text"
            label="No, start my own bank"
            loading={pendingAnswer === 'decline'}
            disabled={pendingAnswer === 'accept'}
            onPress={() => sendAnswer('decline')}
          />
        </>
      }
    >
      <LeafCard tinted style={styles.card}>
        <Plant progress={1} size={128} />
        <AppText variant="title" style={styles.centred}>
          {invitation.bankName}
        </AppText>
        <AppText style={styles.centred}>
          <AppText variant="label">{invitation.inviterEmail}</AppText> would like you to help run
          this family bank.
        </AppText>
      </LeafCard>
      <AppText>
        If you join, you can record money, answer the children's requests and pay interest. The
        other grown-ups will see your e-mail address, and your name on the entries you make.
      </AppText>
      <AppText tone="muted">You can be in one bank at a time, and leave whenever you like.</AppText>
      <SignOutRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  centred: { alignSelf: 'stretch', textAlign: 'center' },
});
