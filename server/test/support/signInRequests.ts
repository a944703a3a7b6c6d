import type { ApiClient } from '../../../dev/api/apiClient';

/** Has nine digits, so it never equals a generated code. */
export const WRONG_CODE = '000000000';

/** Returns the response status. */
export async function requestCode(client: ApiClient, email: string): Promise<number> {
  const response = await client.request('POST', '/auth/code', { email });
  return response.status;
}

/** Returns the response status. */
export async function submitCode(client: ApiClient, email: string, code: string): Promise<number> {
  const response = await client.request('POST', '/auth/token', { email, code });
  return response.status;
}

export function countStatuses(statuses: number[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const status of statuses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
