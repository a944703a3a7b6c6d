import { flushPromises } from '../support/flushPromises';
import {
  failStorage,
  launchClient,
  listStoredKeys,
  setUpFamily,
  signIn,
} from '../support/launchClient';

describe('the stored copy', () => {
  /** Stores one pull of 1,329 weekly payments, and leaves the device stopped and offline. */
  async function setUpLongHistory() {
    const family = await setUpFamily();
    const { server, device, client, ava } = family;
    const terms = {
      childId: ava.id,
      amountMinor: 100,
      every: 'WEEK',
      startDate: '2000-01-02',
      savingsPercent: 100,
    };
    server.applyEdit({ table: 'schedules', row: { id: client.ports.createId(), ...terms } });
    await flushPromises();
    client.stop();
    device.setOnline(false);
    return family;
  }

  test('shows nothing of a pull whose last piece was not written', async () => {
    const { device, getBalance } = await setUpLongHistory();
    device.disk.delete(listStoredKeys(device, 'copy/').at(-1));

    const restarted = await launchClient(device);
    expect(restarted.store.getState().bank.transactions.listAll()).toEqual([]);
    expect(getBalance(restarted)).toBe(0);
  });

  test('is split into pieces of at most 500 rows, and read back whole', async () => {
    const { server, device, getBalance } = await setUpLongHistory();

    const pieces = listStoredKeys(device, 'copy/').map((key) => JSON.parse(device.disk.get(key)));
    expect(Math.max(...pieces.map((piece) => Object.values(piece).flat().length))).toBe(500);
    const restarted = await launchClient(device);
    expect(restarted.store.getState().bank.rowCount).toBe(server.bank.rowCount);
    expect(getBalance(restarted)).toBe(132_900);
  });

  test('keeps a bounded number of keys over many small pulls', async () => {
    const { server, device, client, createEntry, getBalance } = await setUpFamily();
    for (let index = 0; index < 100; index++) {
      server.applyEdit(createEntry(1));
      await flushPromises();
    }
    client.stop();
    device.setOnline(false);

    expect(listStoredKeys(device, 'copy/').length).toBeLessThan(35);
    const restarted = await launchClient(device);
    expect(restarted.store.getState().bank.transactions.listLive()).toHaveLength(100);
    expect(getBalance(restarted)).toBe(100);
  });

  test('has no gap after a pull that could not be stored', async () => {
    const { server, device, client, createEntry } = await setUpFamily();
    const endFailure = failStorage(device, 'write', 'copy/');
    server.applyEdit(createEntry(1));
    await flushPromises();
    endFailure();
    server.applyEdit(createEntry(2));
    await flushPromises();
    client.stop();
    device.setOnline(false);

    const restarted = await launchClient(device);
    expect(restarted.store.getState().bank.transactions.listLive()).toHaveLength(2);
  });

  test.each([
    ['truncated', (text) => text.slice(0, -20)],
    ['of the wrong shape', (text) => text.replace('"amountMinor":700', '"amountMinor":"700"')],
  ])('is fetched again when a piece is %s', async (_title, damage) => {
    const { server, device, client, createEntry } = await setUpFamily();
    server.applyEdit(createEntry(700));
    await flushPromises();
    client.stop();
    const key = listStoredKeys(device, 'copy/').at(-1);
    device.disk.set(key, damage(device.disk.get(key)));

    const restarted = await launchClient(device);
    expect(restarted.store.getState().bank.transactions.listLive()).toMatchObject([
      { amountMinor: 700 },
    ]);
  });
});

describe('opening the store', () => {
  async function setUpQueuedChange() {
    const family = await setUpFamily();
    family.device.setOnline(false);
    await family.client.bank.submitEdit(family.createEntry(2000));
    family.client.stop();
    return family;
  }

  test.each([
    ['list', ''],
    ['read', 'session'],
    ['read', 'token'],
    ['read', 'outbox/'],
    ['read', 'copy/'],
  ])(
    'a failed %s of "%s" is shown, changes nothing, and can be retried',
    async (operation, keyPart) => {
      const { device, getBalance } = await setUpQueuedChange();
      const diskBefore = new Map(device.disk);
      const endFailure = failStorage(device, operation, keyPart);

      const client = await launchClient(device);
      expect(client.store.getState().status).toBe('storageFailed');
      expect(device.disk).toEqual(diskBefore);

      endFailure();
      await client.session.reload();
      expect(getBalance(client)).toBe(2000);
    },
  );

  test('leaves data of a newer format untouched, even when asked to sign in or out', async () => {
    const { device } = await setUpQueuedChange();
    device.disk.set('formatVersion', '2');
    device.setOnline(true);
    const diskBefore = new Map(device.disk);

    const client = await launchClient(device);
    await signIn(client);
    await client.session.signOut();

    expect(client.store.getState().status).toBe('newerData');
    expect(device.disk).toEqual(diskBefore);
  });

  test('counts a damaged outbox entry, leaves it on disk, and sends the others', async () => {
    const { server, device, createEntry, getBalance } = await setUpQueuedChange();
    const [key] = listStoredKeys(device, 'outbox/');
    device.disk.set(key, '{"sequence":');
    device.setOnline(true);

    const client = await launchClient(device);
    await client.bank.submitEdit(createEntry(5));
    await flushPromises();

    expect(client.store.getState().unreadableCount).toBe(1);
    expect(device.disk.get(key)).toBe('{"sequence":');
    expect(getBalance(server)).toBe(5);
  });
});

describe('two tabs', () => {
  test("show each other's simultaneous offline changes, and send each once", async () => {
    const { server, device, client, createEntry, getBalance } = await setUpFamily();
    const tabs = [client, await launchClient(device)];
    device.setOnline(false);

    await Promise.all(
      tabs.map((tab, index) => tab.bank.submitEdit(createEntry(100 * (index + 1)))),
    );
    await flushPromises();
    expect(tabs.map(getBalance)).toEqual([300, 300]);

    device.setOnline(true);
    await flushPromises();
    expect([server, ...tabs].map(getBalance)).toEqual([300, 300, 300]);
    expect(listStoredKeys(device, 'outbox/')).toEqual([]);
  });

  test('one sends what the other queued before it closed', async () => {
    const { server, device, client, createEntry, getBalance } = await setUpFamily();
    await launchClient(device);
    device.setOnline(false);
    await client.bank.submitEdit(createEntry(100));
    client.stop();
    await flushPromises();

    device.setOnline(true);
    await flushPromises();
    expect(getBalance(server)).toBe(100);
  });

  test('sign out together', async () => {
    const { device, client } = await setUpFamily();
    const otherTab = await launchClient(device);
    await client.session.signOut();
    await flushPromises();
    expect(otherTab.store.getState()).toMatchObject({ status: 'signedOut', bank: { rowCount: 0 } });
  });
});
