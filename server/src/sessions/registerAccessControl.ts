import { MINUTE_MS } from '@bank/domain/calendar/durations';
import { refuseWithReason } from '@bank/domain/changes/refusal';
import type { Actor } from '@bank/domain/family/actor';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { getClientAddress } from '../http/getClientAddress';
import { RefusalError, TooManyRequestsError, UnauthorizedError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { findSession } from './findSession';
import { getMembership } from './requestIdentity';

type FamilyAccess = 'member' | 'parent' | 'owner';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. `session` also admits a user who has no family yet. */
    access?: 'public' | 'session' | FamilyAccess;
  }
}

const ALLOWED_ROLES: Record<FamilyAccess, Actor['role'][]> = {
  member: ['OWNER', 'PARENT', 'CHILD'],
  parent: ['OWNER', 'PARENT'],
  owner: ['OWNER'],
};

async function verifyBearerToken(context: ServerContext, request: FastifyRequest): Promise<void> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token) request.tokenClaims = await context.accessTokens.verifyToken(token);
}

async function authorizeRequest(context: ServerContext, request: FastifyRequest): Promise<void> {
  const { access = 'owner' } = request.routeOptions.config;
  if (access === 'public') return;

  request.session = request.tokenClaims && (await findSession(context, request.tokenClaims));
  if (!request.session) throw new UnauthorizedError();
  if (access === 'session') return;

  const { actor } = getMembership(request);
  if (!ALLOWED_ROLES[access].includes(actor.role))
    throw new RefusalError(refuseWithReason('FORBIDDEN'));
}

/**
 * Checks each request in ascending order of cost, before its body is read: the token's
 * signature, then the request rate, then the session's row and role.
 */
export async function registerAccessControl(
  api: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  api.decorateRequest('tokenClaims', null);
  api.decorateRequest('session', null);

  api.addHook('onRequest', (request) => verifyBearerToken(context, request));
  await api.register(rateLimit, {
    max: context.limits.requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.tokenClaims?.sid ?? getClientAddress(request),
    errorResponseBuilder: (_request, { ttl }) => new TooManyRequestsError(Math.ceil(ttl / 1000)),
  });
  api.addHook('preParsing', (request) => authorizeRequest(context, request));
}
