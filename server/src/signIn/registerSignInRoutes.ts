import { randomUUID } from 'node:crypto';
import type { Actor } from '@bank/domain/family/actor';
import {
  codeRequestSchema,
  tokenRequestSchema,
  tokenResponseSchema,
} from '@bank/domain/protocol/auth';
import { findMember } from '../bank/findMember';
import type { Db } from '../database/Tables';
import { type Api, NO_CONTENT } from '../http/Api';
import { getClientAddress } from '../http/getClientAddress';
import type { ServerContext } from '../ServerContext';
import { createSession } from '../sessions/createSession';
import { getSession } from '../sessions/requestIdentity';
import { issueCode, redeemCode } from './signInCodes';

/** The upsert locks an existing user's row, so it cannot be deleted before `db` commits. */
async function findOrCreateUser(db: Db, email: string, now: Date): Promise<Actor> {
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const member = await findMember(db, id);
  return { id, role: member?.role ?? 'OWNER' };
}

export function registerSignInRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Send a sign-in code by e-mail',
        body: codeRequestSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await issueCode(context, {
        email: request.body.email,
        clientAddress: getClientAddress(request),
      });
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/token',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in code for an access token',
        body: tokenRequestSchema,
        response: { 200: tokenResponseSchema },
      },
    },
    async (request) => {
      const { email, code, deviceName } = request.body;
      await redeemCode(context, { email, clientAddress: getClientAddress(request) }, code);
      return context.db.transaction().execute(async (db) => {
        const actor = await findOrCreateUser(db, email, context.clock.now());
        const accessToken = await createSession(context, db, { userId: actor.id, deviceName });
        return { accessToken, actor };
      });
    },
  );

  api.delete(
    '/auth/session',
    {
      config: { access: 'session' },
      schema: { summary: 'Sign this device out', response: NO_CONTENT },
    },
    async (request, reply) => {
      await context.db.deleteFrom('sessions').where('id', '=', getSession(request).id).execute();
      return reply.code(204).send(null);
    },
  );
}
