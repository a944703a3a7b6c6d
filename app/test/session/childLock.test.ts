import * as z from 'zod';
import { flushPromises } from '../support/flushPromises';
import { failStorage, launchClient, setUpFamily, signIn } from '../support/launchClient';
import { CODE, EMAIL } from '../support/MemoryServer';

const PIN = '4821';
const WRONG_PIN = '0000';

async function setUpLockedDevice() {
  const family = await setUpFamily();
  const ben = family.server.addChild('Ben');
  await family.client.childLock.setPin(PIN);
  await family.client.childLock.lock(family.ava.id);
  await flushPromises();
  return { ...family, ben };
}

const getRole = (client) => client.store.getState().actor.role;
const listChildNames = (client) =>
  client.store
    .getState()
    .bank.children.listAll()
    .map((child) => child.name);

function createRequestEdit(client, childId, fields = {}) {
  return {
    table: 'requests',
    row: { id: client.ports.createId(), childId, kind: 'SPEND', amountMinor: 100, ...fields },
  };
}

describe('while locked', () => {
  test("the bank holds no sibling's rows", async () => {
    const { client } = await setUpLockedDevice();
    expect(listChildNames(client)).toEqual(['Ava']);
  });

  test("the bank holds no parent's address", async () => {
    const { client } = await setUpLockedDevice();

    expect(client.store.getState().bank.members.listAll()).toEqual([]);
  });

  test("only the child's own requests are queued", async () => {
    const { client, ava, ben, createEntry } = await setUpLockedDevice();
    const edits = [
      createEntry(100),
      createRequestEdit(client, ben.id),
      createRequestEdit(client, ava.id, { status: 'APPROVED' }),
      createRequestEdit(client, ava.id),
    ];
    const results = await Promise.all(edits.map((edit) => client.bank.submitEdit(edit)));
    expect(results.map((result) => result.reason)).toEqual([
      'FORBIDDEN',
      'FORBIDDEN',
      'FORBIDDEN',
      undefined,
    ]);
  });

  test('no API call reaches the server', async () => {
    const { server, client } = await setUpLockedDevice();
    const requestCount = server.requests.length;
    await expect(
      client.api.request({ method: 'GET', path: '/devices', schema: z.unknown() }),
    ).rejects.toMatchObject({ status: 403 });
    expect(server.requests).toHaveLength(requestCount);
  });

  test.each([
    ['signing out', ({ client }) => client.session.signOut()],
    ['deleting all data', ({ client }) => client.session.deleteAllData()],
    ['choosing a new PIN', ({ client }) => client.childLock.setPin(WRONG_PIN)],
    ['switching to a sibling', ({ client, ben }) => client.childLock.lock(ben.id)],
  ])('%s is refused', async (_title, attempt) => {
    const family = await setUpLockedDevice();
    expect(await attempt(family)).toMatchObject({ ok: false });
    expect(listChildNames(family.client)).toEqual(['Ava']);
  });

  test('a restart opens locked', async () => {
    const { device, client } = await setUpLockedDevice();
    client.stop();
    expect(listChildNames(await launchClient(device))).toEqual(['Ava']);
  });

  test('a preference can be stored', async () => {
    const { device, client } = await setUpLockedDevice();
    await client.bank.setPreference('simpleMode/ava', true);
    expect((await launchClient(device)).store.getState().preferences).toEqual(
      new Set(['simpleMode/ava']),
    );
  });
});

test('locking reaches a tab that is already open', async () => {
  const { device, client, ava } = await setUpFamily();
  const otherTab = await launchClient(device);
  await client.childLock.setPin(PIN);
  await client.childLock.lock(ava.id);
  await flushPromises();
  expect(getRole(otherTab)).toBe('CHILD');
});

describe('after a 401 while locked', () => {
  test.each([
    ['signing out', (client) => client.session.signOut(), false],
    ['changing the server', (client) => client.session.setServerUrl('other.example.com'), false],
    ['signing in as someone else', (client) => signIn(client, 'ava@example.com'), false],
    ['pairing', (client) => client.session.signInWithPairingCode(CODE), false],
    ["the parent's new sign-in", (client) => signIn(client), true],
  ])('%s leaves the lock in place', async (_title, attempt, isAllowed) => {
    const { server, client, ava, ben } = await setUpLockedDevice();
    server.pairedChildId = ben.id;
    server.actorsByToken.clear();
    await client.bank.syncNow();

    expect((await attempt(client)).ok).toBe(isAllowed);
    expect(client.store.getState().actor).toEqual({ id: ava.id, role: 'CHILD' });
  });
});

describe('the PIN', () => {
  test('unlocks the whole bank', async () => {
    const { client } = await setUpLockedDevice();
    expect(await client.childLock.unlock(PIN)).toEqual({ ok: true });
    expect(listChildNames(client)).toEqual(['Ava', 'Ben']);
  });

  test('is stored as a hash with its own salt', async () => {
    const families = [await setUpLockedDevice(), await setUpLockedDevice()];
    const [first, second] = families.map(
      ({ device }) => JSON.parse(device.disk.get('session')).pin,
    );
    expect(Object.values(first)).not.toContain(PIN);
    expect(first.hash).not.toBe(second.hash);
  });

  test('is not checked for 30 s after three failed attempts, even after a restart', async () => {
    const { device, client } = await setUpLockedDevice();
    for (let count = 0; count < 3; count++) await client.childLock.unlock(WRONG_PIN);
    client.stop();
    const restarted = await launchClient(device);

    device.clock.advanceTime(29_999);
    expect(await restarted.childLock.unlock(PIN)).toMatchObject({ ok: false });
    device.clock.advanceTime(1);
    expect(await restarted.childLock.unlock(PIN)).toEqual({ ok: true });
  });

  test('is not checked when the attempt cannot be counted', async () => {
    const { device, client } = await setUpLockedDevice();
    failStorage(device, 'write', 'session');
    expect(await client.childLock.unlock(WRONG_PIN)).toMatchObject({ reason: 'NOT_SAVED' });
  });

  test("is reset only by the code that goes to the parent's address", async () => {
    const { server, client } = await setUpLockedDevice();
    await client.childLock.requestPinReset();
    expect(JSON.parse(server.requests.at(-1).body)).toEqual({ email: EMAIL });

    await client.childLock.resetPin('00000000');
    expect(getRole(client)).toBe('CHILD');
    await client.childLock.resetPin(CODE);
    expect(client.store.getState()).toMatchObject({
      actor: { role: 'OWNER' },
      record: { pin: null },
    });
  });
});
