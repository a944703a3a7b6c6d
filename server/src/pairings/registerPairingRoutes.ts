import { tokenResponseSchema } from '@bank/domain/protocol/auth';
import {
  pairingRequestSchema,
  pairingResponseSchema,
  pairingTokenRequestSchema,
} from '@bank/domain/protocol/pairings';
import type { Api } from '../http/Api';
import { getClientAddress } from '../http/getClientAddress';
import type { ServerContext } from '../ServerContext';
import { getMembership } from '../sessions/requestIdentity';
import { issuePairingCode, redeemPairingCode } from './pairingCodes';

export function registerPairingRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/pairings',
    {
      config: { access: 'parent' },
      schema: {
        summary: "Issue a pairing code for a child's device",
        body: pairingRequestSchema,
        response: { 200: pairingResponseSchema },
      },
    },
    async (request) => issuePairingCode(context, getMembership(request), request.body.childId),
  );

  api.post(
    '/auth/pairing',
    {
      config: { access: 'public' },
      schema: {
        summary: "Exchange a pairing code for a child's access token",
        body: pairingTokenRequestSchema,
        response: { 200: tokenResponseSchema },
      },
    },
    async (request) => redeemPairingCode(context, request.body, getClientAddress(request)),
  );
}
