import { errorResponseSchema } from '@bank/domain/protocol/errors';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './Api';

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no token.',
  session: 'For any signed-in device, before Setup too.',
  member: "For the family's parents and children.",
  parent: "For the family's parents.",
  owner: "For the family's owner.",
};

/** Adds what all routes share to a route's own schema: who may call it, and the error body. */
const describeRoute: SwaggerTransform = (document) => {
  const access = document.route.config?.access;
  if (!access) return { schema: { hide: true }, url: document.url };
  const schema = {
    description: ACCESS_DESCRIPTIONS[access],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...document.schema,
    response: { ...(document.schema?.response as object), default: errorResponseSchema },
  };
  return jsonSchemaTransform({ ...document, schema });
};

/** Collects the schemas of the routes that are registered afterwards. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Children Savings Simulator', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: describeRoute,
  });
}

export function registerOpenApiRoute(api: Api): void {
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    api.swagger(),
  );
}
