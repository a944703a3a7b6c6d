import { randomUUID } from 'node:crypto';
import { runConcurrently } from '../../test/support/runConcurrently';
import { SERVER_LIMITS } from '../src/limits';
import { setUpTestServer } from './support/setUpTestServer';
import { countStatuses } from './support/signInRequests';

const REQUESTS_PER_MINUTE = 20;
const server = setUpTestServer({ limits: { requestsPerMinute: REQUESTS_PER_MINUTE } });

test.each([
  ['email', 'POST', '/auth/code', { email: 'mum' }],
  ['email', 'POST', '/auth/code', { email: 'mum@example.com\r\nBcc: dad@example.com' }],
  ['code', 'POST', '/auth/token', { email: 'mum@example.com' }],
  ['since', 'GET', '/sync?since=yesterday', undefined],
  ['body', 'POST', '/sync', []],
  ['upserts', 'POST', '/sync', { upserts: Array(501).fill(null) }],
  ['accountIds.0', 'POST', '/interest-runs', { accountIds: ['1'], month: '2024-05' }],
  ['month', 'POST', '/interest-runs', { accountIds: [randomUUID()], month: '2024-13' }],
  ['change.changeId', 'POST', '/corrections', { change: {} }],
])('400 names the field %s of %s %s', async (field, method, path, body) => {
  const response = await (await server.createFamily()).request(method, path, body);
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({ field, message: expect.stringContaining(`${field}: `) });
});

test.each([
  ['broken JSON', 400, 'application/json', '{"email":'],
  ['an unknown content type', 415, 'application/xml', '<email/>'],
  ['an oversized body', 413, 'application/json', ' '.repeat(SERVER_LIMITS.bodyBytes + 1)],
])('%s gets status %d', async (_name, expectedStatus, contentType, payload) => {
  const headers = { 'content-type': contentType };
  const response = await server.fastify.inject({
    method: 'POST',
    url: '/auth/code',
    headers,
    payload,
  });
  expect([response.statusCode, response.json()]).toEqual([
    expectedStatus,
    { message: expect.any(String) },
  ]);
});

describe('the request rate', () => {
  async function pullRepeatedly(client) {
    const responses = await runConcurrently(REQUESTS_PER_MINUTE + 3, () =>
      client.request('GET', '/sync'),
    );
    return countStatuses(responses.map(({ status }) => status));
  }

  test('is limited for each session, not for its client address', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    tablet.headers['X-Forwarded-For'] = phone.headers['X-Forwarded-For'];

    expect(await pullRepeatedly(phone)).toEqual({ 200: REQUESTS_PER_MINUTE, 429: 3 });
    expect((await tablet.request('GET', '/sync')).status).toBe(200);
  });

  test('is limited for each client address without a token', async () => {
    expect(await pullRepeatedly(server.createClient())).toEqual({
      401: REQUESTS_PER_MINUTE,
      429: 3,
    });
  });
});
