import type { FastifyBaseLogger } from 'fastify';
import type { FamilyQueue } from './bank/createFamilyQueue';
import type { Clock } from './clock';
import type { Database } from './database/createDatabase';
import type { Db } from './database/Tables';
import type { ServerLimits } from './limits';
import type { LiveUpdates } from './live/startLiveUpdates';
import type { AccessTokens } from './sessions/accessTokens';
import type { SessionRowLoader } from './sessions/createSessionRowLoader';
import type { CodeSender } from './signIn/CodeSender';

/** The dependencies that `createServer` hands to every use case. */
export interface ServerContext {
  db: Db;
  runPipelinedTransaction: Database['runPipelinedTransaction'];
  clock: Clock;
  codeSender: CodeSender;
  accessTokens: AccessTokens;
  loadSessionRow: SessionRowLoader;
  liveUpdates: LiveUpdates;
  enqueueForFamily: FamilyQueue;
  limits: ServerLimits;
  log: FastifyBaseLogger;
  /** Returns a keyed hash, so that a copy of the database alone cannot confirm a guess of `text`. */
  hashSecret(text: string): string;
}
