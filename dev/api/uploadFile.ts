import type { ApiClient } from './apiClient';

/** Posts `file` as the request's whole body, and returns the status and the parsed reply. */
export async function uploadFile(client: ApiClient, path: string, file: string | Uint8Array) {
  const response = await fetch(`${client.serverUrl}${path}`, {
    method: 'POST',
    headers: { ...client.headers, 'Content-Type': 'application/octet-stream' },
    body: Buffer.from(file),
  });
  return { status: response.status, body: await response.json() };
}
