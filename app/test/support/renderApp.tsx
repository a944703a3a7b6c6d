import { act, render } from '@testing-library/react-native';
import { createApp } from '../../src/createApp';
import { createClient } from '../../src/session/createClient';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { CODE, EMAIL, MemoryServer } from './MemoryServer';
import { flushPromises } from './flushPromises';

interface RenderOptions<Seeded> {
  /** Runs before the app starts. Its result is returned as `seeded`. */
  seed?: (server: MemoryServer) => Seeded;
  isSignedIn?: boolean;
  /** With false, the signed-in user has not completed Setup. */
  hasFamily?: boolean;
  /** Signs in as the server's `pairedChildId`, which `seed` must set. */
  isChildDevice?: boolean;
}

async function signInBeforeLaunch(device: TestDevice, isChildDevice: boolean) {
  const client = createClient(device.createPorts());
  await client.start();
  if (isChildDevice) await client.session.signInWithPairingCode(CODE);
  else await client.session.signIn(EMAIL, CODE);
  await client.bank.syncNow();
  client.stop();
}

/** Renders the real app on an in-memory device, by default signed in to Maple Bank. */
export async function renderApp<Seeded>({
  seed,
  isSignedIn = true,
  hasFamily = true,
  isChildDevice = false,
}: RenderOptions<Seeded> = {}) {
  const server = new MemoryServer();
  if (hasFamily) server.createFamily();
  const seeded = seed?.(server) as Seeded;
  const device = createTestDevice(server);
  if (isSignedIn) await signInBeforeLaunch(device, isChildDevice);

  const App = createApp(device.createPorts());
  render(<App />);
  await act(flushPromises);
  return { server, device, seeded };
}
