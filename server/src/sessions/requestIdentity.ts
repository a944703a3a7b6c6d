import { refuseWithReason } from '@bank/domain/changes/refusal';
import type { Actor } from '@bank/domain/family/actor';
import type { User } from '@bank/domain/family/member';
import type { FastifyRequest } from 'fastify';
import { RefusalError, UnauthorizedError } from '../http/HttpError';
import type { TokenClaims } from './accessTokens';
import type { Session } from './findSession';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set when the token's signature is valid, whether or not its session still exists. */
    tokenClaims: TokenClaims | null;
    session: Session | null;
  }
}

export interface Membership {
  familyId: string;
  actor: Actor;
}

export function getSession(request: FastifyRequest): Session {
  if (!request.session) throw new UnauthorizedError();
  return request.session;
}

export function getMembership(request: FastifyRequest): Membership {
  const { familyId, actor } = getSession(request);
  if (familyId === null) throw new RefusalError(refuseWithReason('FORBIDDEN'));
  return { familyId, actor };
}

/** Throws status 403 for a child's device, which has no user. */
export function getUser(request: FastifyRequest): User {
  const { user } = getSession(request);
  if (!user) throw new RefusalError(refuseWithReason('FORBIDDEN'));
  return user;
}
