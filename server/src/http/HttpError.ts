import type { Refusal, RefusalReason } from '@bank/domain/changes/refusal';

/** An expected failure. The response body is `{ message, ...details }`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

export class UnauthorizedError extends HttpError {
  constructor() {
    super(401, 'Sign in again');
  }
}

export class TooManyRequestsError extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'Too many tries, try again later', { retryAfterSeconds });
  }
}

const REFUSAL_STATUS_CODES: Partial<Record<RefusalReason, number>> = {
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  ALREADY_CALCULATED: 409,
};

/** A refusal by a rule of the bank. The status is 422 unless its reason has a more exact one. */
export class RefusalError extends HttpError {
  constructor({ reason, message, field }: Refusal, details: object = {}) {
    super(REFUSAL_STATUS_CODES[reason] ?? 422, message, { reason, field, ...details });
  }
}
