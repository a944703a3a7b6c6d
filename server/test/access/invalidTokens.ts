import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { type ApiClient, getAccessToken } from '../../../dev/api/apiClient';
import { pairChildDevice } from '../../../dev/api/familyMembers';
import { TEST_JWT_SECRET, type TestServer } from '../support/startTestServer';

/** Signs the claims of the token of `client` again, with the given differences. */
export function resignToken(
  client: ApiClient,
  { claims = {}, algorithm = 'HS256', secret = TEST_JWT_SECRET } = {},
): Promise<string> {
  return new SignJWT({ ...decodeJwt(getAccessToken(client)), ...claims })
    .setProtectedHeader({ alg: algorithm })
    .sign(Buffer.from(secret));
}

type TokenFactory = (
  owner: ApiClient & { email: string },
  server: TestServer,
) => Promise<string | null>;

export const INVALID_TOKENS: Record<string, TokenFactory> = {
  'no token': async () => null,
  'a malformed token': async () => 'not-a-jwt',
  'an expired token': (owner) => resignToken(owner, { claims: { exp: 1 } }),
  'the wrong issuer': (owner) => resignToken(owner, { claims: { iss: 'other' } }),
  'the wrong audience': (owner) => resignToken(owner, { claims: { aud: 'other' } }),
  'the wrong key': (owner) => resignToken(owner, { secret: `other-${TEST_JWT_SECRET}` }),
  'the wrong algorithm': (owner) => resignToken(owner, { algorithm: 'HS512' }),
  'no signature': async (owner) => new UnsecuredJWT(decodeJwt(getAccessToken(owner))).encode(),

  async "a subject that is not the session's"(owner, server) {
    const { sub } = decodeJwt(getAccessToken(owner));
    return resignToken(await server.signIn(), { claims: { sub } });
  },

  async 'a session that was idle for 90 days'(owner, server) {
    const token = getAccessToken(await server.signIn(owner.email));
    await server.database.query(
      `update sessions set last_used_at = last_used_at - 90 * interval '24 hours' where id = $1`,
      [decodeJwt(token).sid],
    );
    return token;
  },

  async 'a signed-out session'(owner, server) {
    const client = await server.signIn(owner.email);
    await client.requestJson('DELETE', '/auth/session');
    return getAccessToken(client);
  },

  async 'a deleted user'(_owner, server) {
    const family = await server.createFamily();
    await family.requestJson('DELETE', '/family');
    return getAccessToken(family);
  },

  async "a deleted child's device"(_owner, server) {
    const family = await server.createFamily();
    const child = await family.addChild('Cleo');
    const device = await pairChildDevice(family, child.id);
    await family.upsertRows('children', [{ id: child.id, deleted: true }]);
    return getAccessToken(device);
  },
};
