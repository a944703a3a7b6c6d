import type { ServerOptions } from '../../src/createServer';
import { startTestServer, TEST_START_TIME, type TestServer } from './startTestServer';

/** Runs one server for the enclosing suite, with its clock reset before each test. */
export function setUpTestServer(options?: Partial<ServerOptions>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(() => server.stop());
  return server;
}
