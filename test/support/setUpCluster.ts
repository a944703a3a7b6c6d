import { type ApiClient, createApiClient, signInWithCode } from '../../dev/api/apiClient';
import { createFamily } from '../../dev/api/familyClient';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';
import { generateEmail } from './startBackend';
import { type BuiltServer, type BuiltServerOptions, startBuiltServer } from './startBuiltServer';
import { type Inbox, startInbox } from './startInbox';

/** Gives the enclosing suite a database and an SMTP server, and ends the processes that it starts. */
export function setUpCluster() {
  let database: TestDatabase;
  let inbox: Inbox;
  const servers: BuiltServer[] = [];

  beforeAll(async () => {
    database = await createTestDatabase();
    inbox = await startInbox();
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await inbox.stop();
    await database.drop();
  });

  async function startServer(options?: Partial<BuiltServerOptions>) {
    const server = await startBuiltServer({
      databaseUrl: database.url,
      smtpUrl: inbox.url,
      ...options,
    });
    servers.push(server);
    return server;
  }

  return {
    get database() {
      return database;
    },
    startServer,
    /** Creates a family with one child through `server`. */
    async createFamily(server: BuiltServer) {
      const user = await signInWithCode(
        createApiClient(server.url),
        generateEmail(),
        inbox.readCode,
      );
      const family = await createFamily(user);
      const child = await family.addChild('Ava');
      return { family, childId: child.id, accountId: child.everydayAccountId };
    },
  };
}

/** Returns a client with the session of `client` that sends its requests to `server`. */
export function connectToServer(server: BuiltServer, client: ApiClient): ApiClient {
  return createApiClient(server.url, client.headers);
}
