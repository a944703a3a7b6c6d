import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** A browser navigation carries no token, so it can only mean a page, even at an API route's path. */
function isPageNavigation(request: FastifyRequest): boolean {
  const { accept, authorization } = request.headers;
  return (
    ['GET', 'HEAD'].includes(request.method) &&
    !authorization &&
    Boolean(accept?.includes('text/html'))
  );
}

/** Serves the built browser app in `webDirectory`, and its index.html for every page path. */
export async function registerWebApp(server: FastifyInstance, webDirectory: string): Promise<void> {
  // Vite puts a content hash in the name of every file in this directory.
  const hashedDirectory = join(webDirectory, 'assets') + sep;

  await server.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    globIgnore: ['**/*.br', '**/*.gz'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = path.startsWith(hashedDirectory);
      response.setHeader(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });

  server.addHook('onRequest', (request, reply, done) => {
    const access = request.routeOptions.config.access ?? 'public';
    if (isPageNavigation(request) && (request.is404 || access !== 'public')) {
      reply.sendFile('index.html');
    } else {
      done();
    }
  });
}
