import { DAY_MS } from '@bank/domain/calendar/durations';
import { createJsonResponse } from '../support/createHttpAdapter';
import { createTestDevice } from '../support/createTestDevice';
import { flushPromises } from '../support/flushPromises';
import { addSignedInDevice, launchClient, setUpFamily, signIn } from '../support/launchClient';

async function advanceTime(device, durationMs) {
  device.clock.advanceTime(durationMs);
  await flushPromises();
}

describe('pulling', () => {
  test("shows another device's change after a nudge", async () => {
    const { server, client, createEntry, getBalance } = await setUpFamily();
    server.applyEdit(createEntry(700));
    await flushPromises();
    expect(getBalance(client)).toBe(700);
  });

  test.each([
    ['after 25 s', (device) => device.clock.advanceTime(25_000)],
    ['in the foreground', (device) => device.foreground.emit()],
    ['on reconnecting', (device) => device.setOnline(true)],
  ])('pulls without a nudge %s', async (_title, trigger) => {
    const { server, device, client, createEntry, getBalance } = await setUpFamily();
    server.nudges.emit = () => undefined;
    server.applyEdit(createEntry(700));

    trigger(device);
    await flushPromises();

    expect(getBalance(client)).toBe(700);
  });

  test('an empty pull writes nothing and keeps the same bank', async () => {
    const { device, client } = await setUpFamily();
    const { bank } = client.store.getState();
    const diskBefore = new Map(device.disk);
    await client.bank.syncNow();
    expect(client.store.getState().bank).toBe(bank);
    expect(device.disk).toEqual(diskBefore);
  });

  test('applies no page until the last has arrived', async () => {
    const { server, createEntry, getBalance } = await setUpFamily();
    server.applyEdit(createEntry(700));
    server.commitsPerPage = 2;
    const device = createTestDevice(server);
    device.handleRequest = async (request) =>
      request.query.since ? createJsonResponse(503) : server.handleRequest(request);
    const client = await launchClient(device);
    await signIn(client);
    expect(client.store.getState()).toMatchObject({ status: 'fetching', bank: { rowCount: 0 } });

    device.handleRequest = (request) => server.handleRequest(request);
    await client.bank.syncNow();
    expect(getBalance(client)).toBe(700);
  });

  test('includes a change made after the last of the parallel pages was read', async () => {
    const { server, createEntry, getBalance } = await setUpFamily();
    server.applyEdit(createEntry(700));
    server.commitsPerPage = 1;
    const device = createTestDevice(server);
    device.handleRequest = async (request) => {
      const response = await server.handleRequest(request);
      const isLastPage = request.query.since && !JSON.parse(response.body).more;
      if (isLastPage && getBalance(server) === 700) server.applyEdit(createEntry(50));
      return response;
    };
    const client = await launchClient(device);
    const shownBalances = new Set();
    client.store.subscribe(() => {
      if (client.store.getState().bank.rowCount > 0) shownBalances.add(getBalance(client));
    });

    await signIn(client);

    expect([...shownBalances]).toEqual([750]);
  });

  test('a reset replaces the copy, on disk too', async () => {
    const { server, device, client, createEntry, getBalance } = await setUpFamily();
    const backup = await server.handleRequest({ ...server.requests.at(-1), query: {} });
    const lostEntry = createEntry(700);
    server.applyEdit(lostEntry);
    await flushPromises();
    device.handleRequest = async () =>
      createJsonResponse(200, { ...JSON.parse(backup.body), reset: true });

    await client.bank.syncNow();
    expect(client.store.getState().bank.transactions.get(lostEntry.row.id)).toBeUndefined();

    client.stop();
    device.setOnline(false);
    expect(getBalance(await launchClient(device))).toBe(0);
  });
});

describe('the connection', () => {
  test('is offline without a network, and online again after a reply', async () => {
    const { device, client } = await setUpFamily();
    device.setOnline(false);
    await flushPromises();
    expect(client.store.getState().isOnline).toBe(false);
    device.setOnline(true);
    await flushPromises();
    expect(client.store.getState().isOnline).toBe(true);
  });

  test('is offline once a request has hung for 15 s', async () => {
    const { device, client } = await setUpFamily();
    device.handleRequest = () => new Promise(() => undefined);
    void client.bank.syncNow();
    await flushPromises();

    await advanceTime(device, 14_999);
    expect(client.store.getState().isOnline).toBe(true);
    await advanceTime(device, 1);
    expect(client.store.getState().isOnline).toBe(false);
  });

  test('retries with a backoff that doubles up to 25 s', async () => {
    const { device, client } = await setUpFamily();
    const startMs = device.clock.now();
    const requestSeconds = [];
    device.handleRequest = async () => {
      requestSeconds.push((device.clock.now() - startMs) / 1000);
      return createJsonResponse(503);
    };

    await client.bank.syncNow();
    for (let second = 0; second < 90; second++) await advanceTime(device, 1000);

    expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31, 56, 81]);
  });
});

describe('clocks', () => {
  test.each([
    ['is a day fast', DAY_MS, 0],
    ['jumps a day ahead after its last pull', 0, DAY_MS],
  ])(
    'a correction beats a typo from a device whose clock %s',
    async (_title, clockErrorMs, jumpMs) => {
      const { server, device, client, createEntry, getBalance } = await setUpFamily({
        clockErrorMs,
      });
      const other = await addSignedInDevice(server);
      const typo = createEntry(50_000);
      device.setOnline(false);
      await advanceTime(device, jumpMs);
      await client.bank.submitEdit(typo);
      device.setOnline(true);
      await flushPromises();

      await other.client.bank.submitEdit({
        table: 'transactions',
        row: { id: typo.row.id, amountMinor: 500 },
      });
      await flushPromises();

      expect([server, client, other.client].map(getBalance)).toEqual([500, 500, 500]);
    },
  );

  test("today follows the server's clock, also after a restart offline", async () => {
    const { device, client } = await setUpFamily({ clockErrorMs: -DAY_MS });
    client.stop();
    device.setOnline(false);
    expect((await launchClient(device)).store.getState().today).toBe('2025-06-15');
  });

  test("today changes at midnight in the family's time zone, not the device's", async () => {
    const { device, client } = await setUpFamily({ timeZone: 'Pacific/Auckland' });
    device.setOnline(false);
    await advanceTime(device, Date.parse('2025-06-16T00:00:00+01:00') - device.clock.now() - 1);
    expect(client.store.getState().today).toBe('2025-06-15');
    await advanceTime(device, 1);
    expect(client.store.getState().today).toBe('2025-06-16');
  });
});

test('a deleted pocket-money payment stays deleted on a new device', async () => {
  const { server, client, ava, getBalance } = await setUpFamily();
  const terms = {
    childId: ava.id,
    amountMinor: 200,
    every: 'WEEK',
    startDate: '2025-06-01',
    savingsPercent: 100,
  };
  await client.bank.submitEdit({
    table: 'schedules',
    row: { id: client.ports.createId(), ...terms },
  });
  const [payment] = client.store.getState().bank.transactions.listLive();
  await client.bank.submitEdit({ table: 'transactions', row: { id: payment.id, deleted: true } });
  await flushPromises();

  expect(getBalance((await addSignedInDevice(server)).client)).toBe(400);
});
