import { flushPromises } from '../support/flushPromises';
import { setUpFamily } from '../support/launchClient';

async function setUpSavedMonth() {
  const family = await setUpFamily();
  family.server.applyEdit(family.createEntry(10_000, { date: '2025-05-10' }));
  await flushPromises();
  return {
    ...family,
    command: { type: 'RUN', accountIds: [family.ava.savingsAccountId], month: '2025-05' },
  };
}

test('a preview gives the figures and changes nothing', async () => {
  const { client, command, getBalance } = await setUpSavedMonth();
  const { bank, actor } = client.store.getState();
  expect(client.interest.previewInterest(bank, actor, command).runChanges).toMatchObject([
    { after: { baseMinor: 25, bonusMinor: 8 } },
  ]);
  expect(getBalance(client)).toBe(10_000);
});

test('posting sends the outbox first, and resolves with the bank refreshed', async () => {
  const { client, command, createEntry, getBalance } = await setUpSavedMonth();
  await client.bank.submitEdit(createEntry(10_000, { date: '2025-05-11' }));
  await client.interest.postInterest(command);
  expect(getBalance(client)).toBe(20_067);
});

test('a requestId is reused until the server has answered it', async () => {
  const { server, device, client, command } = await setUpSavedMonth();
  const requestIds = [];
  device.handleRequest = async (request) => {
    if (request.path !== '/interest-runs') return server.handleRequest(request);
    requestIds.push(JSON.parse(request.body).requestId);
    if (requestIds.length === 1) throw new Error('Injected network failure');
    return server.handleRequest(request);
  };

  await expect(client.interest.postInterest(command)).rejects.toMatchObject({
    kind: 'unreachable',
  });
  await client.interest.postInterest({ ...command });
  await expect(client.interest.postInterest(command)).rejects.toMatchObject({ status: 409 });

  expect(requestIds[1]).toBe(requestIds[0]);
  expect(requestIds[2]).not.toBe(requestIds[0]);
});

test('a requestId is not reused after the bank has changed', async () => {
  const { server, device, client, command } = await setUpSavedMonth();
  const requestIds = [];
  device.handleRequest = async (request) => {
    const response = await server.handleRequest(request);
    if (request.path !== '/interest-runs') return response;
    requestIds.push(JSON.parse(request.body).requestId);
    if (requestIds.length === 1) throw new Error('Injected loss of the reply');
    return response;
  };
  await expect(client.interest.postInterest(command)).rejects.toThrow();
  const [run] = client.store.getState().bank.interestRuns.listLive();
  await client.bank.submitEdit({ table: 'interestRuns', row: { id: run.id, deleted: true } });

  await client.interest.postInterest(command);

  expect(requestIds[1]).not.toBe(requestIds[0]);
});
