import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../database/DatabaseUnavailableError';
import { HttpError, TooManyRequestsError } from './HttpError';

function describeValidationError(error: FastifyError): { message: string; field: string } {
  const issue = error.validation?.[0];
  const path = issue?.instancePath.slice(1).replaceAll('/', '.');
  const field = path || (error.validationContext ?? 'body');
  return { message: `${field}: ${issue?.message}`, field };
}

/** Maps any error to a JSON response with a `message`. Only a bug produces status 500. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  reply.type('application/json');
  if (error instanceof TooManyRequestsError) reply.header('retry-after', error.retryAfterSeconds);
  if (error instanceof HttpError) {
    return reply.code(error.statusCode).send({ message: error.message, ...error.details });
  }
  if (error.validation) return reply.code(400).send(describeValidationError(error));
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  request.log.error({ err: error, req: request }, 'Request failed');
  if (error instanceof DatabaseUnavailableError) {
    return reply
      .code(503)
      .header('retry-after', 5)
      .send({ message: 'The database is unavailable' });
  }
  return reply.code(500).send({ message: 'Internal server error' });
}
