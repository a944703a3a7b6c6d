import { parseServerUrl } from '../../src/session/parseServerUrl';
import { createJsonResponse } from '../support/createHttpAdapter';
import { createTestDevice } from '../support/createTestDevice';
import { flushPromises } from '../support/flushPromises';
import {
  failStorage,
  launchClient,
  listStoredKeys,
  setUpFamily,
  signIn,
} from '../support/launchClient';
import { CODE, EMAIL, MemoryServer } from '../support/MemoryServer';

async function launchFreshInstall() {
  const server = new MemoryServer();
  const device = createTestDevice(server);
  return { server, device, client: await launchClient(device) };
}

describe('signing in', () => {
  test('leads a first-time user to Setup, however the address is typed', async () => {
    const { client } = await launchFreshInstall();
    await signIn(client, ' Mum@Example.com');
    expect(client.store.getState()).toMatchObject({
      status: 'noFamily',
      record: { identity: { email: EMAIL } },
    });
  });

  test("opens only that child's rows after a pairing code", async () => {
    const { server, ava } = await setUpFamily();
    server.addChild('Ben');
    server.pairedChildId = ava.id;
    const client = await launchClient(createTestDevice(server));

    await client.session.signInWithPairingCode(CODE);
    await flushPromises();

    const { actor, bank } = client.store.getState();
    expect(actor).toEqual({ id: ava.id, role: 'CHILD' });
    expect(bank.children.listAll()).toMatchObject([{ name: 'Ava' }]);
  });

  test.each([
    [401, 'Code incorrect or expired'],
    [404, "Can't sign in right now, try again"],
    [429, 'From the server'],
    [503, "Can't sign in right now, try again"],
  ])('status %i shows "%s"', async (status, message) => {
    const { device, client } = await launchFreshInstall();
    device.handleRequest = async () => createJsonResponse(status, { message: 'From the server' });
    expect(await signIn(client)).toEqual({ ok: false, message });
  });

  test('asks for a connection when offline', async () => {
    const { device, client } = await launchFreshInstall();
    device.setOnline(false);
    expect(await client.session.requestCode(EMAIL)).toEqual({
      ok: false,
      message: 'Connect to sign in',
    });
  });

  test('ignores a token that outlived an uninstall', async () => {
    const { device, client } = await setUpFamily();
    client.stop();
    for (const key of device.disk.keys()) if (key !== 'token') device.disk.delete(key);
    expect((await launchClient(device)).store.getState().status).toBe('signedOut');
  });
});

describe('a 401', () => {
  async function setUpExpiredSession() {
    const family = await setUpFamily();
    family.server.actorsByToken.clear();
    await family.client.bank.submitEdit(family.createEntry(2000));
    await flushPromises();
    return family;
  }

  test('leads to Sign-in and drops the token and the fetched copy', async () => {
    const { device, client } = await setUpExpiredSession();
    expect(client.store.getState()).toMatchObject({
      status: 'signedOut',
      record: { isExpired: true },
      bank: { rowCount: 0 },
    });
    expect([...listStoredKeys(device, 'copy/'), ...listStoredKeys(device, 'token')]).toEqual([]);
  });

  test('keeps the outbox for the next sign-in of the same user', async () => {
    const { server, client, getBalance } = await setUpExpiredSession();
    await signIn(client);
    expect(getBalance(server)).toBe(2000);
  });

  test("never lets another user see, send or erase the first one's outbox", async () => {
    const { server, client, getBalance } = await setUpExpiredSession();
    await signIn(client, 'stranger@example.com');
    expect(client.store.getState()).toMatchObject({
      status: 'noFamily',
      unsentCount: 0,
      refusals: [],
    });
    expect(getBalance(server)).toBe(0);

    await client.session.signOut();
    await signIn(client);
    expect(getBalance(server)).toBe(2000);
  });

  test('never sends the outbox to another server', async () => {
    const { server, client, getBalance } = await setUpExpiredSession();
    await client.session.setServerUrl('other.example.com');
    await signIn(client);
    expect(client.store.getState().status).toBe('ready');
    expect(getBalance(server)).toBe(0);
  });

  test('erases the outbox of a deleted bank when its address signs in as a new user', async () => {
    const { server, device, client, getBalance } = await setUpExpiredSession();
    server.owner.id = client.ports.createId();
    await signIn(client);
    expect(listStoredKeys(device, 'outbox/')).toEqual([]);
    expect(getBalance(server)).toBe(0);
  });
});

describe('signing out', () => {
  test.each(['signOut', 'deleteAllData'])(
    "%s erases the user's data and ends the session",
    async (action) => {
      const { server, device, client } = await setUpFamily();
      await client.bank.setPreference('simpleMode/ava', true);

      expect(await client.session[action]()).toEqual({ ok: true });
      await flushPromises();

      expect([...device.disk.keys()].sort()).toEqual(['formatVersion', 'session']);
      expect(device.disk.get('session')).not.toContain(EMAIL);
      expect(server.actorsByToken.size).toBe(0);
    },
  );

  test('stores nothing from a pull that was in flight', async () => {
    const { server, device, client, createEntry } = await setUpFamily();
    const deliveries = [];
    device.handleRequest = async (request) => {
      const response = await server.handleRequest(request);
      return new Promise((resolve) => deliveries.push(() => resolve(response)));
    };
    server.applyEdit(createEntry(100));
    await flushPromises();

    await client.session.signOut();
    deliveries[0]();
    await flushPromises();

    expect(listStoredKeys(device, 'user/')).toEqual([]);
    expect(client.store.getState().bank.rowCount).toBe(0);
  });

  test('reports a storage failure and stays signed in', async () => {
    const { device, client, createEntry } = await setUpFamily();
    failStorage(device, 'remove', '');
    expect(await client.session.signOut()).toMatchObject({ ok: false });
    expect(await client.bank.submitEdit(createEntry(1))).toEqual({ ok: true });
  });

  test('Delete all data needs a connection', async () => {
    const { device, client } = await setUpFamily();
    device.setOnline(false);
    expect(await client.session.deleteAllData()).toMatchObject({ ok: false });
    expect(client.store.getState().status).toBe('ready');
  });
});

describe('the server address', () => {
  test.each([
    ['bank.example.com', 'https://bank.example.com'],
    [' HTTPS://Bank.Example.com/ ', 'https://bank.example.com'],
    ['https://bank.example.com:443/settings?x=1', 'https://bank.example.com'],
    ['bank.example.com:8443', 'https://bank.example.com:8443'],
    ['[::1]:8443', 'https://[::1]:8443'],
  ])('reads "%s" as %s', (text, serverUrl) => {
    expect(parseServerUrl(text, false)).toEqual({ ok: true, serverUrl });
  });

  test.each([
    '',
    'my bank',
    'ftp://example.com',
    'mum@example.com',
    'example.com:99999',
    'https://',
  ])('refuses "%s"', (text) => {
    expect(parseServerUrl(text, true).ok).toBe(false);
  });

  test('allows plain HTTP only where the build does', () => {
    expect(parseServerUrl('http://localhost:3000', true).ok).toBe(true);
    expect(parseServerUrl('http://localhost:3000', false).ok).toBe(false);
  });
});
