import { type ApiClient, createApiClient, signInWithCode } from '../../../dev/api/apiClient';
import { createFamily } from '../../../dev/api/familyClient';
import { createTestDatabase, type TestDatabase } from '../../../test/support/createTestDatabase';
import { generateEmail, generateProxyHeaders } from '../../../test/support/startBackend';
import { createServer, type ServerOptions } from '../../src/createServer';
import { createDatabase } from '../../src/database/createDatabase';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import type { InvitationDetails } from '../../src/invitations/composeInvitationMail';
import { runDueWork } from '../../src/scheduler/runDueWork';

export const TEST_JWT_SECRET = 'a-test-secret-of-at-least-32-characters';
/** A Saturday. It lies in the past, so a change stamped with the real time is never stale. */
export const TEST_START_TIME = '2024-06-15T12:00:00.000Z';

/** A clock that moves only when the test moves it. */
function createTestClock() {
  let nowMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(nowMs),
    setTime(timestamp: string) {
      nowMs = Date.parse(timestamp);
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the server in this process on a free loopback port. It creates and drops a database of its
 * own, unless `testDatabase` is given.
 */
export async function startTestServer(
  options: Partial<ServerOptions> & { testDatabase?: TestDatabase } = {},
) {
  const testDatabase = options.testDatabase ?? (await createTestDatabase());
  const database = createDatabase(testDatabase.url, 4);
  await migrateDatabase(database.db);

  const clock = createTestClock();
  const sentCodes: { email: string; code: string }[] = [];
  const sentInvitations: { email: string; invitation: InvitationDetails }[] = [];
  const logLines: string[] = [];
  const fastify = await createServer({
    database,
    clock,
    codeSender: {
      sendCode: async (email, code) => void sentCodes.push({ email, code }),
      sendInvitation: async (email, invitation) => void sentInvitations.push({ email, invitation }),
    },
    jwtSecret: TEST_JWT_SECRET,
    // Tests act as the reverse proxy, so each client has its own address and limits.
    trustProxy: ['loopback'],
    logStream: { write: (line) => logLines.push(line) },
    runsScheduler: false,
    ...options,
  });
  const url = await fastify.listen({ host: '127.0.0.1', port: 0 });

  function createClient(): ApiClient {
    return createApiClient(url, generateProxyHeaders());
  }

  async function readCode(email: string): Promise<string> {
    const sent = sentCodes.findLast((message) => message.email === email);
    if (!sent) throw new Error(`No code was sent to email=${email}`);
    return sent.code;
  }

  async function signIn(email = generateEmail()) {
    return { ...(await signInWithCode(createClient(), email, readCode)), email };
  }

  return {
    url,
    fastify,
    context: fastify.context,
    database: testDatabase,
    clock,
    sentCodes,
    sentInvitations,
    logLines,
    /** Returns a client without a token, with a client address of its own. */
    createClient,
    /** Returns the latest code sent to `email`. */
    readCode,
    /** Signs in over HTTP, by default as a new user. */
    signIn,
    /** Signs in a new user and completes Setup: Maple Bank, EUR, Europe/Dublin, or `fields`. */
    async createFamily(fields?: Record<string, unknown>) {
      const user = await signIn();
      return { ...(await createFamily(user, fields)), email: user.email };
    },

    /** Runs one pass of the scheduler at the clock's time. */
    runDueWork: () => runDueWork(fastify.context),
    async stop() {
      await fastify.close();
      await database.close();
      if (!options.testDatabase) await testDatabase.drop();
    },
  };
}
