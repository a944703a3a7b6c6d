import { listAllRows } from '@bank/domain/bank/bank';
import { listLedgers } from '@bank/domain/bank/queries';
import storeVersion1 from '../fixtures/storeVersion1.json';
import storeVersion1CoreTables from '../fixtures/storeVersion1CoreTables.json';
import { createTestDevice } from '../support/createTestDevice';
import { launchClient } from '../support/launchClient';
import { MemoryServer } from '../support/MemoryServer';

// The fixtures are what installed apps hold. Never edit them: a new format adds a fixture of its own.

const FIXTURE_PIN = '4821';

async function openStoreOffline(store) {
  const device = createTestDevice(new MemoryServer());
  for (const [key, value] of Object.entries(store)) device.disk.set(key, JSON.stringify(value));
  device.setOnline(false);
  return launchClient(device);
}

test.each([
  ['every table', storeVersion1],
  ['only the five core tables', storeVersion1CoreTables],
])('a version 1 store with %s opens with its copy, outbox and refusal', async (_title, store) => {
  const client = await openStoreOffline(store);
  await client.childLock.unlock(FIXTURE_PIN);

  const state = client.store.getState();
  expect(state).toMatchObject({
    status: 'ready',
    unsentCount: 1,
    unreadableCount: 0,
    refusals: [{ refusal: { reason: 'MONTH_CLOSED' } }],
  });
  expect(listLedgers(state.bank)[1].account.balanceMinor).toBe(12_033);
});

test('a version 1 store keeps its child lock', async () => {
  const { actor } = (await openStoreOffline(storeVersion1)).store.getState();

  expect(actor.role).toBe('CHILD');
});

test('a version 1 store keeps its preferences', async () => {
  const { actor, preferences } = (await openStoreOffline(storeVersion1)).store.getState();

  expect(preferences).toEqual(new Set([`simpleMode/${actor.id}`]));
});

test('a version 1 store keeps the rows of all eleven tables', async () => {
  const client = await openStoreOffline(storeVersion1);
  await client.childLock.unlock(FIXTURE_PIN);
  expect(Object.keys(listAllRows(client.store.getState().bank))).toHaveLength(11);
});
