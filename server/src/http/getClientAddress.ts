import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** Returns the client's IPv4 address, or its /64 network for IPv6, where one host owns the range. */
export function getClientAddress(request: FastifyRequest): string {
  // `request.ip` is undefined once the client has disconnected.
  return normalizeIP(request.ip ?? '');
}
