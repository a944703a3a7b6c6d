import { DAY_MS } from '@bank/domain/calendar/durations';
import { createJsonResponse } from '../support/createHttpAdapter';
import { flushPromises } from '../support/flushPromises';
import { failStorage, launchClient, listStoredKeys, setUpFamily } from '../support/launchClient';

const WEEK_MS = 7 * DAY_MS;

const isPush = (request) => request.method === 'POST' && request.path === '/sync';

describe('saving', () => {
  test('shows an offline change at once, marked as waiting, and again after a restart', async () => {
    const { device, client, createEntry, getBalance } = await setUpFamily();
    device.setOnline(false);
    const entry = createEntry(2000);

    expect(await client.bank.submitEdit(entry)).toEqual({ ok: true });
    expect(getBalance(client)).toBe(2000);
    client.stop();

    const restarted = await launchClient(device);
    expect(getBalance(restarted)).toBe(2000);
    expect(restarted.store.getState().waitingIds).toContain(entry.row.id);
  });

  test('writes one value, however many changes are queued', async () => {
    const { device, client, createEntry } = await setUpFamily();
    device.setOnline(false);
    for (let index = 0; index < 10; index++) await client.bank.submitEdit(createEntry(100));
    const operations = [];
    device.interceptStorage = (operation) => operations.push(operation);

    await client.bank.submitEdit(createEntry(100));

    expect(operations).toEqual(['write']);
  });

  test("returns the domain's refusal and queues nothing", async () => {
    const { client, createEntry } = await setUpFamily();
    const result = await client.bank.submitEdit(createEntry(100, { kind: 'WITHDRAWAL' }));
    expect(result).toMatchObject({ ok: false, message: 'Not enough money in this account' });
    expect(client.store.getState().unsentCount).toBe(0);
  });

  test('decides simultaneous saves one after the other', async () => {
    const { client, createEntry } = await setUpFamily();
    await client.bank.submitEdit(createEntry(500));
    const withdrawals = [400, 400].map((amount) => createEntry(amount, { kind: 'WITHDRAWAL' }));

    const results = await Promise.all(withdrawals.map((edit) => client.bank.submitEdit(edit)));

    expect(results.map((result) => result.ok)).toEqual([true, false]);
  });

  test('reports a failed write and does not show the change', async () => {
    const { device, client, createEntry, getBalance } = await setUpFamily();
    failStorage(device, 'write', 'outbox/');
    expect(await client.bank.submitEdit(createEntry(100))).toMatchObject({
      ok: false,
      reason: 'NOT_SAVED',
    });
    expect(getBalance(client)).toBe(0);
  });

  test('checking an edit saves nothing', async () => {
    const { client, createEntry, getBalance } = await setUpFamily();
    expect(client.bank.checkEdit(createEntry(100)).rows.accounts[0].balanceMinor).toBe(100);
    expect(getBalance(client)).toBe(0);
  });
});

describe('sending', () => {
  test('sends in order on reconnecting, in batches of at most 500', async () => {
    const { server, device, client, createEntry } = await setUpFamily();
    device.setOnline(false);
    const amounts = Array.from({ length: 501 }, (_, index) => index + 1);
    for (const amount of amounts) await client.bank.submitEdit(createEntry(amount));

    device.setOnline(true);
    await flushPromises();

    const batches = server.requests
      .filter(isPush)
      .map((request) => JSON.parse(request.body).upserts);
    expect(batches.map((batch) => batch.length)).toEqual([500, 1]);
    expect(batches.flat().map((change) => change.row.amountMinor)).toEqual(amounts);
    expect(client.store.getState()).toMatchObject({ unsentCount: 0, waitingIds: new Set() });
  });

  test('applies once a lodgement whose reply hung until the app was killed for a week', async () => {
    const { server, device, client, createEntry, getBalance } = await setUpFamily();
    device.handleRequest = (request) =>
      server.handleRequest(request).then(() => new Promise(() => undefined));
    await client.bank.submitEdit(createEntry(2000));
    await flushPromises();
    client.stop();
    device.handleRequest = (request) => server.handleRequest(request);
    server.clock.advanceTime(WEEK_MS);
    device.clock.advanceTime(WEEK_MS);

    const restarted = await launchClient(device);

    expect([getBalance(server), getBalance(restarted)]).toEqual([2000, 2000]);
    expect(restarted.store.getState().unsentCount).toBe(0);
  });

  test('keeps an accepted change until its rows are stored', async () => {
    const { device, client, createEntry, getBalance } = await setUpFamily();
    failStorage(device, 'write', 'copy/');
    await client.bank.submitEdit(createEntry(2000));
    await flushPromises();
    client.stop();
    device.setOnline(false);

    expect(getBalance(await launchClient(device))).toBe(2000);
  });

  test('never shows a balance without the change, or with it twice, while it is confirmed', async () => {
    const { client, createEntry, getBalance } = await setUpFamily();
    const balances = new Set();
    client.store.subscribe(() => balances.add(getBalance(client)));

    await client.bank.submitEdit(createEntry(2000));
    await flushPromises();

    expect(balances).toEqual(new Set([2000]));
  });

  test.each([408, 429, 500, 503])('keeps the queue after status %i', async (status) => {
    const { device, client, createEntry } = await setUpFamily();
    device.handleRequest = async () => createJsonResponse(status, { message: 'Try later' });
    await client.bank.submitEdit(createEntry(100));

    expect(await client.bank.syncNow()).toBe(false);
    expect(client.store.getState()).toMatchObject({ unsentCount: 1, refusals: [] });
  });

  test.each([200, 403, 404])(
    'keeps the queue behind a captive portal that answers %i',
    async (status) => {
      const { device, client, createEntry } = await setUpFamily();
      device.handleRequest = async () => ({ status, body: '<html>Log in to the Wi-Fi</html>' });
      await client.bank.submitEdit(createEntry(100));

      expect(await client.bank.syncNow()).toBe(false);
      expect(client.store.getState()).toMatchObject({ unsentCount: 1, refusals: [] });
    },
  );

  test('lists a change that the server refuses with an unknown reason', async () => {
    const { server, device, client, createEntry } = await setUpFamily();
    device.handleRequest = async (request) => {
      if (!isPush(request)) return server.handleRequest(request);
      const [{ changeId, row }] = JSON.parse(request.body).upserts;
      const rejection = { changeId, id: row.id, reason: 'NEW_REASON', message: 'Not today' };
      return createJsonResponse(200, { accepted: [], rejected: [rejection] });
    };

    await client.bank.submitEdit(createEntry(100));
    await flushPromises();

    expect(client.store.getState()).toMatchObject({
      unsentCount: 0,
      refusals: [{ refusal: { message: 'Not today' } }],
    });
  });

  test('isolates the change for which a whole batch gets a 4xx', async () => {
    const { server, device, client, createEntry, getBalance } = await setUpFamily();
    device.handleRequest = async (request) =>
      request.body?.includes('blocked')
        ? createJsonResponse(400, { message: 'Bad body' })
        : server.handleRequest(request);
    device.setOnline(false);
    for (const note of ['a', 'b', 'blocked', 'c', 'd'])
      await client.bank.submitEdit(createEntry(100, { note }));

    device.setOnline(true);
    await flushPromises();

    expect(getBalance(server)).toBe(400);
    expect(client.store.getState()).toMatchObject({
      unsentCount: 0,
      refusals: [
        {
          change: { row: { note: 'blocked' } },
          refusal: { reason: 'INVALID', message: 'Bad body' },
        },
      ],
    });
  });
});

describe('a refused change', () => {
  async function setUpRefusal() {
    const family = await setUpFamily();
    const { server, device, client, createEntry } = family;
    server.applyEdit(createEntry(500));
    await flushPromises();
    device.setOnline(false);
    await client.bank.submitEdit(createEntry(400, { kind: 'WITHDRAWAL' }));
    server.applyEdit(createEntry(300, { kind: 'WITHDRAWAL' }));
    device.setOnline(true);
    await flushPromises();
    return { ...family, changeId: client.store.getState().refusals[0].change.changeId };
  }

  test('stops counting, and stays listed after a restart', async () => {
    const { device, client, getBalance } = await setUpRefusal();
    client.stop();
    const restarted = await launchClient(device);
    expect(getBalance(restarted)).toBe(200);
    expect(restarted.store.getState().refusals).toMatchObject([
      { refusal: { reason: 'NOT_ENOUGH_MONEY' } },
    ]);
  });

  test('can be discarded', async () => {
    const { device, client, changeId } = await setUpRefusal();
    await client.bank.discardRefusal(changeId);
    expect(client.store.getState().refusals).toEqual([]);
    expect(listStoredKeys(device, changeId)).toEqual([]);
  });

  test('is replaced by its retry', async () => {
    const { server, device, client, changeId, createEntry, getBalance } = await setUpRefusal();
    await client.bank.submitEdit(createEntry(150, { kind: 'WITHDRAWAL' }), {
      replacesChangeId: changeId,
    });
    expect(client.store.getState().refusals).toEqual([]);

    await flushPromises();
    expect(getBalance(server)).toBe(50);
    expect(listStoredKeys(device, changeId)).toEqual([]);
  });

  test('stays listed when its retry cannot be saved', async () => {
    const { device, client, changeId, createEntry } = await setUpRefusal();
    failStorage(device, 'write', 'outbox/');
    await client.bank.submitEdit(createEntry(150), { replacesChangeId: changeId });
    expect(client.store.getState().refusals).toHaveLength(1);
  });
});
