import * as z from 'zod';
import { createJsonResponse } from '../support/createHttpAdapter';
import { flushPromises } from '../support/flushPromises';
import { setUpFamily } from '../support/launchClient';

const UNAVAILABLE_RESPONSE = createJsonResponse(503, { message: 'Unavailable' });

async function sendFailingInvitation(client) {
  const request = { method: 'POST', path: '/invitations', schema: z.unknown() };
  await expect(client.api.request(request)).rejects.toMatchObject({ status: 503 });
  await flushPromises();
}

test('a 5xx of one route never marks the app as offline', async () => {
  const { server, device, client } = await setUpFamily();
  device.handleRequest = async (request) =>
    request.path === '/invitations' ? UNAVAILABLE_RESPONSE : server.handleRequest(request);
  const onlineStates = new Set();
  client.store.subscribe(({ isOnline }) => onlineStates.add(isOnline));

  await sendFailingInvitation(client);

  expect([...onlineStates]).toEqual([true]);
});

test('a 5xx of every route marks the app as offline before the next poll', async () => {
  const { device, client } = await setUpFamily();
  device.handleRequest = async () => UNAVAILABLE_RESPONSE;

  await sendFailingInvitation(client);

  expect(client.store.getState().isOnline).toBe(false);
});
