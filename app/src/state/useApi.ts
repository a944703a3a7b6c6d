import type { ApiClient } from '../api/createApiClient';
import { useClient } from './StateProvider';

/** The authenticated API client, for calls that need a connection. */
export function useApi(): ApiClient {
  return useClient().api;
}
