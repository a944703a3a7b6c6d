import type { InvitationDetails } from '../invitations/composeInvitationMail';

/** Delivers the server's mail. A promise rejects when its message was not accepted for delivery. */
export interface CodeSender {
  sendCode(email: string, code: string): Promise<void>;
  sendInvitation(email: string, invitation: InvitationDetails): Promise<void>;
}
