import { randomInt, randomUUID } from 'node:crypto';
import { createApiClient, signInWithCode, type ApiClient } from '../../dev/api/apiClient';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';
import { startBuiltServer, type BuiltServer, type BuiltServerOptions } from './startBuiltServer';
import { startInbox, type Inbox } from './startInbox';

export interface Backend {
  url: string;
  database: TestDatabase;
  inbox: Inbox;
  server: BuiltServer;
  /** Signs in over HTTP, by default as a new user. */
  signIn(email?: string): Promise<ApiClient & { email: string }>;
  stop(): Promise<void>;
}

export function generateEmail(): string {
  return `parent-${randomUUID().slice(0, 7)}@example.com`;
}

/** Returns the header with which a reverse proxy would report a new client address. */
export function generateProxyHeaders(): Record<string, string> {
  return { 'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` };
}

/** Starts the built server with a database and an SMTP server of its own. */
export async function startBackend(settings?: BuiltServerOptions['settings']): Promise<Backend> {
  const database = await createTestDatabase();
  const inbox = await startInbox();

  async function stopDependencies() {
    await inbox.stop();
    await database.drop();
  }

  let server: BuiltServer;
  try {
    server = await startBuiltServer({ databaseUrl: database.url, smtpUrl: inbox.url, settings });
  } catch (error) {
    await stopDependencies();
    throw error;
  }

  return {
    url: server.url,
    database,
    inbox,
    server,
    async signIn(email = generateEmail()) {
      const anonymousClient = createApiClient(server.url, generateProxyHeaders());
      return { ...(await signInWithCode(anonymousClient, email, inbox.readCode)), email };
    },
    async stop() {
      await server.stop();
      await stopDependencies();
    },
  };
}
