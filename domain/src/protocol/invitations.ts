import * as z from 'zod';
import { idSchema, timestampSchema } from '../bank/fields';
import { emailSchema } from './auth';

export const INVITATION_LIFETIME_DAYS = 7;

/** The message for status 503, which the app's API client otherwise reports as unreachable. */
export const INVITATION_MAIL_FAILED_MESSAGE =
  "Can't send the invitation right now. Check the address and try again";

export const invitationRequestSchema = z.object({ email: emailSchema });

/** An invitation as the owner sees it. It is the same whether or not `email` has an account. */
export const sentInvitationSchema = z.object({
  id: idSchema,
  email: z.string(),
  expiresAt: timestampSchema,
});

export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const sentInvitationsResponseSchema = z.object({
  invitations: z.array(sentInvitationSchema),
});

const receivedInvitationSchema = z.object({
  id: idSchema,
  bankName: z.string(),
  inviterEmail: z.string(),
});

export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const receivedInvitationsResponseSchema = z.object({
  invitations: z.array(receivedInvitationSchema),
});
