import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { gunzipSync } from 'node:zlib';
import { LIVE_NUDGE, LIVE_UNAUTHORIZED_CODE } from '@bank/domain/protocol/live';
import { type ApiClient, createApiClient } from '../../../dev/api/apiClient';
import { openLiveSocket } from '../support/openLiveSocket';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  type AccessFixture,
  createAccessFixture,
  readFamilyState,
  sendRequest,
} from './createAccessFixture';
import { INVALID_TOKENS, resignToken } from './invalidTokens';
import { PUBLIC_ROUTE_STATUSES, type Role, ROLES, ROUTE_CASES, SOCKET_ROUTE } from './routeCases';

const registeredRoutes = new Set<string>();
const server = setUpTestServer();
let sharedFixture: AccessFixture;

function recordRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives a HEAD route, with the same hooks, from each GET route.
    registeredRoutes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
  });
}

subscribe('fastify.initialization', recordRoutes);

beforeAll(async () => {
  unsubscribe('fastify.initialization', recordRoutes);
  sharedFixture = await createAccessFixture(server);
});

function createTokenClient(token: string | null): ApiClient {
  return createApiClient(server.url, token === null ? {} : { Authorization: `Bearer ${token}` });
}

async function callRoute(client: ApiClient, { route, createRequest }, fixture = sharedFixture) {
  const [method, path] = route.split(' ');
  const response = await sendRequest(client, method, { path, ...createRequest?.(fixture) });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isGzip = response.headers.get('content-type') === 'application/gzip';
  return { status: response.status, text: String(isGzip ? gunzipSync(bytes) : bytes) };
}

/** Matches what no response to `role` may contain. */
function getSecretPattern(role: Role, { clients, ben }: AccessFixture): RegExp {
  const siblingSecrets = ['\\bBen\\b', ben.everydayAccountId, ...Object.values(ben.rowIds)];
  const secrets = [...siblingSecrets, clients.secondParent.email];
  if (role !== 'childDevice') secrets.push('\\bAva\\b');
  if (role !== 'invitee') secrets.push(clients.owner.email);
  return new RegExp(secrets.join('|'));
}

test('the cases cover every registered route', () => {
  const coveredRoutes = [
    ...Object.keys(PUBLIC_ROUTE_STATUSES),
    ...ROUTE_CASES.map(({ route }) => route),
    SOCKET_ROUTE,
  ];
  expect(new Set(coveredRoutes)).toEqual(registeredRoutes);
});

test.each(Object.entries(PUBLIC_ROUTE_STATUSES))('%s needs no token', async (route, status) => {
  expect(await callRoute(server.createClient(), { route })).toMatchObject({ status });
});

const ROLE_CASES = ROUTE_CASES.flatMap(({ statuses, variant = '', ...routeCase }) =>
  ROLES.map((role, index) => ({
    ...routeCase,
    title: `${routeCase.route} ${variant}`.trim(),
    role,
    status: statuses[index],
  })),
);

const isGranted = ({ role, status }) => status < 300 && role !== 'otherOwner';
const isParent = ({ role }) => role === 'owner' || role === 'secondParent';

function getFixture({ status, isDestructive }) {
  return status < 300 && isDestructive ? createAccessFixture(server) : sharedFixture;
}

test.each(ROLE_CASES.filter((roleCase) => isGranted(roleCase) && isParent(roleCase)))(
  '$title gives $role status $status',
  async (roleCase) => {
    const fixture = await getFixture(roleCase);
    const response = await callRoute(fixture.clients[roleCase.role], roleCase, fixture);
    expect(response).toMatchObject({ status: roleCase.status });
  },
);

test.each(ROLE_CASES.filter((roleCase) => isGranted(roleCase) && !isParent(roleCase)))(
  "$title gives $role status $status, without other people's data",
  async (roleCase) => {
    const fixture = await getFixture(roleCase);
    const response = await callRoute(fixture.clients[roleCase.role], roleCase, fixture);
    expect(response).toMatchObject({ status: roleCase.status });
    expect(response.text).not.toMatch(getSecretPattern(roleCase.role, fixture));
  },
);

test.each(ROLE_CASES.filter((roleCase) => !isGranted(roleCase)))(
  '$title gives $role status $status, and neither reveals nor changes the family',
  async (roleCase) => {
    const fixture = await getFixture(roleCase);
    const stateBefore = await readFamilyState(server, fixture);
    const response = await callRoute(fixture.clients[roleCase.role], roleCase, fixture);
    expect(response).toMatchObject({ status: roleCase.status });
    expect(response.text).not.toMatch(getSecretPattern(roleCase.role, fixture));
    expect(await readFamilyState(server, fixture)).toEqual(stateBefore);
  },
);

test('a token that is signed again without differences is valid', async () => {
  const client = createTokenClient(await resignToken(sharedFixture.clients.owner));
  expect((await client.request('GET', '/sync')).status).toBe(200);
});

describe.each(Object.entries(INVALID_TOKENS))('with %s', (_title, createToken) => {
  let client: ApiClient;

  beforeAll(async () => {
    client = createTokenClient(await createToken(sharedFixture.clients.owner, server));
  });

  test.each(ROUTE_CASES)('$route gives status 401', async (routeCase) => {
    expect(await callRoute(client, routeCase)).toMatchObject({ status: 401 });
  });

  test('the socket closes without a message', async () => {
    const { readMessage, closeCode } = await openLiveSocket(client);
    expect([await readMessage(), await closeCode]).toEqual([null, LIVE_UNAUTHORIZED_CODE]);
  });
});

describe('the socket', () => {
  async function renameBank() {
    const { owner } = sharedFixture.clients;
    await owner.upsertRows('families', [{ id: owner.id, bankName: 'Renamed' }]);
  }

  test('of the removed parent closes without a message', async () => {
    const { readMessage, closeCode } = await openLiveSocket(sharedFixture.clients.removedParent);
    expect([await readMessage(), await closeCode]).toEqual([null, LIVE_UNAUTHORIZED_CODE]);
  });

  test.each(['owner', 'secondParent', 'childDevice'])(
    "of %s gets a nudge without data for the family's change",
    async (role) => {
      const { readMessage } = await openLiveSocket(sharedFixture.clients[role]);
      await readMessage();
      await renameBank();
      expect(await readMessage()).toBe(LIVE_NUDGE);
    },
  );

  test.each(['otherOwner', 'invitee'])(
    "of %s gets nothing for the family's change",
    async (role) => {
      const outsider = await openLiveSocket(sharedFixture.clients[role]);
      const owner = await openLiveSocket(sharedFixture.clients.owner);
      await Promise.all([outsider.readMessage(), owner.readMessage()]);
      await renameBank();
      await owner.readMessage();
      outsider.socket.close();
      expect(await outsider.readMessage()).toBeNull();
    },
  );
});
