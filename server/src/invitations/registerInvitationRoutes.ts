import {
  invitationRequestSchema,
  receivedInvitationsResponseSchema,
  sentInvitationSchema,
  sentInvitationsResponseSchema,
} from '@bank/domain/protocol/invitations';
import { type Api, NO_CONTENT } from '../http/Api';
import { getClientAddress } from '../http/getClientAddress';
import { idParamsSchema } from '../http/idParamsSchema';
import type { ServerContext } from '../ServerContext';
import { getMembership, getUser } from '../sessions/requestIdentity';
import { deleteInvitation } from './deleteInvitation';
import { acceptInvitation, listReceivedInvitations } from './receivedInvitations';
import { listSentInvitations, sendInvitation } from './sentInvitations';

function registerOwnerRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/invitations',
    {
      config: { access: 'owner' },
      schema: {
        summary: "List the family's unanswered invitations",
        response: { 200: sentInvitationsResponseSchema },
      },
    },
    async (request) => ({
      invitations: await listSentInvitations(context, getMembership(request).familyId),
    }),
  );

  api.post(
    '/invitations',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Invite another parent by e-mail',
        body: invitationRequestSchema,
        response: { 200: sentInvitationSchema },
      },
    },
    async (request) =>
      sendInvitation(context, {
        familyId: getMembership(request).familyId,
        email: request.body.email,
        inviterEmail: getUser(request).email,
        clientAddress: getClientAddress(request),
      }),
  );

  api.delete(
    '/invitations/:id',
    {
      config: { access: 'owner' },
      schema: { summary: 'Withdraw an invitation', params: idParamsSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      const { familyId } = getMembership(request);
      await deleteInvitation(context, { id: request.params.id, familyId });
      return reply.code(204).send(null);
    },
  );
}

function registerInviteeRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/invitations/received',
    {
      config: { access: 'session' },
      schema: {
        summary: "List the invitations to the user's address",
        response: { 200: receivedInvitationsResponseSchema },
      },
    },
    async (request) => ({
      invitations: await listReceivedInvitations(context, getUser(request).email),
    }),
  );

  api.post(
    '/invitations/:id/accept',
    {
      config: { access: 'session' },
      schema: { summary: 'Join the inviting family', params: idParamsSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await acceptInvitation(context, getUser(request), request.params.id);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/invitations/:id/decline',
    {
      config: { access: 'session' },
      schema: { summary: 'Decline an invitation', params: idParamsSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await deleteInvitation(context, { id: request.params.id, email: getUser(request).email });
      return reply.code(204).send(null);
    },
  );
}

export function registerInvitationRoutes(api: Api, context: ServerContext): void {
  registerOwnerRoutes(api, context);
  registerInviteeRoutes(api, context);
}
