import { createTestDevice } from '../support/createTestDevice';
import { launchClient, signIn } from '../support/launchClient';
import { MemoryServer } from '../support/MemoryServer';

test('a bank opens on a device that does not know its time zone', async () => {
  const server = new MemoryServer();
  server.createFamily();
  const device = createTestDevice(server);
  device.handleRequest = async (request) => {
    const { status, body } = await server.handleRequest(request);
    return { status, body: body.replace('Europe/Dublin', 'Europe/Atlantis') };
  };

  const client = await launchClient(device);
  await signIn(client);

  expect(client.store.getState().status).toBe('ready');
});
