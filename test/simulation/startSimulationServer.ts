import assert from 'node:assert/strict';
import { TABLE_NAMES } from '@bank/domain/bank/tables';
import type { HttpRequest, HttpResponse } from '../../app/test/support/createHttpAdapter';
import { createSession } from '../../server/src/sessions/createSession';
import { startTestServer } from '../../server/test/support/startTestServer';
import { createTestDatabase } from '../support/createTestDatabase';

export type SimulationServer = Awaited<ReturnType<typeof startSimulationServer>>;

/** Starts the real server on a database of its own. It holds one episode's family at a time. */
export async function startSimulationServer() {
  const testDatabase = await createTestDatabase();
  // The database never crashes in the simulation, so commits need not wait for the disk.
  const databaseName = new URL(testDatabase.url).pathname.slice(1);
  await testDatabase.query(`alter database ${databaseName} set synchronous_commit = off`);
  // The request limit counts in real time, which would make an episode depend on the machine.
  const limits = { requestsPerMinute: Number.MAX_SAFE_INTEGER, rowsPerPage: 150 };
  const server = await startTestServer({ testDatabase, limits });
  const { db } = server.context;

  function assertNothingLogged() {
    assert.deepEqual(server.logLines.splice(0), [], 'The server logged a warning or an error');
  }

  async function handleRequest({
    method,
    path,
    query,
    headers,
    body,
  }: HttpRequest): Promise<HttpResponse> {
    const response = await server.fastify.inject({
      method,
      url: path,
      query,
      headers,
      payload: body,
    });
    assert.ok(response.statusCode < 500, `${method} ${path} failed: ${server.logLines.join('')}`);
    return { status: response.statusCode, body: response.body };
  }

  return {
    clock: server.clock,
    db,
    readCode: server.readCode,
    handleRequest,

    async runScheduler() {
      await server.runDueWork();
      assertNothingLogged();
    },

    /** Creates the code as a parent on a further device would. */
    async createPairingCode(childId: string): Promise<string> {
      const family = await db
        .selectFrom('families')
        .select('ownerUserId')
        .executeTakeFirstOrThrow();
      const accessToken = await createSession(server.context, db, { userId: family.ownerUserId });
      const headers = { Authorization: `Bearer ${accessToken}` };
      const response = await server.fastify.inject({
        method: 'POST',
        url: '/pairings',
        headers,
        payload: { childId },
      });
      return response.json().code;
    },

    async endSessions(actorId: string) {
      await db
        .deleteFrom('sessions')
        .where((eb) => eb.or([eb('userId', '=', actorId), eb('childId', '=', actorId)]))
        .execute();
    },

    /** Reads every synced table with plain SQL, bypassing the pull. */
    async readTables() {
      const tables = {};
      for (const table of TABLE_NAMES)
        tables[table] = await db.selectFrom(table).selectAll().execute();
      return JSON.parse(JSON.stringify(tables));
    },

    async clearDatabase() {
      for (const table of ['familyClocks', 'users', 'attempts', 'signInCodes'])
        await db.deleteFrom(table).execute();
      server.sentCodes.length = 0;
      server.logLines.length = 0;
    },

    async stop() {
      await server.stop();
      await testDatabase.drop();
    },
  };
}
