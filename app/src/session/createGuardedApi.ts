import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { Engine } from './Engine';
import { LOCKED } from './outcome';

/** The API client for screens. Under the child lock the token is a parent's, so no call passes. */
export function createGuardedApi(engine: Engine): ApiClient {
  return {
    async request(request) {
      if (engine.store.getState().record.lockedChildId !== null) {
        throw new ApiError('refused', { status: 403, message: LOCKED.message });
      }
      if (!engine.session) throw new ApiError('refused', { status: 401, message: 'Sign in first' });
      return engine.session.request(request);
    },
  };
}
