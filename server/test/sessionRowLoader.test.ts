import { randomUUID } from 'node:crypto';
import { createPreparingPool } from '../src/database/createPreparingPool';
import { createQueryBuilder } from '../src/database/createQueryBuilder';
import { createSessionRowLoader } from '../src/sessions/createSessionRowLoader';
import { setUpTestServer } from './support/setUpTestServer';

const server = setUpTestServer();

async function signInWithClaims() {
  const { email, headers } = await server.signIn();
  const token = headers.Authorization.replace('Bearer ', '');
  return { email, claims: await server.context.accessTokens.verifyToken(token) };
}

test('each call of a batch gets the row of its own claims', async () => {
  const first = await signInWithClaims();
  const second = await signInWithClaims();
  const mismatchedClaims = { sid: first.claims.sid, sub: second.claims.sub };
  const batch = [mismatchedClaims, second.claims, first.claims, second.claims];

  const rows = await Promise.all(batch.map(server.context.loadSessionRow));

  expect(rows.map((row) => row?.email)).toEqual([
    undefined,
    second.email,
    first.email,
    second.email,
  ]);
});

test('a failure to connect does not affect the next batch', async () => {
  const pool = createPreparingPool({ connectionString: server.database.url, max: 1 });
  jest.spyOn(pool, 'connect').mockRejectedValueOnce(new Error('Connection refused'));
  const loadSessionRow = createSessionRowLoader(createQueryBuilder(pool));
  const claims = { sid: randomUUID(), sub: randomUUID() };

  await expect(loadSessionRow(claims)).rejects.toThrow('Connection refused');
  await expect(loadSessionRow(claims)).resolves.toBeUndefined();
  await pool.end();
});
