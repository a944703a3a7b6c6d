/** `unreachable` covers a timeout, a 5xx and a reply that is not the API's. `refused` is a 4xx. */
type ApiErrorKind = 'offline' | 'unreachable' | 'refused';

const DEFAULT_MESSAGES: Record<ApiErrorKind, string> = {
  offline: 'You are offline. Connect and try again',
  unreachable: "Can't reach your bank right now, try again",
  refused: 'The server did not accept this',
};

interface ApiErrorDetails {
  message?: string;
  status?: number;
  body?: unknown;
}

/** A failed API call. `message` is written for users. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly body: unknown;

  constructor(kind: ApiErrorKind, { message, status, body }: ApiErrorDetails = {}) {
    super(message ?? DEFAULT_MESSAGES[kind]);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status ?? null;
    this.body = body;
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
