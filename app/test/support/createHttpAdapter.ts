import type { AxiosAdapter } from 'axios';

export interface HttpRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: string | undefined;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** Rejecting stands for a network error, and never settling for a hanging connection. */
export type HttpHandler = (request: HttpRequest) => Promise<HttpResponse>;

export function createJsonResponse(status: number, body?: unknown): HttpResponse {
  return { status, body: JSON.stringify(body) ?? '' };
}

/** Returns an axios adapter that calls `handleRequest` instead of the network. */
export function createHttpAdapter(handleRequest: HttpHandler): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new Error('Request aborted')));
      handleRequest({
        method: String(config.method).toUpperCase(),
        path: new URL(String(config.url)).pathname,
        query: config.params ?? {},
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data,
      }).then(
        ({ status, body }) => resolve({ status, statusText: '', data: body, headers: {}, config }),
        reject,
      );
    });
}
