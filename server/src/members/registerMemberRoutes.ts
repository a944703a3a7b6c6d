import { type Api, NO_CONTENT } from '../http/Api';
import { idParamsSchema } from '../http/idParamsSchema';
import type { ServerContext } from '../ServerContext';
import { getMembership } from '../sessions/requestIdentity';
import { removeMember } from './removeMember';

export function registerMemberRoutes(api: Api, context: ServerContext): void {
  api.delete(
    '/members/:id',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Remove another parent (the owner), or leave the family (any other parent)',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await removeMember(context, getMembership(request), request.params.id);
      return reply.code(204).send(null);
    },
  );
}
