import * as z from 'zod';
import { idSchema, timestampSchema } from '../bank/fields';
import { emailSchema } from './auth';

export const INVITATION_LIFETIME_DAYS = 7;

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
