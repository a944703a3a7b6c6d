import { INVITATION_LIFETIME_DAYS } from '@bank/domain/protocol/invitations';

export interface InvitationDetails {
  bankName: string;
  inviterEmail: string;
}

/** User input goes only into the plain-text body, never into a header or HTML. */
export function composeInvitationMail(
  { bankName, inviterEmail }: InvitationDetails,
  publicUrl: string | undefined,
): { subject: string; text: string } {
  const instruction = publicUrl
    ? `To join, open ${publicUrl} and sign in with this e-mail address.`
    : 'To join, ask them where to open the app, and sign in there with this e-mail address.';
  return {
    subject: 'You are invited to a family bank',
    text: [
      `${inviterEmail} has invited you to help run their children's pretend bank, "${bankName}".`,
      '',
      instruction,
      `The invitation lasts ${INVITATION_LIFETIME_DAYS} days.`,
      '',
      'Nothing happens unless you say yes, so you can ignore this message.',
    ].join('\n'),
  };
}
