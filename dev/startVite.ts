import type { IncomingMessage } from 'node:http';
import { createServer, type ViteDevServer } from 'vite';

/**
 * The API and the screens share one origin and some paths, so the path cannot tell them apart.
 * Browsers mark pages, scripts and images in Sec-Fetch-Dest; all else is an API call.
 */
function isApiRequest({ headers }: IncomingMessage): boolean {
  return Boolean(headers.upgrade) || (headers['sec-fetch-dest'] ?? 'empty') === 'empty';
}

/** Serves the browser app on `host` with hot reload, and proxies API calls to `apiUrl`. */
export async function startVite(host: string, apiUrl: string): Promise<ViteDevServer> {
  const vite = await createServer({
    configFile: 'app/vite.config.mts',
    clearScreen: false,
    server: {
      host,
      proxy: {
        // Vite keeps the root, which carries its hot reload socket, and its own /@ paths.
        '^/[^@?]': {
          target: apiUrl,
          ws: true,
          bypass: (request) => (isApiRequest(request) ? undefined : request.url),
        },
      },
    },
  });
  return vite.listen();
}
