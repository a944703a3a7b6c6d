import {
  SIGN_IN_UNAVAILABLE_MESSAGE,
  type TokenResponse,
  tokenResponseSchema,
  WRONG_CODE_MESSAGE,
} from '@bank/domain/protocol/auth';
import * as z from 'zod';
import { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/createApiClient';
import type { Ports } from '../ports';
import { createFailure, type Failure, type Outcome, SUCCESS } from './outcome';

function toSignInFailure(error: unknown): Failure {
  if (!(error instanceof ApiError)) throw error;
  if (error.kind === 'offline') return createFailure('Connect to sign in');
  if (error.status === 401) return createFailure(WRONG_CODE_MESSAGE);
  if (error.status === 400 || error.status === 429) return createFailure(error.message);
  return createFailure(SIGN_IN_UNAVAILABLE_MESSAGE);
}

export async function sendCodeRequest(
  ports: Ports,
  serverUrl: string,
  email: string,
): Promise<Outcome> {
  try {
    const api = createApiClient(ports, serverUrl);
    await api.request({
      method: 'POST',
      path: '/auth/code',
      body: { email },
      schema: z.literal(''),
    });
    return SUCCESS;
  } catch (error) {
    return toSignInFailure(error);
  }
}

/** Exchanges an e-mailed code for a token, or a pairing code when `email` is null. */
export async function requestToken(
  ports: Ports,
  serverUrl: string,
  email: string | null,
  code: string,
): Promise<({ ok: true } & TokenResponse) | Failure> {
  const path = email === null ? '/auth/pairing' : '/auth/token';
  const body = { email: email ?? undefined, code, deviceName: ports.device.name };
  try {
    const api = createApiClient(ports, serverUrl);
    return {
      ok: true,
      ...(await api.request({ method: 'POST', path, body, schema: tokenResponseSchema })),
    };
  } catch (error) {
    return toSignInFailure(error);
  }
}

/** Best effort: offline, the session stays in the list of devices until it is removed or idles out. */
export function revokeToken(ports: Ports, serverUrl: string, accessToken: string): void {
  createApiClient(ports, serverUrl, accessToken)
    .request({ method: 'DELETE', path: '/auth/session', schema: z.unknown() })
    .catch(() => undefined);
}
