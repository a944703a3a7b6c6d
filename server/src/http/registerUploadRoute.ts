import type { Readable } from 'node:stream';
import type { FileSizeLimit } from '@bank/domain/limits';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import type { Api } from './Api';
import { HttpError } from './HttpError';

export const binarySchema = z
  .custom<Buffer | Readable>()
  .meta({ type: 'string', format: 'binary' });

/** The part of a route's schema that declares its body to be a file's bytes. */
export const UPLOAD_SCHEMA = {
  consumes: ['application/octet-stream'],
  body: binarySchema.refine(Buffer.isBuffer, "Expected the file's bytes"),
};

/** Calls `addRoute` in a scope in which a body of any content type arrives as a Buffer. */
export function registerUploadRoute(
  api: Api,
  limit: FileSizeLimit,
  addRoute: (scope: Api) => void,
): void {
  api.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: limit.maxBytes },
      (_request, body, done) => done(null, body),
    );
    scope.setErrorHandler((error: FastifyError) => {
      throw error.statusCode === 413 ? new HttpError(413, limit.message) : error;
    });
    addRoute(scope);
  });
}
