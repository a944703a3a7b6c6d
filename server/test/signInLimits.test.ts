import { DAY_MS, MINUTE_MS } from '@bank/domain/calendar/durations';
import { createApiClient } from '../../dev/api/apiClient';
import { runConcurrently } from '../../test/support/runConcurrently';
import { generateEmail } from '../../test/support/startBackend';
import { setUpTestServer } from './support/setUpTestServer';
import { countStatuses, requestCode, submitCode, WRONG_CODE } from './support/signInRequests';

const CLIENT_LIMIT = 200;

describe('behind a trusted proxy', () => {
  const server = setUpTestServer();

  async function issueCode(email) {
    await requestCode(server.createClient(), email);
    return server.readCode(email);
  }

  /** Each guess comes from another client address. */
  async function submitConcurrently(count, email, code) {
    return countStatuses(
      await runConcurrently(count, () => submitCode(server.createClient(), email, code)),
    );
  }

  test('a code works once among simultaneous submissions', async () => {
    const email = generateEmail();
    expect(await submitConcurrently(10, email, await issueCode(email))).toEqual({ 200: 1, 401: 9 });
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %d wrong guesses the right code gets status %d', async (guessCount, expectedStatus) => {
    const email = generateEmail();
    const code = await issueCode(email);
    await submitConcurrently(guessCount, email, WRONG_CODE);
    expect(await submitCode(server.createClient(), email, code)).toBe(expectedStatus);
  });

  test('only 5 of 40 simultaneous guesses are compared with the code', async () => {
    await server.database.query('delete from sign_in_codes');
    const email = generateEmail();
    await issueCode(email);
    await submitConcurrently(40, email, WRONG_CODE);
    expect(await server.database.query('select guess_count from sign_in_codes')).toEqual([
      { guess_count: 5 },
    ]);
  });

  test('an address gets exactly 5 of 20 simultaneously requested codes', async () => {
    const email = generateEmail();
    const statuses = await runConcurrently(20, () => requestCode(server.createClient(), email));
    expect(countStatuses(statuses)).toEqual({ 204: 5, 429: 15 });
    expect(server.sentCodes.filter((sent) => sent.email === email)).toHaveLength(5);
  });

  test('Retry-After says when the next code can be requested', async () => {
    const email = generateEmail();
    await runConcurrently(5, () => issueCode(email));
    server.clock.advanceTime(5 * MINUTE_MS);

    const response = await server.createClient().request('POST', '/auth/code', { email });
    expect(response.headers.get('retry-after')).toBe('600');
    server.clock.advanceTime(600_000);
    expect(await requestCode(server.createClient(), email)).toBe(204);
  });

  test('20 wrong guesses block an address for a day', async () => {
    const email = generateEmail();
    for (const guessCount of [5, 5, 5, 3]) {
      await issueCode(email);
      await submitConcurrently(guessCount, email, WRONG_CODE);
    }
    const code = await issueCode(email);

    expect(await submitConcurrently(4, email, WRONG_CODE)).toEqual({ 401: 2, 429: 2 });
    expect(await submitCode(server.createClient(), email, code)).toBe(429);
    server.clock.advanceTime(DAY_MS);
    expect(await submitCode(server.createClient(), email, await issueCode(email))).toBe(200);
  });

  test('the client limit counts the address that the proxy appended, by /64 network', async () => {
    const statuses = await runConcurrently(CLIENT_LIMIT + 5, (index) => {
      const headers = { 'X-Forwarded-For': `192.0.2.${index}, 2001:db8::${index}` };
      return submitCode(createApiClient(server.url, headers), generateEmail(), WRONG_CODE);
    });
    expect(countStatuses(statuses)).toEqual({ 401: CLIENT_LIMIT, 429: 5 });
    expect(await submitCode(server.createClient(), generateEmail(), WRONG_CODE)).toBe(401);
  });
});

describe('with no trusted proxy', () => {
  const server = setUpTestServer({ trustProxy: undefined });

  test('X-Forwarded-For does not lift the limit on codes for one client', async () => {
    const statuses = await runConcurrently(CLIENT_LIMIT + 5, () =>
      requestCode(server.createClient(), generateEmail()),
    );
    expect(countStatuses(statuses)).toEqual({ 204: CLIENT_LIMIT, 429: 5 });
  });
});
