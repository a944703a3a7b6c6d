import { createHmac, hkdfSync } from 'node:crypto';
import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import fastify, { type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { createFamilyQueue } from './bank/createFamilyQueue';
import type { Clock } from './clock';
import type { Database } from './database/createDatabase';
import { handleError } from './http/handleError';
import { logSerializers } from './http/logSerializers';
import { registerOpenApi } from './http/openApi';
import { registerGracefulClose } from './http/registerGracefulClose';
import { registerJsonParser } from './http/registerJsonParser';
import { registerSecurityHeaders } from './http/registerSecurityHeaders';
import { SERVER_LIMITS, type ServerLimits } from './limits';
import { startLiveUpdates } from './live/startLiveUpdates';
import { registerRoutes } from './registerRoutes';
import { registerScheduler } from './scheduler/registerScheduler';
import type { ServerContext } from './ServerContext';
import { createAccessTokens } from './sessions/accessTokens';
import { createSessionRowLoader } from './sessions/createSessionRowLoader';
import { registerAccessControl } from './sessions/registerAccessControl';
import type { CodeSender } from './signIn/CodeSender';
import { registerWebApp } from './web/registerWebApp';

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}

export interface ServerOptions {
  /** Already migrated. The caller closes it after the server. */
  database: Database;
  codeSender: CodeSender;
  clock: Clock;
  jwtSecret: string;
  /** The addresses or ranges whose X-Forwarded-For header is trusted. By default none. */
  trustProxy?: string[];
  /** The built browser app. Without it only the API is served. */
  webDirectory?: string;
  logLevel?: string;
  logStream?: { write(line: string): void };
  limits?: Partial<ServerLimits>;
  /** With false, the caller decides when to call `runDueWork`. */
  runsScheduler?: boolean;
}

async function createContext(
  server: FastifyInstance,
  options: ServerOptions,
  limits: ServerLimits,
): Promise<ServerContext> {
  const hashKey = Buffer.from(hkdfSync('sha256', options.jwtSecret, '', 'hashSecret', 32));
  return {
    db: options.database.db,
    runPipelinedTransaction: options.database.runPipelinedTransaction,
    clock: options.clock,
    codeSender: options.codeSender,
    accessTokens: await createAccessTokens(options.jwtSecret),
    loadSessionRow: createSessionRowLoader(options.database.db),
    liveUpdates: startLiveUpdates(options.database, server.log),
    enqueueForFamily: createFamilyQueue(),
    limits,
    log: server.log,
    hashSecret: (text) => createHmac('sha256', hashKey).update(text).digest('base64url'),
  };
}

/** A plugin, so that its hooks do not apply to the browser app's files. */
async function registerApi(api: FastifyInstance): Promise<void> {
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    // The fastest levels already shrink a pull tenfold, and a small window bounds the memory.
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1, [zlib.BROTLI_PARAM_LGWIN]: 18 } },
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await registerAccessControl(api, api.context);
  registerRoutes(api, api.context);
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const limits = { ...SERVER_LIMITS, ...options.limits };
  const server: FastifyInstance = fastify({
    logger: {
      level: options.logLevel ?? 'warn',
      stream: options.logStream,
      serializers: logSerializers,
    },
    logController: new LogController({ disableRequestLogging: options.logLevel !== 'debug' }),
    trustProxy: options.trustProxy?.length ? options.trustProxy : false,
    bodyLimit: limits.bodyBytes,
    requestTimeout: limits.requestTimeoutMs,
  });
  const context = await createContext(server, options, limits);
  server.decorate('context', context);
  server.addHook('onClose', () => context.liveUpdates.stop());

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Not found' }));
  registerJsonParser(server);
  registerGracefulClose(server);

  await server.register(websocket, { options: { maxPayload: limits.socketMessageBytes } });
  await registerSecurityHeaders(server);
  await registerOpenApi(server);
  if (options.webDirectory) await registerWebApp(server, options.webDirectory);
  if (options.runsScheduler ?? true) registerScheduler(server, context);
  await server.register(registerApi);
  return server;
}
