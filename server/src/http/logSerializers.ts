import type { FastifyError, FastifyRequest } from 'fastify';

/** Returns the call frames of `error.stack`, without the leading message. */
function getStackFrames({ stack = '', message }: Error): string {
  const messageEndIndex = stack.indexOf(message) + message.length;
  return stack
    .slice(messageEndIndex)
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}

/**
 * Logs are built from an allow list. Error messages are omitted because PostgreSQL, SMTP servers and
 * JSON.parse quote the offending value in them; URLs, headers and client addresses likewise.
 */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error: FastifyError & { table?: string; constraint?: string; responseCode?: number }) => ({
    type: error.constructor.name,
    message: error.code ?? error.name,
    table: error.table,
    constraint: error.constraint,
    responseCode: error.responseCode,
    stack: getStackFrames(error),
  }),
};
