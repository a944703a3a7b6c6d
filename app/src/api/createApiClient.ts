import { errorResponseSchema } from '@bank/domain/protocol/errors';
import type { AxiosResponse } from 'axios';
import type * as z from 'zod';
import { parseJson } from '../parseJson';
import type { Ports } from '../ports';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  /** JSON by default. */
  responseType?: 'text' | 'arraybuffer';
  timeoutMs?: number;
  schema: z.ZodType<Result>;
}

export interface ApiClient {
  /** Resolves to the validated body of a 2xx reply, and rejects with an `ApiError` otherwise. */
  request<Result>(request: ApiRequest<Result>): Promise<Result>;
}

function readResponse<Result>({ status, data }: AxiosResponse, schema: z.ZodType<Result>): Result {
  if (status >= 400 && status < 500) {
    const body: unknown = typeof data === 'string' ? parseJson(data) : data;
    const message = errorResponseSchema.safeParse(body).data?.message;
    throw new ApiError('refused', { status, body, message });
  }
  const result = status >= 200 && status < 300 ? schema.safeParse(data) : null;
  if (!result?.success) throw new ApiError('unreachable', { status });
  return result.data;
}

export function createApiClient(
  { sendHttpRequest, clock, connectivity }: Ports,
  serverUrl: string,
  accessToken?: string,
): ApiClient {
  const authorization = accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` };

  return {
    async request({ path, query, body, schema, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }) {
      const controller = new AbortController();
      const cancelTimeout = clock.setTimer(() => controller.abort(), timeoutMs);
      const config = {
        ...options,
        url: serverUrl + path,
        headers: { ...options.headers, ...authorization },
        validateStatus: null,
        params: query,
        data: body,
        signal: controller.signal,
      };
      let response: AxiosResponse;
      try {
        response = await sendHttpRequest(config);
      } catch {
        throw new ApiError((await connectivity.hasNetwork()) ? 'unreachable' : 'offline');
      } finally {
        cancelTimeout();
      }
      return readResponse(response, schema);
    },
  };
}
