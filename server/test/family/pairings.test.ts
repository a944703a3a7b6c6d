import { MINUTE_MS } from '@bank/domain/calendar/durations';
import { formatPairingCode, normalisePairingCode } from '@bank/domain/protocol/pairings';
import { issuePairingCode } from '../../../dev/api/familyMembers';
import { runConcurrently } from '../../../test/support/runConcurrently';
import { setUpTestServer } from '../support/setUpTestServer';

const WRONG_CODE = '000000000000';

const server = setUpTestServer({ logLevel: 'debug' });
let family;
let ava;
let code: string;

beforeEach(async () => {
  family = await server.createFamily();
  ava = await family.addChild('Ava');
  code = await issuePairingCode(family, ava.id);
});

function redeemCode(text: string, client = server.createClient()) {
  return client.request('POST', '/auth/pairing', { code: text });
}

async function redeemAtOnce(count: number, text: string, client?) {
  const responses = await runConcurrently(count, () => redeemCode(text, client));
  return responses.map(({ status }) => status).sort();
}

describe('a pairing code', () => {
  test('has 12 base-32 characters', () => {
    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{12}$/);
  });

  test("gives the child's access token", async () => {
    expect(await (await redeemCode(code)).json()).toEqual({
      accessToken: expect.any(String),
      actor: { id: ava.id, role: 'CHILD' },
    });
  });

  test('works in lower case and with separators', async () => {
    expect((await redeemCode(` ${formatPairingCode(code).toLowerCase()} `)).status).toBe(200);
  });

  test('reads the letters O, I and L as digits', () => {
    expect(normalisePairingCode('oO–iI lL')).toBe('001111');
  });

  test('works once, under simultaneous use', async () => {
    expect(await redeemAtOnce(5, code)).toEqual([200, 401, 401, 401, 401]);
  });

  test.each([
    ['10 minutes have passed', () => server.clock.advanceTime(10 * MINUTE_MS)],
    ['the child has a newer code', () => issuePairingCode(family, ava.id)],
    ['the child is deleted', () => family.upsertRows('children', [{ id: ava.id, deleted: true }])],
    ['the bank is deleted', () => family.requestJson('DELETE', '/family')],
  ])('is refused like a wrong one once %s', async (_event, invalidateCode) => {
    await invalidateCode();
    const response = await redeemCode(code);
    expect([response.status, await response.json()]).toEqual([
      401,
      { message: 'Code incorrect or expired' },
    ]);
  });

  test('is not stored in the clear', async () => {
    const rows = await server.database.query('select * from pairings where child_id = $1', [
      ava.id,
    ]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  test('is not logged', async () => {
    await redeemCode(code);
    expect(server.logLines.join('')).toContain('/auth/pairing');
    expect(server.logLines.join('')).not.toContain(code);
  });
});

describe('after 30 simultaneous wrong guesses from one client', () => {
  let client;
  let statuses: number[];

  beforeEach(async () => {
    client = server.createClient();
    statuses = await redeemAtOnce(30, WRONG_CODE, client);
  });

  test('only 20 were checked', () => {
    expect(statuses).toEqual([...Array(20).fill(401), ...Array(10).fill(429)]);
  });

  test('that client cannot use the right code', async () => {
    expect((await redeemCode(code, client)).status).toBe(429);
  });

  test('another client can', async () => {
    expect((await redeemCode(code)).status).toBe(200);
  });

  test('that client can pair 15 minutes later', async () => {
    server.clock.advanceTime(15 * MINUTE_MS);
    expect((await redeemCode(await issuePairingCode(family, ava.id), client)).status).toBe(200);
  });
});
