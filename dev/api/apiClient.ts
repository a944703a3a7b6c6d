export interface ApiClient {
  serverUrl: string;
  /** Sent with every request. Holds Authorization once signed in. */
  headers: Record<string, string>;
  /** Sends `body` as JSON and returns the response, whatever its status. */
  request(method: string, path: string, body?: unknown): Promise<Response>;
  /** Like `request`, but returns the parsed body and throws unless the status is 2xx. */
  requestJson<Result>(method: string, path: string, body?: unknown): Promise<Result>;
}

export function createApiClient(
  serverUrl: string,
  headers: Record<string, string> = {},
): ApiClient {
  function request(method: string, path: string, body?: unknown) {
    return fetch(`${serverUrl}${path}`, {
      method,
      headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  async function requestJson(method: string, path: string, body?: unknown) {
    const response = await request(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return { serverUrl, headers, request, requestJson };
}

/** Returns a copy of `client` that sends `accessToken`. */
export function authorizeClient(client: ApiClient, accessToken: string): ApiClient {
  return createApiClient(client.serverUrl, {
    ...client.headers,
    Authorization: `Bearer ${accessToken}`,
  });
}

export function getAccessToken(client: ApiClient): string | undefined {
  return client.headers.Authorization?.replace('Bearer ', '');
}

/** Signs `email` in with the code that `readCode` returns, and returns an authorized client. */
export async function signInWithCode(
  client: ApiClient,
  email: string,
  readCode: (email: string) => Promise<string>,
): Promise<ApiClient> {
  await client.requestJson('POST', '/auth/code', { email });
  const code = await readCode(email);
  const { accessToken } = await client.requestJson<{ accessToken: string }>('POST', '/auth/token', {
    email,
    code,
  });
  return authorizeClient(client, accessToken);
}
