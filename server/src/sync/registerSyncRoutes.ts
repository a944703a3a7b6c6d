import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@bank/domain/protocol/sync';
import type { FastifyReply } from 'fastify';
import type { Api } from '../http/Api';
import { compilePlainSerializer } from '../http/compilePlainSerializer';
import type { ServerContext } from '../ServerContext';
import { getSession } from '../sessions/requestIdentity';
import { pullRows } from './pullRows';
import { pushChanges } from './pushChanges';

function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}

export function registerSyncRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/sync',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Pull one page of changed rows',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    async (request, reply) => {
      const json = await pullRows(context, getSession(request), request.query.since);
      return sendJsonText(reply, json);
    },
  );

  api.post(
    '/sync',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Apply a batch of changes in order',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
      serializerCompiler: compilePlainSerializer,
    },
    (request) => pushChanges(context, getSession(request), request.body.upserts),
  );
}
