import { DAY_MS, MINUTE_MS } from '@bank/domain/calendar/durations';
import { decodeJwt } from 'jose';
import { pullPage } from '../../test/support/changes';
import { generateEmail } from '../../test/support/startBackend';
import { setUpTestServer } from './support/setUpTestServer';
import { requestCode, submitCode, WRONG_CODE } from './support/signInRequests';

const server = setUpTestServer();

async function issueCode(email = generateEmail()) {
  const client = server.createClient();
  await requestCode(client, email);
  return { client, email, code: await server.readCode(email) };
}

describe('codes', () => {
  test('an address in another case and a pasted code with a space reach the same user', async () => {
    const { actor } = await pullPage(await server.signIn('mum@example.com'));
    const client = server.createClient();
    await requestCode(client, ' Mum@Example.com');
    const code = (await server.readCode('mum@example.com')).replace(/^\d{4}/, '$& ');

    const response = await client.requestJson('POST', '/auth/token', {
      email: 'mum@example.com',
      code,
    });

    expect(response.actor).toEqual(actor);
  });

  test('a code has 8 digits', async () => {
    expect((await issueCode()).code).toMatch(/^\d{8}$/);
  });

  test('neither the code nor the address is stored before sign-in', async () => {
    const { email, code } = await issueCode();
    const stored = JSON.stringify([
      await server.database.query('select * from sign_in_codes'),
      await server.database.query('select * from attempts'),
    ]);
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(email);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('a code that is %d ms old gets status %d', async (ageMs, expectedStatus) => {
    const { client, email, code } = await issueCode();
    server.clock.advanceTime(ageMs);
    expect(await submitCode(client, email, code)).toBe(expectedStatus);
  });

  test('a new code replaces the previous one', async () => {
    const { client, email, code } = await issueCode();
    await issueCode(email);
    expect(await submitCode(client, email, code)).toBe(401);
  });

  test('a code does not work for another address', async () => {
    const { code } = await issueCode();
    const other = await issueCode();
    expect(await submitCode(other.client, other.email, code)).toBe(401);
  });

  test('known and unknown addresses get the same answers', async () => {
    const known = await server.signIn();
    const client = server.createClient();
    for (const email of [known.email, generateEmail()]) {
      expect(await requestCode(client, email)).toBe(204);
      const response = await client.request('POST', '/auth/token', { email, code: WRONG_CODE });
      expect([response.status, await response.json()]).toEqual([
        401,
        { message: 'Code incorrect or expired' },
      ]);
    }
  });
});

describe('sessions', () => {
  test('the token names the issuer, the audience and the user', async () => {
    const { client, email, code } = await issueCode();
    const { accessToken, actor } = await client.requestJson('POST', '/auth/token', { email, code });
    expect(decodeJwt(accessToken)).toMatchObject({
      iss: 'family-bank',
      aud: 'family-bank-app',
      sub: actor.id,
    });
  });

  test('use renews a session', async () => {
    const user = await server.signIn();
    server.clock.advanceTime(89 * DAY_MS);
    await pullPage(user);
    server.clock.advanceTime(89 * DAY_MS);
    expect((await user.request('GET', '/sync')).status).toBe(200);
  });

  test('90 idle days end a session', async () => {
    const user = await server.signIn();
    server.clock.advanceTime(90 * DAY_MS);
    expect((await user.request('GET', '/sync')).status).toBe(401);
  });

  test("signing out ends only that device's session", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    await phone.requestJson('DELETE', '/auth/session');
    expect((await phone.request('GET', '/sync')).status).toBe(401);
    expect((await tablet.request('GET', '/sync')).status).toBe(200);
  });

  test('the scheduler deletes expired sessions, codes and attempts', async () => {
    await server.signIn();
    await issueCode();
    server.clock.advanceTime(365 * DAY_MS);
    await server.runDueWork();
    for (const table of ['sessions', 'sign_in_codes', 'attempts']) {
      expect(await server.database.query(`select from ${table}`)).toEqual([]);
    }
  });
});
